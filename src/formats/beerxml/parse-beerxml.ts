import { type Checkpoint, createCheckpoint, mapWithCheckpoint } from '@/domain/checkpoint';
import { formatRating } from '@/domain/format-figures';

import { buildBatches } from '../external/build-batches';
import { joinParts } from '../external/clean-text';
import { createDateResolver, type DateResolver } from '../external/date-order';
import { createUnknownFormatError, ImportError } from '../external/import-error';
import { createKeyNumberer, hashRecord } from '../external/import-key';
import { assertRecordCountAllowed } from '../external/import-limits';
import { ImportReport } from '../external/import-report';
import type { ImportContext, PreviewBuilder } from '../external/import-types';
import { parseDate, type ParsedDate } from '../external/parse-date';
import { formatFigures, formatRecipe } from '../external/recipe-text';
import { createSourceBatch, type SourceBatch, toBrewerSize } from '../external/source-batch';
import { getText } from '../external/source-node';
import { normalizeStyleName, parseMethod } from '../external/vocabulary';
import { type BeerXmlRecord, readRecords } from './beerxml-records';
import { readRecipeNodes } from './read-recipe-nodes';

interface KeyedRecord extends BeerXmlRecord {
  position: string;
  importKey: string;
  parsedDate: ParsedDate | null;
}

function isMeasured(
  record: KeyedRecord,
  { settings }: ImportContext,
  report: ImportReport,
): boolean {
  const { og, fg, source } = record.gravities;
  if (source !== 'unknown') return source === 'measured';
  const figures = formatFigures({ og, fg, abv: null }, settings);
  const answer = report.askQuestion(
    {
      id: 'gravitySource',
      prompt: 'Did you measure these gravities?',
      detail: `“${record.name}” has ${figures}, which could be an estimate. Your answer applies to every recipe like it.`,
      options: [
        { value: 'estimated', label: 'Estimates: add as planned' },
        { value: 'measured', label: 'Measured: add as brewed' },
      ],
    },
    'estimated',
  );
  return answer === 'measured';
}

function getRecipeFields(record: KeyedRecord, { settings }: ImportContext): SourceBatch {
  return createSourceBatch({
    position: record.position,
    importKey: record.importKey,
    name: record.name,
    style: normalizeStyleName(record.style),
    method: parseMethod(record.methodText),
    size: toBrewerSize(record.volumeLiters, settings.units),
    ibu: record.ibu,
    colorSrm: record.colorSrm,
    yeast: record.recipe.yeasts.map(({ name }) => name).join(', '),
    expectedAttenuation: record.expectedAttenuation,
    rejectedValues: record.rejectedValues,
  });
}

/** The date of an unbrewed recipe is its creation date, and its rating is often its author's. */
function toPlannedBatch(record: KeyedRecord, context: ImportContext): SourceBatch {
  const { og, fg, estimatedOg, estimatedFg } = record.gravities;
  const estimates = { og: estimatedOg ?? og, fg: estimatedFg ?? fg, abv: record.estimatedAbv };
  const ratingText = record.rating !== null && `Recipe rating: ${formatRating(record.rating)} of 5`;
  const dateText = record.dateText && `Recipe date: ${record.dateText}`;
  return {
    ...getRecipeFields(record, context),
    status: 'planned',
    recipe: joinParts([formatRecipe(record.recipe, estimates, context.settings), dateText], '\n'),
    observations: joinParts([record.notes, ratingText], '\n\n'),
    tastingText: record.tastingText,
  };
}

function toBrewedBatch(
  record: KeyedRecord,
  context: ImportContext,
  resolveDate: DateResolver,
): SourceBatch {
  const { og, fg, estimatedOg, estimatedFg } = record.gravities;
  const estimates = { og: estimatedOg, fg: estimatedFg, abv: record.estimatedAbv };
  const isDateUnreadable = record.dateText !== '' && record.parsedDate === null;
  return {
    ...getRecipeFields(record, context),
    isBrewed: true,
    brewDate: record.parsedDate && resolveDate(record.parsedDate),
    og,
    fg,
    recipe: formatRecipe(record.recipe, estimates, context.settings),
    observations: record.notes,
    rating: record.rating,
    tastingText: record.tastingText,
    rejectedValues: isDateUnreadable
      ? [...record.rejectedValues, { label: 'Date', text: record.dateText, reason: 'isn’t a date' }]
      : record.rejectedValues,
  };
}

async function toSourceBatches(
  records: readonly KeyedRecord[],
  context: ImportContext,
  report: ImportReport,
  checkpoint: Checkpoint,
): Promise<SourceBatch[]> {
  const brewedRecords = new Set(records.filter((record) => isMeasured(record, context, report)));
  const resolveDate = createDateResolver(
    [...brewedRecords].map(({ parsedDate }) => parsedDate),
    report,
  );
  return mapWithCheckpoint(records, checkpoint, (record) => {
    const subject = record.name || record.position;
    for (const figure of record.gravities.ignoredDefaults) {
      report.addNotice(
        'skippedValue',
        subject,
        `${figure} is BeerSmith’s starting value, not a measurement.`,
      );
    }
    if (brewedRecords.has(record)) return toBrewedBatch(record, context, resolveDate);
    report.addNotice('default', subject, 'No measured gravity, so it is planned, with no date.');
    return toPlannedBatch(record, context);
  });
}

export async function parseBeerXml(
  text: string,
  parseCheckpoint: Checkpoint,
): Promise<PreviewBuilder> {
  const { nodes, isTruncated } = readRecipeNodes(text);
  const truncatedNode = isTruncated ? nodes.pop() : undefined;
  if (nodes.length === 0) {
    if (isTruncated) throw new ImportError('It ends in the middle of its recipe. Export it again.');
    if (!/<(RECIPE|HOP|FERMENTABLE|YEAST|MISC|STYLE|WATER|EQUIPMENT|MASH)S[\s/>]/i.test(text)) {
      throw createUnknownFormatError();
    }
    throw new ImportError(
      'This BeerXML file holds no recipes. Select your recipes and export them.',
    );
  }
  assertRecordCountAllowed(nodes.length);

  const numberKey = createKeyNumberer();
  const recordsByNode = await mapWithCheckpoint(nodes, parseCheckpoint, (node, index) =>
    readRecords(node).map((record) => ({
      ...record,
      position: `Recipe ${index + 1}`,
      importKey: numberKey(`beerxml:${hashRecord(JSON.stringify(record))}`),
      parsedDate: parseDate(record.dateText),
    })),
  );
  const records = recordsByNode.flat();

  return async (choices, context, signal) => {
    const checkpoint = createCheckpoint(signal);
    const report = new ImportReport(choices.answers);
    if (truncatedNode) {
      const subject = getText(truncatedNode, 'NAME') || `Recipe ${nodes.length + 1}`;
      report.addNotice('skippedRecord', subject, 'The file ends in the middle of this recipe.');
    }
    const sources = await toSourceBatches(records, context, report, checkpoint);
    const batches = await buildBatches(sources, context, report, checkpoint);
    const { questions, notices } = report;
    return { kind: 'batches', formatLabel: 'BeerXML', batches, table: null, questions, notices };
  };
}
