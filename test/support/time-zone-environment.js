const { TestEnvironment } = require('jest-environment-node');

/**
 * Runs a test file in `testEnvironmentOptions.timeZone`. Node applies a change of `process.env.TZ`
 * at once, but a test sees only a copy of `process.env`, so the change has to be made here.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.timeZone = config.projectConfig.testEnvironmentOptions.timeZone;
    this.originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  }

  async setup() {
    await super.setup();
    process.env.TZ = this.timeZone;
    const actualTimeZone = this.global.Intl.DateTimeFormat().resolvedOptions().timeZone;
    if (actualTimeZone !== this.timeZone) {
      throw new Error(`Expected time zone ${this.timeZone}, but tests see ${actualTimeZone}`);
    }
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
