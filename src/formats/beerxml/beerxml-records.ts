import { roundToDecimals } from '@/domain/decimal';
import { convertEbcToSrm } from '@/domain/units';

import { joinParts } from '../external/clean-text';
import { parseQuantity } from '../external/parse-quantity';
import type { Recipe } from '../external/recipe-text';
import { type RejectedValue, roundOptional } from '../external/source-batch';
import {
  findNonNumbers,
  getChild,
  getNumber,
  getPositiveNumber,
  getText,
  type SourceNode,
} from '../external/source-node';
import {
  isBeerSmithRecipe,
  readGravities,
  readGravity,
  type RecipeGravities,
} from './beerxml-gravities';
import { getRecords, readRecipe } from './beerxml-recipe';

/** The values of one recipe, or of one Brewtarget brew of it, that no choice affects. */
export interface BeerXmlRecord {
  name: string;
  style: string;
  methodText: string;
  volumeLiters: number | null;
  gravities: RecipeGravities;
  estimatedAbv: number | null;
  ibu: number | null;
  colorSrm: number | null;
  expectedAttenuation: number | null;
  dateText: string;
  recipe: Recipe;
  notes: string;
  /** From 0 to 5. */
  rating: number | null;
  tastingText: string;
  rejectedValues: RejectedValue[];
}

const BEERSMITH_DEFAULT_RATING = 30;
const RATING_POINTS_PER_STAR = 10;

function readColorSrm(node: SourceNode): number | null {
  const color = parseQuantity(getText(node, 'EST_COLOR') || getText(node, 'CALCCOLOUR'));
  if (!color || color.value <= 0) return null;
  return (
    roundToDecimals(color.unit.includes('ebc') ? convertEbcToSrm(color.value) : color.value, 1) ||
    null
  );
}

function readRating(node: SourceNode): number | null {
  const points = getPositiveNumber(node, 'TASTE_RATING') ?? getPositiveNumber(node, 'RATING');
  const isDefault =
    points === BEERSMITH_DEFAULT_RATING && isBeerSmithRecipe(node) && !getText(node, 'TASTE_NOTES');
  return points === null || isDefault ? null : points / RATING_POINTS_PER_STAR;
}

function readRecipeRecord(node: SourceNode): BeerXmlRecord {
  const [firstYeast = {}] = getRecords(node, 'YEAST');
  const dateText = getText(node, 'DATE');
  return {
    name: getText(node, 'NAME'),
    style: getText(getChild(node, 'STYLE'), 'NAME'),
    methodText: getText(node, 'TYPE'),
    volumeLiters: getPositiveNumber(node, 'BATCH_SIZE'),
    gravities: readGravities(node),
    estimatedAbv: getPositiveNumber(node, 'EST_ABV'),
    ibu: roundOptional(getNumber(node, 'IBU') ?? getNumber(node, 'CALCIBU'), 1),
    colorSrm: readColorSrm(node),
    expectedAttenuation: roundOptional(getPositiveNumber(firstYeast, 'ATTENUATION'), 1),
    dateText: dateText === '0000-00-00' ? '' : dateText,
    recipe: readRecipe(node),
    notes: getText(node, 'NOTES'),
    rating: readRating(node),
    tastingText: getText(node, 'TASTE_NOTES'),
    rejectedValues: findNonNumbers(node, {
      OG: 'OG',
      FG: 'FG',
      IBU: 'IBU',
      BATCH_SIZE: 'Batch size',
    }),
  };
}

/** A Brewtarget brew note holds the measurements of one brew of the recipe. */
function applyBrewNote(record: BeerXmlRecord, note: SourceNode): BeerXmlRecord {
  const readMeasurement = (tagName: string): number | null => {
    const gravity = readGravity(note, tagName);
    return gravity === 1 ? null : gravity;
  };
  const { og, fg, estimatedOg, estimatedFg } = record.gravities;
  return {
    ...record,
    volumeLiters: getPositiveNumber(note, 'VOLUME_INTO_FERMENTER') ?? record.volumeLiters,
    gravities: {
      og: readMeasurement('OG'),
      fg: readMeasurement('FG'),
      estimatedOg: estimatedOg ?? og,
      estimatedFg: estimatedFg ?? fg,
      source: 'measured',
      ignoredDefaults: [],
    },
    dateText: getText(note, 'BREWDATE'),
    notes: joinParts([record.notes, getText(note, 'NOTES')], '\n\n'),
  };
}

/** Returns one record per brew note, or one for a recipe that has none. */
export function readRecords(node: SourceNode): BeerXmlRecord[] {
  const record = readRecipeRecord(node);
  const brewNotes = getRecords(node, 'BREWNOTE');
  return brewNotes.length > 0 ? brewNotes.map((note) => applyBrewNote(record, note)) : [record];
}
