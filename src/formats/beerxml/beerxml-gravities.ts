import { gravitySchema } from '@/domain/batch';
import { convertPlatoToGravity, normalizeGravity, roundGravity } from '@/domain/gravity';

import { parseQuantity } from '../external/parse-quantity';
import { getText, type SourceNode } from '../external/source-node';

/** What the OG and FG tags hold. The standard says measurements; most programs write estimates. */
export type GravitySource = 'measured' | 'estimated' | 'unknown';

export interface RecipeGravities {
  /** Null when the tag is empty, a placeholder or a BeerSmith default. */
  og: number | null;
  fg: number | null;
  estimatedOg: number | null;
  estimatedFg: number | null;
  source: GravitySource;
  /** The BeerSmith defaults that were left out, such as 'FG 1.010'. */
  ignoredDefaults: string[];
}

const BEERSMITH_DEFAULT_OG = 1.046;
const BEERSMITH_DEFAULT_FG = 1.01;
/** Allows for a default that was converted to Plato and back. */
const DEFAULT_TOLERANCE = 0.00015;
/** Allows for an estimate that was rounded to three decimals, or to 0.1 °P. */
const ESTIMATE_TOLERANCE = 0.00075;
/** Tags of Brewfather, Brewer's Friend, Brewtarget, BrewMate and PicoBrew. */
const ESTIMATING_PROGRAM_TAG_PATTERN = /^(BF_\w+|INSTRUCTIONS|BREWNOTES|CALCIBU|ZYMATIC)$/;
/** BrewBuddy and BrouwHulp write this tag, and only measurements in OG and FG. */
const MEASURING_PROGRAM_TAG = 'OG_BEFORE_BOIL';
const PLATO_UNIT_PATTERN = /^°? ?(p|plato|brix)$/;

/** BeerSmith writes its display unit in EST_OG, and OG and FG in that unit without naming it. */
function isPlatoRecipe(recipe: SourceNode): boolean {
  const estimate = parseQuantity(getText(recipe, 'EST_OG'));
  const og = parseQuantity(getText(recipe, 'OG'));
  return PLATO_UNIT_PATTERN.test(estimate?.unit ?? '') && !(og && normalizeGravity(og.value));
}

/** Returns null for an empty tag or 0. An out-of-range value is returned, to be reported later. */
export function readGravity(node: SourceNode, tagName: string, isPlato = false): number | null {
  const quantity = parseQuantity(getText(node, tagName));
  if (!quantity || quantity.value === 0) return null;
  return PLATO_UNIT_PATTERN.test(quantity.unit) || (isPlato && quantity.unit === '')
    ? roundGravity(convertPlatoToGravity(quantity.value))
    : (normalizeGravity(quantity.value) ?? quantity.value);
}

export function isBeerSmithRecipe(recipe: SourceNode): boolean {
  if (MEASURING_PROGRAM_TAG in recipe) return false;
  return 'ACTUAL_EFFICIENCY' in recipe || /ibus$/i.test(getText(recipe, 'IBU'));
}

function isWithin(tolerance: number, first: number | null, second: number | null): boolean {
  return first !== null && second !== null && Math.abs(first - second) < tolerance;
}

/** An estimate that is out of range, or the placeholder 1, is no evidence of a measurement. */
function differsFromEstimate(gravity: number | null, estimate: number | null): boolean {
  return (
    gravitySchema.allows(gravity) &&
    gravitySchema.allows(estimate) &&
    estimate !== 1 &&
    !isWithin(ESTIMATE_TOLERANCE, gravity, estimate)
  );
}

export function readGravities(recipe: SourceNode): RecipeGravities {
  const isPlato = isPlatoRecipe(recipe);
  let og = readGravity(recipe, 'OG', isPlato);
  let fg = readGravity(recipe, 'FG', isPlato);
  const estimatedOg = readGravity(recipe, 'EST_OG');
  const estimatedFg = readGravity(recipe, 'EST_FG');

  // BrewBuddy writes 1 for "not entered". An OG of 1.000 is water in any program.
  if (fg === 1 && (og === 1 || MEASURING_PROGRAM_TAG in recipe)) fg = null;
  if (og === 1) og = null;

  const isEstimatingProgram = Object.keys(recipe).some((tagName) =>
    ESTIMATING_PROGRAM_TAG_PATTERN.test(tagName),
  );
  const isDefaultOg = isWithin(DEFAULT_TOLERANCE, og, BEERSMITH_DEFAULT_OG);
  const isDefaultFg = isWithin(DEFAULT_TOLERANCE, fg, BEERSMITH_DEFAULT_FG);
  // The pair survives a round trip through other programs, which drop BeerSmith's own tags.
  const hasDefaultPair = isDefaultOg && isDefaultFg && differsFromEstimate(og, estimatedOg);
  const ignoredDefaults: string[] = [];
  if (!isEstimatingProgram && (hasDefaultPair || isBeerSmithRecipe(recipe))) {
    if (isDefaultOg) ignoredDefaults.push('OG 1.046');
    if (isDefaultFg) ignoredDefaults.push('FG 1.010');
    og = isDefaultOg ? null : og;
    fg = isDefaultFg ? null : fg;
  }

  let source: GravitySource = 'unknown';
  if (isEstimatingProgram || (og === null && fg === null)) source = 'estimated';
  else if (MEASURING_PROGRAM_TAG in recipe) source = 'measured';
  else if (differsFromEstimate(og, estimatedOg) || differsFromEstimate(fg, estimatedFg))
    source = 'measured';
  return { og, fg, estimatedOg, estimatedFg, source, ignoredDefaults };
}
