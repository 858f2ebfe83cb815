import { roundToDecimals } from '@/domain/decimal';
import { formatAbv, formatGravity, formatTemperature } from '@/domain/format-figures';
import type { Settings, UnitSystem } from '@/domain/settings';

import { joinParts } from './clean-text';

export type Amount = { kilograms: number } | { text: string };

export interface Ingredient {
  name: string;
  amount: Amount | null;
  supplier?: string;
  /** Such as 'boil' or 'dry hop'. */
  use?: string;
  minutes?: number | null;
  alphaAcidPercent?: number | null;
}

export interface RecipeStep {
  name: string;
  temperatureCelsius: number | null;
  minutes: number | null;
}

export interface Estimates {
  og: number | null;
  fg: number | null;
  abv: number | null;
}

export interface Recipe {
  fermentables: Ingredient[];
  hops: Ingredient[];
  otherIngredients: Ingredient[];
  yeasts: Ingredient[];
  mashSteps: RecipeStep[];
  fermentationSteps: RecipeStep[];
  boilMinutes: number | null;
}

export const MINUTES_PER_DAY = 1440;
const POUNDS_PER_KILOGRAM = 2.20462262;
const OUNCES_PER_POUND = 16;

function formatWeight(kilograms: number, units: UnitSystem): string {
  if (units === 'metric') {
    return kilograms >= 1
      ? `${roundToDecimals(kilograms, 2)} kg`
      : `${roundToDecimals(kilograms * 1000, 1)} g`;
  }
  const pounds = kilograms * POUNDS_PER_KILOGRAM;
  return roundToDecimals(pounds, 2) >= 1
    ? `${roundToDecimals(pounds, 2)} lb`
    : `${roundToDecimals(pounds * OUNCES_PER_POUND, 2)} oz`;
}

function formatDuration(minutes: number | null | undefined): string {
  if (minutes === null || minutes === undefined) return '';
  if (minutes < MINUTES_PER_DAY) return `${Math.round(minutes)} min`;
  const dayCount = roundToDecimals(minutes / MINUTES_PER_DAY, 1);
  return dayCount === 1 ? '1 day' : `${dayCount} days`;
}

function formatIngredient(ingredient: Ingredient, units: UnitSystem): string {
  const { name, amount, supplier = '', use = '', minutes, alphaAcidPercent } = ingredient;
  const amountText =
    amount && ('text' in amount ? amount.text : formatWeight(amount.kilograms, units));
  return joinParts(
    [
      joinParts([amountText, name], ' '),
      supplier,
      alphaAcidPercent ? `${roundToDecimals(alphaAcidPercent, 1)}% AA` : '',
      joinParts([use.toLowerCase(), formatDuration(minutes)], ' '),
    ],
    ', ',
  );
}

function formatStep({ name, temperatureCelsius, minutes }: RecipeStep, units: UnitSystem): string {
  const temperature = temperatureCelsius !== null && formatTemperature(temperatureCelsius, units);
  return joinParts([name, joinParts([temperature, formatDuration(minutes)], ' for ')], ': ');
}

/** 'OG 1.050, FG 1.010, ABV 5.3%', without the missing figures. */
export function formatFigures({ og, fg, abv }: Estimates, { gravityUnit }: Settings): string {
  return joinParts(
    [
      og !== null && `OG ${formatGravity(og, gravityUnit)}`,
      fg !== null && `FG ${formatGravity(fg, gravityUnit)}`,
      abv !== null && `ABV ${formatAbv(abv)}`,
    ],
    ', ',
  );
}

/** Returns '' when there is no estimate. */
export function formatEstimates(estimates: Estimates, settings: Settings): string {
  const figures = formatFigures(estimates, settings);
  return figures && `Estimated ${figures}`;
}

/** Returns one titled section per kind of ingredient or step, in the brewer's units. */
export function formatRecipe(recipe: Recipe, estimates: Estimates, settings: Settings): string {
  const formatIngredients = (ingredients: Ingredient[]): string[] =>
    ingredients.map((ingredient) => formatIngredient(ingredient, settings.units));
  const formatSteps = (steps: RecipeStep[]): string[] =>
    steps.map((step) => formatStep(step, settings.units));

  const sections = Object.entries({
    Fermentables: formatIngredients(recipe.fermentables),
    Hops: formatIngredients(recipe.hops),
    'Other ingredients': formatIngredients(recipe.otherIngredients),
    Yeast: formatIngredients(recipe.yeasts),
    Mash: formatSteps(recipe.mashSteps),
    Boil: [formatDuration(recipe.boilMinutes)],
    Fermentation: formatSteps(recipe.fermentationSteps),
  }).map(([title, lines]) => lines.some(Boolean) && joinParts([title, ...lines], '\n'));
  return joinParts([...sections, formatEstimates(estimates, settings)], '\n\n');
}

/** Adds the product id where `name` lacks it: 'Safale' alone names no strain. */
export function formatYeastName(name: string, productId: string): string {
  const isIdMissing = /\w/.test(productId) && !name.toLowerCase().includes(productId.toLowerCase());
  return joinParts([name, isIdMissing && productId], ' ');
}
