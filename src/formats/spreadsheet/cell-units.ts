import type { SizeUnit } from '@/domain/batch';
import type { ColorUnit } from '@/domain/settings';

import { parseQuantity } from '../external/parse-quantity';
import { matchPatterns, type PatternList } from '../external/vocabulary';

// Each function reads a unit from a header or from the text after a cell's number.

export interface VolumeUnit {
  sizeUnit: SizeUnit;
  /** The size of this unit in `sizeUnit`. */
  factor: number;
}

export type GravityScale = 'sg' | 'plato' | 'brix' | 'points';

const VOLUME_UNIT_PATTERNS: PatternList<VolumeUnit> = [
  [{ sizeUnit: 'L', factor: 4.54609 }, /\b(imp(erial)?|uk) gal(lon)?s?\b/],
  [{ sizeUnit: 'gal', factor: 1 }, /\bgal(lon)?s?\b|^g$/],
  [{ sizeUnit: 'gal', factor: 0.25 }, /\b(qt|quart)s?\b/],
  [{ sizeUnit: 'gal', factor: 31 }, /\bbbls?\b/],
  [{ sizeUnit: 'L', factor: 1 }, /\b(l|ltrs?|lit(re|er|ro)s?)\b/],
  [{ sizeUnit: 'L', factor: 0.001 }, /\bml\b/],
  [{ sizeUnit: 'L', factor: 100 }, /\bhl\b/],
];

const GRAVITY_SCALE_PATTERNS: PatternList<GravityScale> = [
  ['plato', /\b(p|plato|balling)\b/],
  ['brix', /\b(bx|brix)\b/],
  ['points', /\b(points|pts|gu)\b/],
  ['sg', /\bsg\b/],
];

const COLOR_UNIT_PATTERNS: PatternList<ColorUnit> = [
  ['ebc', /\bebc\b/],
  ['srm', /\bsrm\b/],
];

const RATING_SCALE_PATTERN = /(?:\/|\bof\b|\b[01] ?(?:-|–|to)) ?(\d+)/i;

export function parseVolumeUnit(text: string): VolumeUnit | null {
  return matchPatterns(VOLUME_UNIT_PATTERNS, text);
}

export function parseGravityScale(text: string): GravityScale | null {
  return matchPatterns(GRAVITY_SCALE_PATTERNS, text);
}

export function parseColorUnit(text: string): ColorUnit | null {
  return matchPatterns(COLOR_UNIT_PATTERNS, text);
}

/** Returns the highest rating named by 'Score /50', 'out of 10' or '(1-5)'. */
export function parseRatingScale(text: string): number | null {
  return Number(RATING_SCALE_PATTERN.exec(text)?.[1]) || null;
}

/** Parses '4.5', '8/10', '4 stars' or '★★★★☆'. `scale` is null when the cell names none. */
export function parseRating(cell: string): { value: number; scale: number | null } | null {
  if (/^[★⭐*☆\ufe0f ]+½?$/.test(cell)) {
    return {
      value: (cell.match(/[★⭐*]/g)?.length ?? 0) + (cell.endsWith('½') ? 0.5 : 0),
      scale: 5,
    };
  }
  const [valueText = '', scaleText] = cell.split(/ ?(?:\/|out of|of) ?/i);
  const quantity = parseQuantity(valueText);
  if (!quantity || !/^(stars?|points|pts)?$/.test(quantity.unit)) return null;
  const scale = scaleText === undefined ? null : (parseQuantity(scaleText)?.value ?? null);
  return { value: quantity.value, scale: scale || null };
}
