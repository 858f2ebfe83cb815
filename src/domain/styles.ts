import type { Batch } from './batch';
import styleRecords from './styles.json';
import { getNameKey } from './text';

/** A BJCP style. A range is null where the guidelines give none. */
export interface Style {
  code: string;
  name: string;
  categoryCode: string;
  category: string;
  guidelineYear: number;
  ogMin: number | null;
  ogMax: number | null;
  fgMin: number | null;
  fgMax: number | null;
  ibuMin: number | null;
  ibuMax: number | null;
  srmMin: number | null;
  srmMax: number | null;
  abvMin: number | null;
  abvMax: number | null;
}

export type StyleMetric = 'og' | 'fg' | 'ibu' | 'srm' | 'abv';

export interface Range {
  min: number;
  max: number;
}

export const STYLES: readonly Style[] = styleRecords;

const GOLD_SRM = 4;
const stylesByKey = new Map(STYLES.map((style) => [getNameKey(style.name), style]));

/** Returns undefined for a custom style. */
export function findStyle(name: string): Style | undefined {
  return stylesByKey.get(getNameKey(name));
}

export function getStyleRange(style: Style | undefined, metric: StyleMetric): Range | null {
  const min = style?.[`${metric}Min`] ?? null;
  const max = style?.[`${metric}Max`] ?? null;
  return min === null || max === null ? null : { min, max };
}

/** The colour of the batch's glass: its own, else the middle of its style's range, else gold. */
export function getDisplaySrm({ colorSrm, style }: Pick<Batch, 'colorSrm' | 'style'>): number {
  if (colorSrm !== null) return colorSrm;
  const range = getStyleRange(findStyle(style), 'srm');
  return range ? (range.min + range.max) / 2 : GOLD_SRM;
}
