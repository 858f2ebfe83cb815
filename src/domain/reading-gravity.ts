import type { Reading } from './batch';
import { convertGravityToPlato, convertPlatoToGravity, roundGravity } from './gravity';
import { correctHydrometerGravity } from './hydrometer';
import { calculateRefractometerGravity } from './refractometer';

/** Returns the corrected SG, or null for a refractometer reading when `og` is null. */
export function getReadingGravity(reading: Reading, og: number | null): number | null {
  if (reading.instrument === 'hydrometer') {
    const { gravity, temperatureCelsius: sampleCelsius, calibrationCelsius } = reading;
    if (sampleCelsius === null || calibrationCelsius === null) return gravity;
    return roundGravity(correctHydrometerGravity({ gravity, sampleCelsius, calibrationCelsius }));
  }
  if (og === null) return null;

  const originalPlato = convertGravityToPlato(og);
  const currentPlato = reading.brix / reading.wortCorrectionFactor;
  // Unfermented wort has no alcohol to correct for.
  if (currentPlato >= originalPlato) return roundGravity(convertPlatoToGravity(currentPlato));
  return roundGravity(
    calculateRefractometerGravity({
      originalBrix: originalPlato,
      currentBrix: currentPlato,
      wortCorrectionFactor: 1,
    }),
  );
}

/** Returns the corrected SG of the most recent reading that has one. */
export function getLatestGravity(readings: readonly Reading[], og: number | null): number | null {
  let latestReading: Reading | null = null;
  for (const reading of readings) {
    const hasGravity = og !== null || reading.instrument === 'hydrometer';
    if (hasGravity && (latestReading === null || reading.takenAt >= latestReading.takenAt)) {
      latestReading = reading;
    }
  }
  return latestReading && getReadingGravity(latestReading, og);
}
