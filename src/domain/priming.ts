import { convertCelsiusToFahrenheit } from './units';

export type SugarType = 'sucrose' | 'dextrose' | 'dme';

export interface PrimingInput {
  volumeLiters: number;
  /** The highest temperature of the beer since active fermentation ended. */
  temperatureCelsius: number;
  targetCo2Volumes: number;
  sugarType: SugarType;
}

/** Above this carbonation, ordinary bottles may fail. */
export const MAX_ORDINARY_BOTTLE_CO2_VOLUMES = 3;

const SUCROSE_GRAMS_PER_LITER_PER_CO2_VOLUME = 4;
/** The CO₂ yield of one gram, relative to sucrose. */
const RELATIVE_YIELDS: Record<SugarType, number> = { sucrose: 1, dextrose: 0.91, dme: 0.68 };
/** The fitted parabola has its minimum here; real solubility does not rise again. */
const MAX_FIT_FAHRENHEIT = 94;

/** The CO₂ that fermentation leaves dissolved in the beer. */
export function calculateResidualCo2Volumes(temperatureCelsius: number): number {
  const fahrenheit = Math.min(convertCelsiusToFahrenheit(temperatureCelsius), MAX_FIT_FAHRENHEIT);
  return 3.0378 - 0.050062 * fahrenheit + 0.00026555 * fahrenheit ** 2;
}

export function calculatePrimingSugarGrams({
  volumeLiters,
  temperatureCelsius,
  targetCo2Volumes,
  sugarType,
}: PrimingInput): number {
  const residualCo2Volumes = calculateResidualCo2Volumes(temperatureCelsius);
  const missingCo2Volumes = Math.max(0, targetCo2Volumes - residualCo2Volumes);
  const sucroseGrams = SUCROSE_GRAMS_PER_LITER_PER_CO2_VOLUME * volumeLiters * missingCo2Volumes;
  return sucroseGrams / RELATIVE_YIELDS[sugarType];
}
