import { gravitySchema } from './batch';
import { parseDecimal, roundToDecimals } from './decimal';

const WATER_TEN_THOUSANDTHS = 10_000;

/** Gravities are compared and subtracted as integers; floating point misrounds some ABVs. */
export function toTenThousandths(gravity: number): number {
  return Math.round(gravity * WATER_TEN_THOUSANDTHS);
}

/** Rounds to the four decimals that are stored, which preserve 0.1 °P. */
export function roundGravity(gravity: number): number {
  return roundToDecimals(gravity, 4);
}

/** (OG − FG) × 131.25 in percent, rounded half up to one decimal. */
export function calculateAbv(og: number, fg: number): number {
  const gravityDrop = toTenThousandths(og) - toTenThousandths(fg);
  return Math.floor((gravityDrop * 13_125 + 50_000) / 100_000) / 10;
}

/** Apparent attenuation in percent, unrounded. Null when `og` is 1.000 or less. */
export function calculateAttenuation(og: number, fg: number): number | null {
  const extract = toTenThousandths(og) - WATER_TEN_THOUSANDTHS;
  return extract > 0 ? ((toTenThousandths(og) - toTenThousandths(fg)) * 100) / extract : null;
}

/** Attenuation as a percentage of the expected attenuation. It can exceed 100. */
export function calculateEfficiency(
  attenuation: number | null,
  expectedAttenuation: number | null,
): number | null {
  if (attenuation === null || expectedAttenuation === null) return null;
  return (attenuation * 100) / expectedAttenuation;
}

/** Accepts SG (1.048) or SG × 1000 (1048). Returns null outside the valid range. */
export function normalizeGravity(value: number): number | null {
  const gravity = roundGravity(value > 100 ? value / 1000 : value);
  return gravitySchema.allows(gravity) ? gravity : null;
}

/** Parses '1.048', '1,048' or '1048'. Returns null for other text or an out-of-range value. */
export function parseGravity(text: string): number | null {
  const value = parseDecimal(text);
  return value === null ? null : normalizeGravity(value);
}

/** Cubic fit to the ASBC table. */
export function convertGravityToPlato(gravity: number): number {
  return -616.868 + 1111.14 * gravity - 630.272 * gravity ** 2 + 135.997 * gravity ** 3;
}

export function convertPlatoToGravity(plato: number): number {
  return 1 + plato / (258.6 - (227.1 * plato) / 258.2);
}
