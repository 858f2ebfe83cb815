import { idSchema } from '@/domain/batch';
import type { Settings } from '@/domain/settings';

import { cleanText, joinParts } from '../external/clean-text';
import { hashRecord } from '../external/import-key';
import { formatRecipe } from '../external/recipe-text';
import {
  createSourceBatch,
  roundOptional,
  type SourceBatch,
  toBrewerSize,
} from '../external/source-batch';
import {
  findNonNumbers,
  getChild,
  getChildren,
  getNumber,
  getPositiveNumber,
  getText,
  getValues,
  type SourceNode,
} from '../external/source-node';
import { normalizeStyleName, parseMethod, parseStatus, toWords } from '../external/vocabulary';
import { readInstant, readLocalDay, readPickedDay } from './brewfather-dates';
import { readRecipe } from './brewfather-recipe';

/** Brewfather names every new batch "Batch", in the app's language. */
const DEFAULT_NAME_PATTERN =
  /^(batch|brassin|sud|charge|lote|lotto|cotta|brassagem|brouwsel|bryg|brygg|bryggning|partia|warka|varka|era)$/;
const BATCH_NUMBER_TAG_PATTERN = /^batch #?\d+$/i;
const RATING_POINTS_PER_STAR = 20;

function readImportKey(node: SourceNode, identifyingValues: readonly unknown[]): string {
  const key = `brewfather:${getText(node, '_id')}`;
  return getText(node, '_id') && idSchema.allows(key)
    ? key
    : `brewfather:${hashRecord(JSON.stringify(identifyingValues))}`;
}

function readTags(node: SourceNode): string[] {
  return getValues(node, 'searchTags')
    .filter((tag) => typeof tag === 'string')
    .map((tag) => cleanText(tag).replace(/^#/, '').trim())
    .filter((tag) => tag !== '' && !BATCH_NUMBER_TAG_PATTERN.test(tag));
}

/** Reads a recipe as a planned batch. Its gravities are estimates. */
export function readRecipeBatch(
  node: SourceNode,
  position: string,
  settings: Settings,
): SourceBatch {
  const name = getText(node, 'name');
  const recipe = readRecipe(node);
  const estimates = {
    og: getPositiveNumber(node, 'og'),
    fg: getPositiveNumber(node, 'fg'),
    abv: getPositiveNumber(node, 'abv'),
  };
  return createSourceBatch({
    position,
    importKey: readImportKey(node, [name, recipe]),
    name,
    style: normalizeStyleName(getText(getChild(node, 'style'), 'name')),
    method: parseMethod(getText(node, 'type')),
    status: 'planned',
    size: toBrewerSize(getPositiveNumber(node, 'batchSize'), settings.units),
    ibu: roundOptional(getNumber(node, 'ibu'), 1),
    colorSrm: roundOptional(getPositiveNumber(node, 'color'), 1),
    yeast: recipe.yeasts.map((yeast) => yeast.name).join(', '),
    expectedAttenuation: roundOptional(
      getPositiveNumber(getChild(node, 'yeasts'), 'attenuation'),
      1,
    ),
    recipe: joinParts([formatRecipe(recipe, estimates, settings), getText(node, 'notes')], '\n\n'),
    tagNames: readTags(node),
  });
}

function readMilestones(node: SourceNode): SourceBatch['milestones'] {
  const dryHopDates = getChildren(node, 'events')
    .filter((event) => getText(event, 'eventType') === 'event-batch-dry-hop')
    .flatMap((event) => readLocalDay(event, 'time') ?? []);
  const milestones: SourceBatch['milestones'] = [...new Set(dryHopDates)].map((date) => ({
    kind: 'dryhop',
    date,
  }));
  const packagingDate = readPickedDay(node, 'bottlingDate');
  if (packagingDate) {
    const isKegged = /keg/i.test(getText(node, 'carbonationType'));
    milestones.push({ kind: isKegged ? 'keg' : 'bottle', date: packagingDate });
  }
  return milestones;
}

/** Returns the batch log, oldest entry first. */
function readLogEntries(node: SourceNode): string {
  const getTime = (entry: SourceNode): number => readInstant(entry, 'timestamp')?.getTime() ?? 0;
  return getChildren(node, 'notes')
    .filter((entry) => getText(entry, 'note') !== '')
    .sort((first, second) => getTime(first) - getTime(second))
    .map((entry) => joinParts([readLocalDay(entry, 'timestamp'), getText(entry, 'note')], ': '))
    .join('\n');
}

/** `measuredAbv` is never read: Brewfather fills it in from estimates, and adds priming sugar. */
export function readBatch(node: SourceNode, position: string, settings: Settings): SourceBatch {
  const plan = readRecipeBatch(getChild(node, 'recipe'), position, settings);
  const batchName = getText(node, 'name');
  const hasOwnName = batchName !== '' && !DEFAULT_NAME_PATTERN.test(toWords(batchName));
  const batchNumber = getText(node, 'batchNo');
  const ratingPoints = getPositiveNumber(node, 'tasteRating');
  return {
    ...plan,
    importKey: readImportKey(node, [plan.name, batchName, batchNumber, getText(node, 'brewDate')]),
    name: hasOwnName ? batchName : plan.name || joinParts([batchName, batchNumber], ' '),
    status: parseStatus(getText(node, 'status')),
    brewDate: readPickedDay(node, 'brewDate'),
    size: toBrewerSize(getPositiveNumber(node, 'measuredBatchSize'), settings.units) ?? plan.size,
    og: roundOptional(getPositiveNumber(node, 'measuredOg'), 3),
    fg: roundOptional(getPositiveNumber(node, 'measuredFg'), 3),
    ibu: roundOptional(getNumber(node, 'estimatedIbu'), 1) ?? plan.ibu,
    colorSrm: roundOptional(getPositiveNumber(node, 'estimatedColor'), 1) ?? plan.colorSrm,
    recipe: joinParts([hasOwnName && plan.name, plan.recipe], '\n\n'),
    observations: joinParts(
      [
        batchNumber && `Brewfather batch #${batchNumber}`,
        getText(node, 'batchNotes'),
        readLogEntries(node),
      ],
      '\n\n',
    ),
    tagNames: [...plan.tagNames, ...readTags(node)],
    milestones: readMilestones(node),
    rating: ratingPoints && ratingPoints / RATING_POINTS_PER_STAR,
    tastingText: getText(node, 'tasteNotes'),
    rejectedValues: findNonNumbers(node, { measuredOg: 'OG', measuredFg: 'FG' }),
  };
}
