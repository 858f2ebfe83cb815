import { type Checkpoint, createCheckpoint, mapWithCheckpoint } from '@/domain/checkpoint';
import { formatCount } from '@/domain/format-figures';

import { INVALID_BACKUP_TITLE } from '../export-file/errors';
import { buildBatches } from '../external/build-batches';
import { createUnknownFormatError, ImportError } from '../external/import-error';
import { assertRecordCountAllowed } from '../external/import-limits';
import { ImportReport } from '../external/import-report';
import type { PreviewBuilder } from '../external/import-types';
import { parseDate } from '../external/parse-date';
import {
  getChild,
  getChildren,
  getNumber,
  getText,
  isSourceNode,
  type SourceNode,
} from '../external/source-node';
import { buildReadingsPreview } from '../readings/build-readings-preview';
import { readBatch, readRecipeBatch } from './brewfather-batch';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new ImportError(
      'Its JSON is damaged or cut short. Export it again.',
      INVALID_BACKUP_TITLE,
      { cause },
    );
  }
}

/** The API omits `_type`. */
function isBatch(node: SourceNode): boolean {
  return node._type === 'batch' || ('batchNo' in node && isSourceNode(node.recipe));
}

function isRecipe(node: SourceNode): boolean {
  return node._type === 'recipe' || ('_id' in node && Array.isArray(node.fermentables));
}

function isReading(node: SourceNode): boolean {
  return 'time' in node && 'sg' in node;
}

async function createReadingsPreviewBuilder(
  nodes: readonly SourceNode[],
  parseCheckpoint: Checkpoint,
): Promise<PreviewBuilder> {
  const readings = await mapWithCheckpoint(nodes, parseCheckpoint, (node, index) => ({
    position: `Reading ${index + 1}`,
    time: parseDate(getText(node, 'time')),
    gravityText: getText(node, 'sg'),
    gravity: getNumber(node, 'sg'),
    temperatureCelsius: getNumber(node, 'temp'),
    note: getText(node, 'comment'),
  }));
  return (choices, _context, signal) =>
    buildReadingsPreview(readings, new ImportReport(choices.answers), createCheckpoint(signal));
}

/** Beside batches, recipes are the brewer's library rather than plans, so they are optional. */
function shouldImportRecipes(recipeCount: number, report: ImportReport): boolean {
  const answer = report.askQuestion(
    {
      id: 'recipeSelection',
      prompt: 'Add your recipes too?',
      detail: `The file also holds ${formatCount(recipeCount, 'recipe')}. Each batch already brings its own.`,
      options: [
        { value: 'batches', label: 'Batches only' },
        { value: 'all', label: 'Add recipes as planned batches' },
      ],
    },
    'batches',
  );
  return answer === 'all';
}

function createBatchesPreviewBuilder(
  batchNodes: readonly SourceNode[],
  recipeNodes: readonly SourceNode[],
  otherCount: number,
): PreviewBuilder {
  assertRecordCountAllowed(batchNodes.length || recipeNodes.length);
  return async (choices, context, signal) => {
    const checkpoint = createCheckpoint(signal);
    const report = new ImportReport(choices.answers);
    const sources = await mapWithCheckpoint(batchNodes, checkpoint, (node, index) =>
      readBatch(node, `Batch ${index + 1}`, context.settings),
    );
    const hasBoth = batchNodes.length > 0 && recipeNodes.length > 0;
    const areRecipesIncluded = !hasBoth || shouldImportRecipes(recipeNodes.length, report);
    for (const [index, node] of recipeNodes.entries()) {
      await checkpoint();
      const position = `Recipe ${index + 1}`;
      if (areRecipesIncluded) sources.push(readRecipeBatch(node, position, context.settings));
      else
        report.addNotice(
          'skippedRecord',
          getText(node, 'name') || position,
          'It is a recipe, not a batch.',
        );
    }
    if (otherCount > 0) {
      report.addNotice(
        'skippedRecord',
        formatCount(otherCount, 'entry', 'entries'),
        'Not a batch or a recipe.',
        otherCount,
      );
    }
    const batches = await buildBatches(sources, context, report, checkpoint);
    const { questions, notices } = report;
    return { kind: 'batches', formatLabel: 'Brewfather', batches, table: null, questions, notices };
  };
}

/** Accepts a batch, a recipe, an array of either, an array of readings, or "export all". */
export async function parseBrewfatherJson(
  text: string,
  checkpoint: Checkpoint,
): Promise<PreviewBuilder> {
  const root = parseJson(text);
  if (isSourceNode(root) && getText(root, '_type').startsWith('Brewfather_Export')) {
    const data = getChild(root, 'data');
    return createBatchesPreviewBuilder(
      getChildren(data, 'batches'),
      getChildren(data, 'recipes'),
      0,
    );
  }

  const entries: unknown[] = Array.isArray(root) ? root : [root];
  const nodes = entries.filter(isSourceNode);
  const batchNodes = nodes.filter(isBatch);
  const recipeNodes = nodes.filter((node) => !isBatch(node) && isRecipe(node));
  const recordCount = batchNodes.length + recipeNodes.length;
  if (recordCount > 0)
    return createBatchesPreviewBuilder(batchNodes, recipeNodes, entries.length - recordCount);
  if (nodes.some(isReading)) return createReadingsPreviewBuilder(nodes, checkpoint);
  throw createUnknownFormatError();
}
