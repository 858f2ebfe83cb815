import type { Batch } from './batch';
import { getBatchFigures } from './batch-figures';
import {
  formatAbv,
  formatColor,
  formatCount,
  formatGravity,
  formatPercent,
  formatRating,
  formatVolume,
  MISSING_VALUE,
} from './format-figures';
import { METHOD_LABELS } from './labels';
import type { Settings } from './settings';
import { getDaysToBottle } from './statistics/summary';
import { getNameKey } from './text';

export interface FigureRow {
  label: string;
  /** One displayed value per batch. */
  values: string[];
  isDifferent: boolean;
}

type DisplayUnits = Pick<Settings, 'units' | 'gravityUnit' | 'colorUnit'>;

function markProvisional(text: string, isProvisional: boolean): string {
  return isProvisional && text !== MISSING_VALUE ? `${text} so far` : text;
}

/** Maps each row's label to the batch's displayed value, in display order. */
function formatFigures(
  batch: Batch,
  { units, gravityUnit, colorUnit }: DisplayUnits,
): Record<string, string> {
  const figures = getBatchFigures(batch);
  const { isGravityProvisional } = figures;
  const daysToBottle = getDaysToBottle(batch);
  return {
    OG: formatGravity(batch.og, gravityUnit),
    FG: markProvisional(formatGravity(figures.currentGravity, gravityUnit), isGravityProvisional),
    ABV: markProvisional(formatAbv(figures.abv), figures.isAbvProvisional),
    Attenuation: markProvisional(formatPercent(figures.attenuation), isGravityProvisional),
    IBU: batch.ibu === null ? MISSING_VALUE : String(batch.ibu),
    Colour: batch.colorSrm === null ? MISSING_VALUE : formatColor(batch.colorSrm, colorUnit),
    Yeast: batch.yeast?.trim() || MISSING_VALUE,
    Style: batch.style.trim() || MISSING_VALUE,
    Method: METHOD_LABELS[batch.method],
    Size: formatVolume(batch.batchSize, batch.sizeUnit, units),
    'Bottled after': daysToBottle === null ? MISSING_VALUE : formatCount(daysToBottle, 'day'),
    Rating: formatRating(figures.rating),
  };
}

/** Values differ when their displayed text does, ignoring case. A row without values is omitted. */
export function compareFigures(batches: readonly Batch[], units: DisplayUnits): FigureRow[] {
  const columns = batches.map((batch) => formatFigures(batch, units));
  return Object.keys(columns[0] ?? {})
    .map((label) => {
      const values = columns.map((column) => column[label] ?? MISSING_VALUE);
      return { label, values, isDifferent: new Set(values.map(getNameKey)).size > 1 };
    })
    .filter(({ values }) => values.some((value) => value !== MISSING_VALUE));
}
