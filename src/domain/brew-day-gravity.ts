import { type Batch, gravitySchema, isGravityPairValid } from './batch';
import { convertPlatoToGravity, roundGravity } from './gravity';
import { getCorrectedReadings } from './gravity-curve';

/** The SG of the first reading, when it was taken on `brewDate` and is a valid OG. Otherwise null. */
export function getBrewDayGravity(batch: Batch): number | null {
  const first = getCorrectedReadings(batch)[0];
  if (!first || first.date !== batch.brewDate) return null;
  const { reading } = first;
  // Unfermented wort has no alcohol to correct for.
  const gravity =
    reading.instrument === 'refractometer'
      ? roundGravity(convertPlatoToGravity(reading.brix / reading.wortCorrectionFactor))
      : first.gravity;
  return gravitySchema.allows(gravity) && isGravityPairValid(gravity, batch.fg) ? gravity : null;
}
