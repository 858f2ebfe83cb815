import { convertCelsiusToFahrenheit } from './units';

interface HydrometerInput {
  gravity: number;
  sampleCelsius: number;
  calibrationCelsius: number;
}

/** Cubic fit, in °F, to the specific volume of water. Accurate to about 60 °C. */
function calculateWaterExpansion(temperatureCelsius: number): number {
  const fahrenheit = convertCelsiusToFahrenheit(temperatureCelsius);
  return (
    1.00130346 -
    1.34722124e-4 * fahrenheit +
    2.04052596e-6 * fahrenheit ** 2 -
    2.32820948e-9 * fahrenheit ** 3
  );
}

export function correctHydrometerGravity({
  gravity,
  sampleCelsius,
  calibrationCelsius,
}: HydrometerInput): number {
  return (
    (gravity * calculateWaterExpansion(sampleCelsius)) / calculateWaterExpansion(calibrationCelsius)
  );
}
