import { batchSchema, type TastingNote } from '@/domain/batch';
import { createBatchDraft, DEFAULT_BATCH_SIZES } from '@/domain/batch-draft';
import type { CalendarDate } from '@/domain/calendar-date';
import type { Checkpoint } from '@/domain/checkpoint';
import { formatCount } from '@/domain/format-figures';
import { STATUS_LABELS } from '@/domain/labels';
import { MAX_NAME_LENGTH, MAX_TAGS_PER_BATCH, MAX_TEXT_LENGTH } from '@/domain/limits';
import { getPackagingDate } from '@/domain/milestones';
import { getNameKey } from '@/domain/text';
import { getSizeUnit } from '@/domain/units';

import { joinParts, quoteValue, toSingleLine, truncateText } from './clean-text';
import type { ImportReport } from './import-report';
import { type ImportContext, type ImportedBatch, PLACEHOLDER_ID } from './import-types';
import { resolveTimeline, type Timeline } from './resolve-timeline';
import type { RejectedValue, SourceBatch } from './source-batch';
import { validateFigures } from './validate-figures';

const PLACEHOLDER_TIMESTAMP = new Date(0).toISOString();

/** Returns distinct valid tags, and appends the others to `rejectedValues`. */
function validateTags(tagNames: readonly string[], rejectedValues: RejectedValue[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of tagNames) {
    if (namesByKey.has(getNameKey(name))) continue;
    let reason: string | null = null;
    if (name.length > MAX_NAME_LENGTH) reason = `is longer than ${MAX_NAME_LENGTH} characters`;
    if (namesByKey.size === MAX_TAGS_PER_BATCH)
      reason = `is past the limit of ${MAX_TAGS_PER_BATCH} tags`;
    if (reason) rejectedValues.push({ label: 'Tag', text: name, reason });
    else namesByKey.set(getNameKey(name), name);
  }
  return [...namesByKey.values()];
}

/** No source dates a rating, so the note takes the packaging day, else the brew day, else today. */
function buildTastingNotes(
  source: SourceBatch,
  timeline: Timeline,
  today: CalendarDate,
): TastingNote[] {
  if (source.rating === null) return [];
  const date = getPackagingDate(timeline) ?? timeline.brewDate ?? today;
  return [
    {
      id: PLACEHOLDER_ID,
      date: date < today ? date : today,
      rating: Math.min(5, Math.max(1, Math.round(source.rating * 2) / 2)),
      appearance: '',
      aroma: '',
      flavour: '',
      mouthfeel: '',
      overall: source.tastingText,
    },
  ];
}

interface BuiltBatch {
  batch: ImportedBatch;
  rejectedValues: RejectedValue[];
  defaultMessages: string[];
}

function buildBatch(source: SourceBatch, { today, settings }: ImportContext): BuiltBatch {
  const rejectedValues = [...source.rejectedValues];
  const name = toSingleLine(source.name);
  if (name.length > MAX_NAME_LENGTH) {
    const reason = `is shortened to ${MAX_NAME_LENGTH} characters`;
    rejectedValues.push({ label: 'Name', text: name, reason });
  }
  const { batchSize, ...figures } = validateFigures(source, rejectedValues);
  const timeline = resolveTimeline(source, today, rejectedValues);
  const tagNames = validateTags(source.tagNames, rejectedValues);
  const sizeUnit =
    batchSize !== null && source.size ? source.size.unit : getSizeUnit(settings.units);
  // A tasting note needs a rating.
  const unratedText =
    source.rating === null && source.tastingText && `Tasting notes: ${source.tastingText}`;
  const rejectedText = rejectedValues.map(({ label, text }) => `${label}: ${text}`).join('\n');

  const draft = createBatchDraft({
    ...figures,
    ...timeline,
    name: truncateText(name, MAX_NAME_LENGTH),
    style: toSingleLine(source.style),
    method: source.method ?? 'allgrain',
    batchSize: batchSize ?? DEFAULT_BATCH_SIZES[sizeUnit],
    sizeUnit,
    yeast: toSingleLine(source.yeast) || null,
    recipe: source.recipe,
    observations: joinParts([source.observations, unratedText, rejectedText], '\n\n'),
    tagNames,
    tastingNotes: buildTastingNotes(source, timeline, today),
  });
  const defaultMessages = [
    source.method === null && 'No method, so all-grain is used.',
    batchSize === null && `No batch size, so ${draft.batchSize} ${sizeUnit} is used.`,
    source.status === null && `No status, so it is set to ${STATUS_LABELS[draft.status]}.`,
    source.rating !== null &&
      'The rating has no date, so it takes the bottling day, the brew day or today.',
    Boolean(source.abv) &&
      figures.og !== null &&
      figures.fg !== null &&
      'ABV is calculated from OG and FG, not copied.',
  ].filter((message) => message !== false);
  return { batch: { ...draft, importKey: source.importKey }, rejectedValues, defaultMessages };
}

/** Returns why `batch` cannot be stored, or null when it can. */
function findSkipReason(batch: ImportedBatch, importKeys: ReadonlySet<string>): string | null {
  if (batch.name === '') return 'It has no name.';
  if (importKeys.has(batch.importKey)) return 'It is in the file twice.';
  const timestamps = { createdAt: PLACEHOLDER_TIMESTAMP, updatedAt: PLACEHOLDER_TIMESTAMP };
  // Every other field has been validated or shortened, so only a text limit can fail here.
  return batchSchema.allows({ ...batch, ...timestamps, id: PLACEHOLDER_ID })
    ? null
    : `One of its texts is longer than the limit of ${formatCount(MAX_TEXT_LENGTH, 'character')}.`;
}

/** Applies the rules that all formats share, and reports every skipped record, value and default. */
export async function buildBatches(
  sources: readonly SourceBatch[],
  context: ImportContext,
  report: ImportReport,
  checkpoint: Checkpoint,
): Promise<ImportedBatch[]> {
  const batches: ImportedBatch[] = [];
  const importKeys = new Set<string>();
  for (const source of sources) {
    await checkpoint();
    const { batch, rejectedValues, defaultMessages } = buildBatch(source, context);
    const skipReason = findSkipReason(batch, importKeys);
    if (skipReason) {
      report.addNotice('skippedRecord', batch.name || source.position, skipReason);
      continue;
    }
    batches.push(batch);
    importKeys.add(batch.importKey);
    for (const { label, text, reason, isAmbiguous } of rejectedValues) {
      const message = `${label} ${quoteValue(text)} ${reason}. It is kept in the observations.`;
      report.addNotice(isAmbiguous ? 'ambiguousValue' : 'skippedValue', batch.name, message);
    }
    for (const message of defaultMessages) report.addNotice('default', batch.name, message);
  }
  return batches;
}
