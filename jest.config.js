const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'arktype',
  '@ark',
  'arkregex',
  'echarts',
  'zrender',
  '@wuba',
  'lucide-react-native',
  '@shopify/flash-list',
  'burnt',
  'p-limit',
  'p-timeout',
  'yocto-queue',
  '@noble',
  'entities',
  'fast-check',
  'pure-rand',
];

const SETUP_FILES = ['<rootDir>/test/support/polyfill-node-20.js'];

function createProject(displayName, platform, overrides) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: SETUP_FILES,
    setupFilesAfterEnv: ['<rootDir>/test/support/setup-native.js'],
    testMatch: ['**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
    ...overrides,
  };
}

const { transform, transformIgnorePatterns, moduleNameMapper, roots } = createProject('ios', 'ios');

const unitProject = {
  displayName: 'unit',
  roots,
  moduleNameMapper,
  transform: { '\\.m?[jt]sx?$': transform['\\.mjs$'] },
  transformIgnorePatterns,
  setupFiles: SETUP_FILES,
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/src/platform/'],
};

/** Runs the files named `*.zones.test.ts` again, in `timeZone`. */
function createTimeZoneProject(displayName, timeZone) {
  return {
    ...unitProject,
    displayName,
    testMatch: ['**/*.zones.test.ts'],
    testEnvironment: '<rootDir>/test/support/time-zone-environment.js',
    testEnvironmentOptions: { timeZone },
  };
}

module.exports = {
  // The first screen test transforms the whole app when the cache is cold.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    unitProject,
    createTimeZoneProject('west', 'America/Los_Angeles'),
    createTimeZoneProject('east', 'Pacific/Auckland'),
    createProject('ios', 'ios'),
    createProject('android', 'android'),
  ],
};
