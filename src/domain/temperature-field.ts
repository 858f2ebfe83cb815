import { roundToDecimals } from './decimal';
import { type FieldResult, parseNumberField } from './field-parsers';
import { formatTemperature } from './format-figures';
import type { UnitSystem } from './settings';
import { convertCelsiusToFahrenheit, convertFahrenheitToCelsius } from './units';

export interface TemperatureRange {
  minCelsius: number;
  maxCelsius: number;
}

export const TEMPERATURE_SYMBOLS: Record<UnitSystem, string> = { metric: '°C', us: '°F' };

/** The text of an input field, without a unit. Null is blank. */
export function formatTemperatureField(celsius: number | null, units: UnitSystem): string {
  if (celsius === null) return '';
  return String(roundToDecimals(units === 'us' ? convertCelsiusToFahrenheit(celsius) : celsius, 1));
}

/** Parses text typed in `units` and returns °C. Blank text is null. */
export function parseTemperatureField(
  text: string,
  units: UnitSystem,
  { minCelsius, maxCelsius }: TemperatureRange,
): FieldResult<number | null> {
  return parseNumberField(text, {
    schema: { allows: (celsius: number) => celsius >= minCelsius && celsius <= maxCelsius },
    rangeMessage: `Enter ${formatTemperatureField(minCelsius, units)} to ${formatTemperature(maxCelsius, units)}`,
    convert: (value) =>
      units === 'us' ? roundToDecimals(convertFahrenheitToCelsius(value), 2) : value,
  });
}
