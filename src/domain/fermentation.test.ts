import { buildBatch, buildMilestone, buildReading } from '@test/support/builders';
import { buildDailyReadings } from '@test/support/daily-readings';
import { generateLoggedReadings } from '@test/support/logged-readings';

import {
  addGravityCheck,
  applyReading,
  applyReadingAsFg,
  canOfferFinalGravity,
} from './fermentation';

const TODAY = '2027-01-11';

function buildGravityCheck(fields) {
  return buildMilestone({ kind: 'custom', label: 'Check gravity', ...fields });
}

describe('applyReading', () => {
  const fullBatch = buildBatch({ readings: generateLoggedReadings('2026-12-01', 2000) });
  const reading = buildReading({ takenAt: `${TODAY}T09:00:00` });

  test('leaves OG and FG unchanged', () => {
    expect(applyReading(buildBatch(), reading)).toMatchObject({ og: null, fg: null });
  });

  test('refuses reading 2,001 and names the limit', () => {
    expect(() => applyReading(fullBatch, reading)).toThrow('up to 2,000 readings');
  });

  test('allows an edit at the limit', () => {
    const editedReading = { ...fullBatch.readings[0], note: 'Pitched' };
    expect(applyReading(fullBatch, editedReading).readings[0].note).toBe('Pitched');
  });

  test('completes a gravity check that is due', () => {
    const batch = buildBatch({ milestones: [buildGravityCheck({ dueDate: TODAY })] });
    expect(applyReading(batch, reading).milestones).toMatchObject([
      { done: true, doneDate: TODAY },
    ]);
  });

  test('keeps a later gravity check pending', () => {
    const batch = buildBatch({ milestones: [buildGravityCheck({ dueDate: '2027-01-12' })] });
    expect(applyReading(batch, reading).milestones).toMatchObject([{ done: false }]);
  });
});

describe('addGravityCheck', () => {
  test('adds a custom milestone in three days', () => {
    expect(addGravityCheck(buildBatch(), 'check', TODAY).milestones).toMatchObject([
      { kind: 'custom', label: 'Check gravity', dueDate: '2027-01-14', done: false },
    ]);
  });

  test('adds no second check while one is pending', () => {
    const batch = buildBatch({ milestones: [buildGravityCheck()] });
    expect(addGravityCheck(batch, 'check', TODAY)).toBe(batch);
  });

  test('adds another check after the first is done', () => {
    const batch = buildBatch({ milestones: [buildGravityCheck({ done: true })] });
    expect(addGravityCheck(batch, 'check', TODAY).milestones).toHaveLength(2);
  });
});

describe('applyReadingAsFg', () => {
  const batch = buildBatch({ og: 1.05 });
  const buildBrixReading = (brix) =>
    buildReading({ instrument: 'refractometer', brix, wortCorrectionFactor: 1 });

  test('stores the corrected gravity', () => {
    expect(applyReadingAsFg(batch, buildBrixReading(6), 'sg').fg).toBe(1.008);
  });

  test('explains a reading above OG with both values', () => {
    expect(() => applyReadingAsFg(batch, buildReading({ gravity: 1.06 }), 'sg')).toThrow(
      'Final gravity must not exceed original gravity: this reading is 1.060 and the original is 1.050',
    );
  });

  test('explains that a refractometer reading needs an OG', () => {
    expect(() => applyReadingAsFg(buildBatch(), buildBrixReading(6), 'sg')).toThrow(
      'needs an original gravity',
    );
  });

  test('refuses a corrected gravity below the valid range', () => {
    expect(() => applyReadingAsFg(batch, buildBrixReading(1), 'sg')).toThrow(
      'can’t be a final gravity',
    );
  });
});

describe('canOfferFinalGravity', () => {
  const stableReadings = buildDailyReadings({ 7: 1.012, 10: 1.012 });
  const droppingReadings = buildDailyReadings({ 7: 1.02, 10: 1.012 });

  test.each([
    ['stable', { readings: stableReadings }, true],
    ['complete', { readings: droppingReadings, status: 'complete' }, true],
    ['still dropping', { readings: droppingReadings }, false],
    ['stable but high', { readings: stableReadings, expectedAttenuation: 95 }, false],
    ['stable with an FG', { readings: stableReadings, fg: 1.012 }, false],
    ['dumped', { readings: stableReadings, status: 'dumped' }, false],
  ])('for a batch that is %s', (_description, fields, isOffered) => {
    expect(canOfferFinalGravity(buildBatch({ og: 1.048, ...fields }))).toBe(isOffered);
  });
});
