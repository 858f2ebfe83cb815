import { type Batch, brixSchema, type Reading, wortCorrectionFactorSchema } from '@/domain/batch';
import { getCalendarDateOf, type LocalDateTime } from '@/domain/calendar-date';
import { roundToDecimals } from '@/domain/decimal';
import {
  acceptField,
  combineFields,
  type FieldResult,
  type FormResult,
  keepUnedited,
  parseGravityField,
  parseNumberField,
  parseTextField,
  rejectField,
  requireField,
} from '@/domain/field-parsers';
import { formatGravityNumber } from '@/domain/format-figures';
import { getCorrectedReadings } from '@/domain/gravity-curve';
import type { Settings, UnitSystem } from '@/domain/settings';
import { formatTemperatureField, parseTemperatureField } from '@/domain/temperature-field';
import { convertFahrenheitToCelsius } from '@/domain/units';

type Instrument = Reading['instrument'];

/** The stored fields of both instruments, as the form opens with them. */
export interface ReadingDraft {
  id: string;
  instrument: Instrument;
  takenAt: LocalDateTime;
  gravity: number | null;
  brix: number | null;
  temperatureCelsius: number | null;
  calibrationCelsius: number | null;
  wortCorrectionFactor: number;
  note: string;
}

export interface ReadingValues {
  instrument: Instrument;
  takenAt: LocalDateTime;
  gravity: string;
  brix: string;
  temperatureCelsius: string;
  isTemperatureCorrected: boolean;
  calibrationCelsius: string;
  wortCorrectionFactor: string;
  note: string;
  isFinalGravity: boolean;
}

export interface ReadingContext {
  batch: Batch;
  draft: ReadingDraft;
  settings: Settings;
  now: LocalDateTime;
}

const TEMPERATURE_RANGE = { minCelsius: -10, maxCelsius: 100 };
/** 20 °C and 60 °F, the usual calibrations in each market. */
const DEFAULT_CALIBRATIONS_CELSIUS: Record<UnitSystem, number> = {
  metric: 20,
  us: roundToDecimals(convertFahrenheitToCelsius(60), 2),
};
const SPECIFIC_GRAVITY_PATTERN = /^\s*(?:1[.,]?[01]\d\d|0?[.,]99\d)\s*$/;

/** A new reading has the instrument and temperature correction of the batch's latest one. */
export function createReadingDraft(
  batch: Batch,
  settings: Settings,
  newFields: Pick<Reading, 'id' | 'takenAt'>,
  editedReading?: Reading,
): ReadingDraft {
  const latestReading = getCorrectedReadings(batch).at(-1)?.reading;
  return {
    instrument: latestReading?.instrument ?? 'hydrometer',
    gravity: null,
    brix: null,
    temperatureCelsius: null,
    calibrationCelsius:
      latestReading?.instrument === 'hydrometer' ? latestReading.calibrationCelsius : null,
    wortCorrectionFactor: settings.wortCorrectionFactor,
    note: '',
    ...(editedReading ?? newFields),
  };
}

function getCalibrationCelsius(draft: ReadingDraft, units: UnitSystem): number {
  return draft.calibrationCelsius ?? DEFAULT_CALIBRATIONS_CELSIUS[units];
}

export function createReadingValues(
  draft: ReadingDraft,
  { gravityUnit, units }: Settings,
): ReadingValues {
  return {
    instrument: draft.instrument,
    takenAt: draft.takenAt,
    gravity: draft.gravity === null ? '' : formatGravityNumber(draft.gravity, gravityUnit),
    brix: String(draft.brix ?? ''),
    temperatureCelsius: formatTemperatureField(draft.temperatureCelsius, units),
    isTemperatureCorrected: draft.calibrationCelsius !== null,
    calibrationCelsius: formatTemperatureField(getCalibrationCelsius(draft, units), units),
    wortCorrectionFactor: String(draft.wortCorrectionFactor),
    note: draft.note,
    isFinalGravity: false,
  };
}

function parseBrixField(text: string): FieldResult<number | null> {
  // Many refractometers also have an SG scale, which is wrong once there is alcohol.
  if (SPECIFIC_GRAVITY_PATTERN.test(text)) {
    return rejectField('That looks like specific gravity. Enter Brix, like 6.5');
  }
  return parseNumberField(text, { schema: brixSchema, rangeMessage: 'Enter 0 to 45 °Bx' });
}

function parseFactorField(text: string): FieldResult<number> {
  const rule = { schema: wortCorrectionFactorSchema, rangeMessage: 'Enter 0.9 to 1.2' };
  return requireField(parseNumberField(text, rule), rule.rangeMessage);
}

function parseTakenAt(takenAt: LocalDateTime, { batch, now }: ReadingContext): FieldResult<string> {
  if (takenAt > now) return rejectField('That time is in the future');
  const isBeforeBrewDay = batch.brewDate !== null && getCalendarDateOf(takenAt) < batch.brewDate;
  return isBeforeBrewDay ? rejectField('That is before the brew day') : acceptField(takenAt);
}

/** Validates only the fields of the selected instrument. */
export function parseReading(values: ReadingValues, context: ReadingContext): FormResult<Reading> {
  const { draft, settings } = context;
  const initialValues = createReadingValues(draft, settings);
  const parseEdited = <Value>(
    name: Exclude<keyof ReadingDraft, 'id'>,
    storedValue: Value,
    parse: (text: string) => FieldResult<Value>,
  ): FieldResult<Value> => keepUnedited(values[name], initialValues[name], storedValue, parse);
  const parseTemperature = (text: string): FieldResult<number | null> =>
    parseTemperatureField(text, settings.units, TEMPERATURE_RANGE);

  const commonFields = {
    id: acceptField(draft.id),
    takenAt: parseEdited('takenAt', draft.takenAt, (text) => parseTakenAt(text, context)),
    temperatureCelsius: parseEdited(
      'temperatureCelsius',
      draft.temperatureCelsius,
      parseTemperature,
    ),
    note: parseEdited('note', draft.note, parseTextField),
  };

  if (values.instrument === 'refractometer') {
    return combineFields<Extract<Reading, { instrument: 'refractometer' }>>({
      ...commonFields,
      instrument: acceptField(values.instrument),
      brix: requireField(parseEdited('brix', draft.brix, parseBrixField), 'Enter the Brix reading'),
      wortCorrectionFactor: parseFactorField(values.wortCorrectionFactor),
    });
  }

  const gravity = parseEdited('gravity', draft.gravity, (text) =>
    parseGravityField(text, settings.gravityUnit),
  );
  const calibrationCelsius = parseEdited(
    'calibrationCelsius',
    getCalibrationCelsius(draft, settings.units),
    (text) => requireField(parseTemperature(text), 'Enter the temperature printed on it'),
  );
  return combineFields<Extract<Reading, { instrument: 'hydrometer' }>>({
    ...commonFields,
    instrument: acceptField(values.instrument),
    gravity: requireField(gravity, 'Enter the gravity'),
    calibrationCelsius: values.isTemperatureCorrected ? calibrationCelsius : acceptField(null),
  });
}
