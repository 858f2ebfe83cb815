import { type } from 'arktype';

import { type Batch, batchSizeSchema } from '@/domain/batch';
import { formatDecimal, roundToDecimals } from '@/domain/decimal';
import {
  acceptField,
  combineFields,
  type FormResult,
  parseNumberField,
  requireField,
} from '@/domain/field-parsers';
import { formatTemperature, formatVolume } from '@/domain/format-figures';
import {
  calculatePrimingSugarGrams,
  calculateResidualCo2Volumes,
  type PrimingInput,
  type SugarType,
} from '@/domain/priming';
import type { UnitSystem } from '@/domain/settings';
import { formatTemperatureField, parseTemperatureField } from '@/domain/temperature-field';
import { convertVolume, getSizeUnit } from '@/domain/units';

/** Like `PrimingInput`, but `volume` is in the brewer's units. */
export interface PrimingFields extends Omit<PrimingInput, 'volumeLiters'> {
  volume: number;
}

export interface PrimingValues {
  volume: string;
  temperatureCelsius: string;
  targetCo2Volumes: string;
  sugarType: SugarType;
}

export const SUGAR_LABELS: Record<SugarType, string> = {
  sucrose: 'Table sugar',
  dextrose: 'Corn sugar',
  dme: 'Dry malt extract',
};

const GRAMS_PER_OUNCE = 28.349523125;
const DEFAULT_TEMPERATURE_CELSIUS = 20;
const DEFAULT_CO2_VOLUMES = 2.4;
/** Narrow enough to refuse a room temperature that is typed in the other scale. */
const TEMPERATURE_RANGE = { minCelsius: 0, maxCelsius: 40 };
const VOLUME_RULE = { schema: batchSizeSchema, rangeMessage: 'Enter more than 0, up to 1000' };
const CARBONATION_RULE = { schema: type('1 <= number <= 5'), rangeMessage: 'Enter 1 to 5 volumes' };

export function createPrimingValues(batch: Batch, units: UnitSystem): PrimingValues {
  const volume = convertVolume(batch.batchSize, batch.sizeUnit, getSizeUnit(units));
  return {
    volume: String(roundToDecimals(volume, 2)),
    temperatureCelsius: formatTemperatureField(DEFAULT_TEMPERATURE_CELSIUS, units),
    targetCo2Volumes: String(DEFAULT_CO2_VOLUMES),
    sugarType: 'sucrose',
  };
}

export function parsePriming(values: PrimingValues, units: UnitSystem): FormResult<PrimingFields> {
  return combineFields<PrimingFields>({
    volume: requireField(parseNumberField(values.volume, VOLUME_RULE), 'Enter the volume'),
    temperatureCelsius: requireField(
      parseTemperatureField(values.temperatureCelsius, units, TEMPERATURE_RANGE),
      'Enter the temperature',
    ),
    targetCo2Volumes: requireField(
      parseNumberField(values.targetCo2Volumes, CARBONATION_RULE),
      'Enter the carbonation',
    ),
    sugarType: acceptField(values.sugarType),
  });
}

export function describePriming(
  fields: PrimingFields,
  units: UnitSystem,
): { amount: string; sentence: string } {
  const { volume, temperatureCelsius, targetCo2Volumes, sugarType } = fields;
  const sizeUnit = getSizeUnit(units);
  const volumeLiters = convertVolume(volume, sizeUnit, 'L');
  const grams = calculatePrimingSugarGrams({ ...fields, volumeLiters });
  if (grams === 0) {
    const residualText = formatDecimal(calculateResidualCo2Volumes(temperatureCelsius), 1);
    return {
      amount: 'No sugar',
      sentence: `At ${formatTemperature(temperatureCelsius, units)} the beer already holds about ${residualText} volumes of CO₂.`,
    };
  }

  const gramsText = `${formatDecimal(grams, grams < 10 ? 1 : 0)} g`;
  const ounces = grams / GRAMS_PER_OUNCE;
  const amount = units === 'us' ? `${formatDecimal(ounces, ounces < 1 ? 2 : 1)} oz` : gramsText;
  const weightText = units === 'us' ? `${amount} (${gramsText})` : amount;
  return {
    amount,
    sentence: `Add ${weightText} of ${SUGAR_LABELS[sugarType].toLowerCase()} to ${formatVolume(volume, sizeUnit, units)} of beer for ${targetCo2Volumes} volumes of CO₂.`,
  };
}
