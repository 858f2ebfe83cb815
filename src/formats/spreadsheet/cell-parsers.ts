import { roundToDecimals } from '@/domain/decimal';
import { acceptField, type FieldResult, rejectField } from '@/domain/field-parsers';
import { convertPlatoToGravity, normalizeGravity, roundGravity } from '@/domain/gravity';
import type { ColorUnit } from '@/domain/settings';
import { convertEbcToSrm } from '@/domain/units';

import { parseQuantity } from '../external/parse-quantity';
import type { Size } from '../external/source-batch';
import {
  type GravityScale,
  parseColorUnit,
  parseGravityScale,
  parseRating,
  parseVolumeUnit,
  type VolumeUnit,
} from './cell-units';

// A rejection's message completes a sentence about the cell. A value of 0 means "not entered".

const NOT_A_NUMBER = rejectField('isn’t a number');
/** Below these, a percentage without a sign is a fraction that lost its cell format. */
const MAX_ABV_FRACTION = 0.2;
const MAX_ATTENUATION_FRACTION = 1;

/** Plato and Brix are both percentages of sugar by weight, and are often written as such. */
function parseCellScale(unit: string, columnScale: GravityScale): GravityScale | null {
  if (unit !== '%') return parseGravityScale(unit);
  return columnScale === 'brix' ? 'brix' : 'plato';
}

export function parseGravityCell(
  cell: string,
  columnScale: GravityScale,
  field: 'og' | 'fg',
): FieldResult<number | null> {
  const quantity = parseQuantity(cell);
  const cellScale = quantity?.unit ? parseCellScale(quantity.unit, columnScale) : null;
  if (!quantity || (quantity.unit && !cellScale)) return rejectField('isn’t a gravity');
  const { value } = quantity;
  if (value === 0) return acceptField(null);

  const specificGravity = normalizeGravity(value);
  const isWrittenAsSg = specificGravity !== null && (value > 100 || /[.,]\d{3}/.test(cell));
  const scale = cellScale ?? (isWrittenAsSg ? 'sg' : columnScale);
  if (scale === 'brix' && field === 'fg') return rejectField('is in Brix, which alcohol distorts');
  if (scale === 'points') return acceptField(roundGravity(1 + value / 1000));
  if (scale !== 'sg') return acceptField(roundGravity(convertPlatoToGravity(value)));
  return specificGravity === null
    ? rejectField('is outside 0.990 to 1.200')
    : acceptField(specificGravity);
}

export function parseSizeCell(cell: string, columnUnit: VolumeUnit): FieldResult<Size | null> {
  const quantity = parseQuantity(cell);
  const unit = quantity?.unit ? parseVolumeUnit(quantity.unit) : columnUnit;
  if (!quantity || !unit) return rejectField('isn’t a volume');
  if (quantity.value === 0) return acceptField(null);
  const value =
    unit.factor === 1 ? quantity.value : roundToDecimals(quantity.value * unit.factor, 2);
  return acceptField({ value, unit: unit.sizeUnit });
}

export function parseColorCell(cell: string, columnUnit: ColorUnit): FieldResult<number | null> {
  const quantity = parseQuantity(cell);
  const unit = quantity?.unit ? parseColorUnit(quantity.unit) : columnUnit;
  if (!quantity || !unit) return rejectField('isn’t a colour in SRM or EBC');
  const colorSrm =
    unit === 'ebc' ? roundToDecimals(convertEbcToSrm(quantity.value), 1) : quantity.value;
  return acceptField(colorSrm || null);
}

export function parseIbuCell(cell: string): FieldResult<number> {
  const quantity = parseQuantity(cell);
  return quantity && /^([ie]bus?)?$/.test(quantity.unit)
    ? acceptField(quantity.value)
    : NOT_A_NUMBER;
}

export function parsePercentCell(cell: string, maxFraction = 0): FieldResult<number> {
  const quantity = parseQuantity(cell);
  if (!quantity || !/^%? ?(abv|vol)?$/.test(quantity.unit)) return NOT_A_NUMBER;
  const isFraction = quantity.unit === '' && quantity.value > 0 && quantity.value < maxFraction;
  return acceptField(isFraction ? roundToDecimals(quantity.value * 100, 2) : quantity.value);
}

export function parseAbvCell(cell: string): FieldResult<number> {
  return parsePercentCell(cell, MAX_ABV_FRACTION);
}

export function parseAttenuationCell(cell: string): FieldResult<number> {
  return parsePercentCell(cell, MAX_ATTENUATION_FRACTION);
}

/** Returns the rating out of 5. */
export function parseRatingCell(cell: string, columnScale: number): FieldResult<number | null> {
  const rating = parseRating(cell);
  const scale = rating?.scale ?? columnScale;
  if (!rating || rating.value < 0 || rating.value > scale)
    return rejectField(`isn’t a rating out of ${scale}`);
  return acceptField((rating.value * 5) / scale || null);
}
