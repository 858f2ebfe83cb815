import type { Batch } from './batch';
import { calculateMean } from './decimal';
import { calculateAbv, calculateAttenuation, calculateEfficiency } from './gravity';
import { memoizeByIdentity } from './memoize';
import { getLatestGravity } from './reading-gravity';

export interface BatchFigures {
  /** FG, or the latest reading while FG is unknown. */
  currentGravity: number | null;
  /** True when `currentGravity`, `attenuation` and `efficiency` come from a reading. */
  isGravityProvisional: boolean;
  abv: number | null;
  /** True when `abv` comes from a reading. Provisional values stay out of the statistics. */
  isAbvProvisional: boolean;
  attenuation: number | null;
  efficiency: number | null;
  /** The unrounded mean of the tasting-note ratings. */
  rating: number | null;
}

type FigureInputs = Pick<
  Batch,
  'og' | 'fg' | 'abvManual' | 'expectedAttenuation' | 'readings' | 'tastingNotes'
>;

export function calculateFigures(batch: FigureInputs): BatchFigures {
  const { og, fg, abvManual } = batch;
  const currentGravity = fg ?? getLatestGravity(batch.readings, og);
  const isGravityProvisional = fg === null && currentGravity !== null;

  let calculatedAbv: number | null = null;
  let attenuation: number | null = null;
  if (og !== null && currentGravity !== null) {
    // An early reading can exceed OG; it means no fermentation yet, not negative alcohol.
    const endGravity = Math.min(og, currentGravity);
    calculatedAbv = calculateAbv(og, endGravity);
    attenuation = calculateAttenuation(og, endGravity);
  }

  return {
    currentGravity,
    isGravityProvisional,
    abv: abvManual ?? calculatedAbv,
    isAbvProvisional: isGravityProvisional && abvManual === null && calculatedAbv !== null,
    attenuation,
    efficiency: calculateEfficiency(attenuation, batch.expectedAttenuation),
    rating: calculateMean(batch.tastingNotes.map((note) => note.rating)),
  };
}

/** The source of these figures for every screen, share text and export. */
export const getBatchFigures = memoizeByIdentity<Batch, BatchFigures>(calculateFigures);

/** Null while FG is unknown, even where a reading gives a provisional attenuation. */
export function getFinalAttenuation(batch: Batch): number | null {
  const { attenuation, isGravityProvisional } = getBatchFigures(batch);
  return isGravityProvisional ? null : attenuation;
}
