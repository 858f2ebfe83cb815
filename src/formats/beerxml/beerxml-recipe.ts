import { roundToDecimals } from '@/domain/decimal';

import {
  type Amount,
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

/** Returns the `tagName` records of a record set, such as the HOP elements of HOPS. */
export function getRecords(parent: SourceNode, tagName: string): SourceNode[] {
  return getChildren(parent, `${tagName}S`).flatMap((set) => getChildren(set, tagName));
}

function readWeight(node: SourceNode): Amount | null {
  const kilograms = getPositiveNumber(node, 'AMOUNT');
  return kilograms === null ? null : { kilograms };
}

/** DISPLAY_AMOUNT comes first, because only it can say '1 tablet' or '1 tsp'. */
function readOtherAmount(node: SourceNode): Amount | null {
  if (/^(true|1)$/i.test(getText(node, 'AMOUNT_IS_WEIGHT'))) return readWeight(node);
  const volumeLiters = getPositiveNumber(node, 'AMOUNT');
  const volumeText = volumeLiters === null ? '' : `${roundToDecimals(volumeLiters * 1000, 1)} ml`;
  return { text: getText(node, 'DISPLAY_AMOUNT') || volumeText };
}

function readHop(node: SourceNode): Ingredient {
  return {
    name: getText(node, 'NAME'),
    amount: readWeight(node),
    use: getText(node, 'USE'),
    minutes: getNumber(node, 'TIME'),
    alphaAcidPercent: getNumber(node, 'ALPHA'),
  };
}

function readFermentationSteps(recipe: SourceNode): RecipeStep[] {
  const stageCount = getNumber(recipe, 'FERMENTATION_STAGES') ?? 1;
  return ['Primary', 'Secondary', 'Tertiary'].slice(0, stageCount).flatMap((name) => {
    const dayCount = getPositiveNumber(recipe, `${name.toUpperCase()}_AGE`);
    const temperatureCelsius = getPositiveNumber(recipe, `${name.toUpperCase()}_TEMP`);
    if (dayCount === null && temperatureCelsius === null) return [];
    return [{ name, temperatureCelsius, minutes: dayCount && dayCount * MINUTES_PER_DAY }];
  });
}

/** BeerXML stores kilograms, liters, minutes and degrees Celsius. */
export function readRecipe(recipe: SourceNode): Recipe {
  return {
    fermentables: getRecords(recipe, 'FERMENTABLE').map((node) => ({
      name: getText(node, 'NAME'),
      amount: readWeight(node),
    })),
    hops: getRecords(recipe, 'HOP').map(readHop),
    otherIngredients: getRecords(recipe, 'MISC').map((node) => ({
      name: getText(node, 'NAME'),
      amount: readOtherAmount(node),
      use: getText(node, 'USE'),
      minutes: getPositiveNumber(node, 'TIME'),
    })),
    yeasts: getRecords(recipe, 'YEAST').map((node) => ({
      name: formatYeastName(getText(node, 'NAME'), getText(node, 'PRODUCT_ID')),
      supplier: getText(node, 'LABORATORY'),
      amount: null,
    })),
    mashSteps: getRecords(getChild(recipe, 'MASH'), 'MASH_STEP').map((node) => ({
      name: getText(node, 'NAME'),
      temperatureCelsius: getPositiveNumber(node, 'STEP_TEMP'),
      minutes: getPositiveNumber(node, 'STEP_TIME'),
    })),
    fermentationSteps: readFermentationSteps(recipe),
    boilMinutes: getPositiveNumber(recipe, 'BOIL_TIME'),
  };
}
