import type { SizeUnit } from './batch';
import type { UnitSystem } from './settings';

const LITERS_PER_US_GALLON = 3.785411784;
const EBC_PER_SRM = 1.97;

export function getSizeUnit(units: UnitSystem): SizeUnit {
  return units === 'us' ? 'gal' : 'L';
}

export function convertVolume(volume: number, fromUnit: SizeUnit, toUnit: SizeUnit): number {
  if (fromUnit === toUnit) return volume;
  return toUnit === 'L' ? volume * LITERS_PER_US_GALLON : volume / LITERS_PER_US_GALLON;
}

export function convertCelsiusToFahrenheit(celsius: number): number {
  return celsius * 1.8 + 32;
}

export function convertFahrenheitToCelsius(fahrenheit: number): number {
  return (fahrenheit - 32) / 1.8;
}

export function convertSrmToEbc(srm: number): number {
  return srm * EBC_PER_SRM;
}

export function convertEbcToSrm(ebc: number): number {
  return ebc / EBC_PER_SRM;
}
