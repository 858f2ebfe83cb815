import { roundToDecimals } from '@/domain/decimal';

import {
  formatYeastName,
  type Ingredient,
  MINUTES_PER_DAY,
  type Recipe,
  type RecipeStep,
} from '../external/recipe-text';
import {
  getChild,
  getChildren,
  getNumber,
  getPositiveNumber,
  getText,
  type SourceNode,
} from '../external/source-node';

function readHop(node: SourceNode): Ingredient {
  const grams = getPositiveNumber(node, 'amount');
  const use = getText(node, 'use');
  const time = getNumber(node, 'time');
  const timeUnit = getText(node, 'timeUnit');
  const isInDays = timeUnit === 'days' || (use === 'Dry Hop' && timeUnit === '');
  const minutesPerUnit = timeUnit === 'hours' ? 60 : 1;
  return {
    name: getText(node, 'name'),
    amount: grams === null ? null : { kilograms: grams / 1000 },
    use,
    minutes: time && time * (isInDays ? MINUTES_PER_DAY : minutesPerUnit),
    alphaAcidPercent: getNumber(node, 'alpha'),
  };
}

/** Reads an amount that carries its own unit, such as 'pkg' or 'tsp'. */
function readAmountText(node: SourceNode): Ingredient['amount'] {
  const amount = getPositiveNumber(node, 'amount');
  return amount === null
    ? null
    : { text: `${roundToDecimals(amount, 2)} ${getText(node, 'unit')}`.trim() };
}

function readSteps(profile: SourceNode, minutesPerUnit: number): RecipeStep[] {
  return getChildren(profile, 'steps').map((node) => {
    const time = getPositiveNumber(node, 'stepTime');
    return {
      name: getText(node, 'name') || getText(node, 'type'),
      temperatureCelsius: getNumber(node, 'stepTemp'),
      minutes: time && time * minutesPerUnit,
    };
  });
}

/** Brewfather stores fermentables in kilograms, hops in grams and temperatures in Celsius. */
export function readRecipe(recipe: SourceNode): Recipe {
  return {
    fermentables: getChildren(recipe, 'fermentables').map((node) => {
      const kilograms = getPositiveNumber(node, 'amount');
      return { name: getText(node, 'name'), amount: kilograms === null ? null : { kilograms } };
    }),
    hops: getChildren(recipe, 'hops').map(readHop),
    otherIngredients: getChildren(recipe, 'miscs').map((node) => {
      const time = getPositiveNumber(node, 'time');
      return {
        name: getText(node, 'name'),
        amount: readAmountText(node),
        use: getText(node, 'use'),
        minutes: time && time * (node.timeIsDays === true ? MINUTES_PER_DAY : 1),
      };
    }),
    yeasts: getChildren(recipe, 'yeasts').map((node) => ({
      name: formatYeastName(getText(node, 'name'), getText(node, 'productId')),
      supplier: getText(node, 'laboratory'),
      amount: readAmountText(node),
    })),
    mashSteps: readSteps(getChild(recipe, 'mash'), 1),
    fermentationSteps: readSteps(getChild(recipe, 'fermentation'), MINUTES_PER_DAY),
    boilMinutes: getPositiveNumber(recipe, 'boilTime'),
  };
}
