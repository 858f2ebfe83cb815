import type { SizeUnit } from './batch';
import { formatDecimal, roundToDecimals } from './decimal';
import { convertGravityToPlato } from './gravity';
import type { ColorUnit, GravityUnit, UnitSystem } from './settings';
import { convertCelsiusToFahrenheit, convertSrmToEbc, convertVolume, getSizeUnit } from './units';

export const MISSING_VALUE = '—';

/** `toLocaleString` would construct an `Intl.NumberFormat` on every call. */
const THOUSANDS_PATTERN = /\B(?=(\d{3})+$)/g;

/** '1.048' or '12.0', without a unit: for input fields, axes and ranges. */
export function formatGravityNumber(gravity: number, unit: GravityUnit): string {
  return unit === 'sg'
    ? formatDecimal(gravity, 3)
    : formatDecimal(convertGravityToPlato(gravity), 1);
}

/** '1.048' or '12.0 °P'. */
export function formatGravity(gravity: number | null, unit: GravityUnit): string {
  if (gravity === null) return MISSING_VALUE;
  return formatGravityNumber(gravity, unit) + (unit === 'plato' ? ' °P' : '');
}

/** '5.3%', or '~5.3%' when provisional. */
export function formatAbv(abv: number | null, isProvisional = false): string {
  return abv === null ? MISSING_VALUE : `${isProvisional ? '~' : ''}${formatDecimal(abv, 1)}%`;
}

export function formatPercent(percent: number | null): string {
  return percent === null ? MISSING_VALUE : `${formatDecimal(percent, 0)}%`;
}

export function formatRating(rating: number | null): string {
  return rating === null ? MISSING_VALUE : formatDecimal(rating, 1);
}

/** Prints `volume` as entered when `unit` belongs to `units`; otherwise converts it. */
export function formatVolume(volume: number, unit: SizeUnit, units: UnitSystem): string {
  const displayUnit = getSizeUnit(units);
  const displayVolume = convertVolume(volume, unit, displayUnit);
  const decimalCount = unit === displayUnit || displayVolume < 1 ? 2 : 1;
  return `${roundToDecimals(displayVolume, decimalCount)} ${displayUnit}`;
}

export function formatTemperature(temperatureCelsius: number, units: UnitSystem): string {
  return units === 'us'
    ? `${roundToDecimals(convertCelsiusToFahrenheit(temperatureCelsius), 1)} °F`
    : `${roundToDecimals(temperatureCelsius, 1)} °C`;
}

export function formatColorNumber(colorSrm: number, unit: ColorUnit): string {
  return String(roundToDecimals(unit === 'ebc' ? convertSrmToEbc(colorSrm) : colorSrm, 1));
}

export function formatColor(colorSrm: number, unit: ColorUnit): string {
  return `${formatColorNumber(colorSrm, unit)} ${unit.toUpperCase()}`;
}

/** '1,200'. */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(THOUSANDS_PATTERN, ',');
}

/** '1 batch', '1,200 batches'. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatBatchCount(batchCount: number): string {
  return formatCount(batchCount, 'batch', 'batches');
}
