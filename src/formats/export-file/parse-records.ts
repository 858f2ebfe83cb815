import { type } from 'arktype';

import {
  type Batch,
  batchSchema,
  type CompetitionEntry,
  competitionEntrySchema,
  idSchema,
  type Milestone,
  milestoneSchema,
  type Photo,
  photoSchema,
  type Reading,
  readingSchema,
  type TastingNote,
  tastingNoteSchema,
} from '@/domain/batch';
import { createBatchDraft } from '@/domain/batch-draft';

import { type Fields, normalizeDate, normalizeTimestamp, unwrapResult } from './field-values';

// Each parser fills the optional fields of a flat record and validates it with the schema of the
// stored record. Undeclared keys, such as `localUri` and `notificationId`, are deleted.

const exportedBatchSchema = batchSchema.onUndeclaredKey('delete');
const exportedMilestoneSchema = milestoneSchema.onUndeclaredKey('delete');
const exportedTastingNoteSchema = tastingNoteSchema.onUndeclaredKey('delete');
const exportedReadingSchema = readingSchema.onUndeclaredKey('delete');
const exportedEntrySchema = competitionEntrySchema.onUndeclaredKey('delete');
const exportedPhotoSchema = photoSchema.onUndeclaredKey('delete');
const parentSchema = type({ batchId: idSchema });
const orderSchema = type({ 'order?': 'number.integer' });

/** A field that is undefined here is required. */
const BATCH_DEFAULTS = {
  ...createBatchDraft({ name: '' }),
  name: undefined,
  method: undefined,
  status: undefined,
  batchSize: undefined,
  sizeUnit: undefined,
};

/** The result has empty child arrays: a file lists children in arrays of their own. */
export function parseBatch(record: Fields, subject: string): Batch {
  const batch = exportedBatchSchema({
    ...BATCH_DEFAULTS,
    ...record,
    brewDate: normalizeDate(record.brewDate ?? null),
    createdAt: normalizeTimestamp(record.createdAt),
    updatedAt: normalizeTimestamp(record.updatedAt),
    milestones: [],
    tastingNotes: [],
    readings: [],
    photos: [],
    competitionEntries: [],
  });
  return unwrapResult(batch, subject);
}

export function parseBatchId(record: Fields, subject: string): string {
  return unwrapResult(parentSchema(record), subject).batchId;
}

export function parseMilestone(record: Fields, subject: string): Milestone {
  const milestone = exportedMilestoneSchema({
    label: '',
    ...record,
    dueDate: normalizeDate(record.dueDate),
    doneDate: normalizeDate(record.doneDate ?? null),
  });
  return unwrapResult(milestone, subject);
}

export function parseTastingNote(record: Fields, subject: string): TastingNote {
  const note = exportedTastingNoteSchema({
    ...record,
    date: normalizeDate(record.date),
    appearance: record.appearance ?? '',
    aroma: record.aroma ?? '',
    flavour: record.flavour ?? '',
    mouthfeel: record.mouthfeel ?? '',
    overall: record.overall ?? '',
  });
  return unwrapResult(note, subject);
}

export function parseReading(record: Fields, subject: string): Reading {
  return unwrapResult(exportedReadingSchema(record), subject);
}

export function parseCompetitionEntry(record: Fields, subject: string): CompetitionEntry {
  return unwrapResult(exportedEntrySchema(record), subject);
}

/** `fileName` overrides any name in the record, so that a file cannot choose a path. */
export function parsePhoto(record: Fields, subject: string, fileName: string): Photo {
  const createdAt = normalizeTimestamp(record.createdAt);
  return unwrapResult(exportedPhotoSchema({ ...record, fileName, createdAt }), subject);
}

export function parsePhotoOrder(record: Fields, subject: string): number {
  return unwrapResult(orderSchema(record), subject).order ?? 0;
}
