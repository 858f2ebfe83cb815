import { buildBatch, buildMilestone } from '@test/support/builders';
import { buildDailyReadings } from '@test/support/daily-readings';

import { createDateFormatter } from './format-dates';
import { describeReadiness, getBottlingWarning } from './readiness-text';

const MONDAY = '2027-01-11';
const NEEDS_READINGS = { readings: buildDailyReadings({ 10: 1.02 }) };
const DROPPING = { readings: buildDailyReadings({ 8: 1.02, 11: 1.014 }) };
const STABLE = { readings: buildDailyReadings({ 8: 1.012, 11: 1.012 }) };
const STUCK = { readings: buildDailyReadings({ 8: 1.024, 11: 1.024 }) };
const STABLE_WITHOUT_OG = { ...STABLE, og: null };

function describeBatch(fields, gravityUnit = 'sg') {
  const dateFormatter = createDateFormatter('en-GB', MONDAY);
  const batch = buildBatch({ og: 1.048, ...fields });
  const { title, message } = describeReadiness(batch, {
    today: MONDAY,
    gravityUnit,
    dateFormatter,
  });
  return `${title}. ${message}`;
}

function getWarning(fields) {
  return getBottlingWarning(buildBatch({ og: 1.048, ...fields }));
}

describe('describeReadiness', () => {
  test('asks for a second reading three days after the first', () => {
    expect(describeBatch(NEEDS_READINGS)).toContain('Take another on Wednesday');
  });

  test('asks for another check three days after a drop', () => {
    expect(describeBatch(DROPPING)).toContain('Still dropping. Check again on Thursday');
  });

  test('asks for a check today when that day has passed', () => {
    const readings = buildDailyReadings({ 3: 1.04, 6: 1.02 });
    expect(describeBatch({ readings })).toContain('Check again today');
  });

  test('does not call a rise a drop', () => {
    const readings = buildDailyReadings({ 8: 1.012, 11: 1.015 });
    expect(describeBatch({ readings })).toContain('Still changing');
  });

  test('says that a high gravity may be stuck', () => {
    expect(describeBatch(STUCK)).toContain('may be stuck');
  });

  test('names the default attenuation', () => {
    expect(describeBatch(STABLE)).toContain('A typical 75% attenuation would end at 1.012');
  });

  test('names the yeast’s attenuation', () => {
    const text = describeBatch({ ...STABLE, og: 1.05, expectedAttenuation: 80 });
    expect(text).toContain('Your yeast’s 80% attenuation would end at 1.010');
  });

  test('gives the expected FG in the gravity unit', () => {
    expect(describeBatch(STABLE, 'plato')).toContain('3.1 °P');
  });

  test('does not suggest bottling without an OG', () => {
    expect(describeBatch(STABLE_WITHOUT_OG)).toMatch(/^Gravity has stopped changing(?!.*bottle)/);
  });

  test('never says "safe"', () => {
    const states = [NEEDS_READINGS, DROPPING, STABLE, STUCK, STABLE_WITHOUT_OG];
    expect(states.map((fields) => describeBatch(fields)).join()).not.toMatch(/safe/i);
  });
});

describe('getBottlingWarning', () => {
  test.each([
    ['neither readings nor an FG', {}],
    ['too few readings', NEEDS_READINGS],
    ['a dropping gravity', DROPPING],
    ['a dropping gravity and an FG', { ...DROPPING, fg: 1.014 }],
    ['a high gravity', STUCK],
    ['no OG', STABLE_WITHOUT_OG],
  ])('warns for a batch with %s', (_description, fields) => {
    expect(getWarning(fields)).toContain('can burst bottles');
  });

  test.each([
    ['is stable', STABLE],
    ['has an FG and no readings', { fg: 1.012 }],
    ['is complete', { ...DROPPING, status: 'complete' }],
    ['is dumped', { ...DROPPING, status: 'dumped' }],
    [
      'is conditioning in bottles',
      { ...DROPPING, status: 'conditioning', milestones: [buildMilestone({ done: true })] },
    ],
  ])('is null for a batch that %s', (_description, fields) => {
    expect(getWarning(fields)).toBeNull();
  });
});
