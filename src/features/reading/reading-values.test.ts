import { buildBatch, buildReading } from '@test/support/builders';

import { createDefaultSettings } from '@/domain/settings';

import { describeReading } from './reading-text';
import { createReadingDraft, createReadingValues, parseReading } from './reading-values';

const NOW = '2027-01-11T10:00:00';
const METRIC_SETTINGS = createDefaultSettings('metric');
const US_PLATO_SETTINGS = { ...createDefaultSettings('us'), gravityUnit: 'plato' };
const BRIX_READING = {
  id: 'brix',
  takenAt: '2027-01-09T08:00:00',
  instrument: 'refractometer',
  brix: 6,
  wortCorrectionFactor: 1,
  temperatureCelsius: null,
  note: '',
};

/** Opens the form, applies `edits` to its text and parses it. */
function submitForm(edits, { readings = [], editedReading, settings = METRIC_SETTINGS } = {}) {
  const batch = buildBatch({ og: 1.05, readings });
  const draft = createReadingDraft(batch, settings, { id: 'new', takenAt: NOW }, editedReading);
  const values = { ...createReadingValues(draft, settings), ...edits };
  return parseReading(values, { batch, draft, settings, now: NOW });
}

describe('a new reading', () => {
  test('needs only the gravity', () => {
    expect(submitForm({ gravity: '1012' }).value).toEqual(
      buildReading({ id: 'new', takenAt: NOW, gravity: 1.012 }),
    );
  });

  test('uses the instrument of the latest reading', () => {
    const readings = [BRIX_READING, buildReading({ takenAt: '2027-01-03T08:00:00' })];
    expect(submitForm({ brix: '6' }, { readings }).value.instrument).toBe('refractometer');
  });

  test('uses the calibration of the latest reading', () => {
    const readings = [buildReading({ calibrationCelsius: 15 })];
    expect(submitForm({ gravity: '1.012' }, { readings }).value.calibrationCelsius).toBe(15);
  });

  test('stores raw Brix with the wort correction factor from Settings', () => {
    const settings = { ...METRIC_SETTINGS, wortCorrectionFactor: 1.02 };
    const { value } = submitForm({ instrument: 'refractometer', brix: '6,5' }, { settings });
    expect(value).toMatchObject({ brix: 6.5, wortCorrectionFactor: 1.02 });
  });

  test('stores a Fahrenheit temperature in Celsius', () => {
    const { value } = submitForm(
      { gravity: '3.1', temperatureCelsius: '68' },
      { settings: US_PLATO_SETTINGS },
    );
    expect(value.temperatureCelsius).toBe(20);
  });

  test('ignores invalid text in the other instrument’s field', () => {
    expect(submitForm({ gravity: '1.012', brix: 'abc' }).isValid).toBe(true);
  });

  test.each([
    [{ gravity: '' }, 'gravity', 'Enter the gravity'],
    [{ gravity: '12' }, 'gravity', 'looks like Plato or Brix'],
    [{ instrument: 'refractometer', brix: '1.012' }, 'brix', 'looks like specific gravity'],
    [{ instrument: 'refractometer', brix: '46' }, 'brix', 'Enter 0 to 45'],
    [{ temperatureCelsius: '101' }, 'temperatureCelsius', 'to 100 °C'],
    [
      { isTemperatureCorrected: true, calibrationCelsius: '' },
      'calibrationCelsius',
      'Enter the temperature',
    ],
    [{ takenAt: '2027-01-11T10:01:00' }, 'takenAt', 'in the future'],
    [{ takenAt: '2027-01-01T23:00:00' }, 'takenAt', 'before the brew day'],
  ])('refuses %j', (edits, fieldName, expectedMessage) => {
    expect(submitForm(edits).messages[fieldName]).toContain(expectedMessage);
  });
});

describe('an edited reading', () => {
  const editedReading = buildReading({
    takenAt: '2027-01-01T08:15:42',
    gravity: 1.0124,
    temperatureCelsius: 19.444,
    calibrationCelsius: 15.556,
  });

  test.each([
    ['SG and °C', METRIC_SETTINGS],
    ['Plato and °F', US_PLATO_SETTINGS],
  ])('keeps its untouched values in %s', (_description, settings) => {
    const { value } = submitForm({ note: 'Clearing' }, { editedReading, settings });
    expect(value).toEqual({ ...editedReading, note: 'Clearing' });
  });

  test('keeps its own wort correction factor', () => {
    expect(submitForm({}, { editedReading: BRIX_READING }).value).toEqual(BRIX_READING);
  });

  test('drops the fields of its previous instrument', () => {
    const { value } = submitForm({ instrument: 'refractometer', brix: '6' }, { editedReading });
    expect(value).not.toHaveProperty('gravity');
  });
});

describe('describeReading', () => {
  const batch = buildBatch({ og: 1.05 });

  test('labels a refractometer result as an estimate', () => {
    expect(describeReading(BRIX_READING, batch, METRIC_SETTINGS)).toBe(
      'Estimated gravity 1.008. About 5.5% ABV.',
    );
  });

  test('says that a correction above 60 °C is unreliable', () => {
    const reading = buildReading({ temperatureCelsius: 68, calibrationCelsius: 20 });
    expect(describeReading(reading, batch, METRIC_SETTINGS)).toContain(
      'cool the sample below 60 °C',
    );
  });
});
