import type { BatchDraft, Reading } from '@/domain/batch';
import type { CalendarDate } from '@/domain/calendar-date';
import type { Settings } from '@/domain/settings';

import type { ColumnMapping } from '../spreadsheet/batch-fields';

export type QuestionId =
  | 'dateOrder'
  | 'gravitySource'
  | 'recipeSelection'
  | 'gravityUnit'
  | 'sizeUnit'
  | 'colorUnit'
  | 'ratingScale'
  | 'temperatureUnit'
  | 'series';

/** Something that the file does not settle. */
export interface Question<Value extends string = string> {
  id: QuestionId;
  prompt: string;
  detail: string;
  options: readonly { value: Value; label: string }[];
  /** The brewer's answer, else the default. Null blocks the import. */
  answer: Value | null;
}

export interface Notice {
  /** `ambiguousValue` is a skipped value that no answer could complete, such as a bare year. */
  kind: 'skippedRecord' | 'skippedValue' | 'ambiguousValue' | 'default';
  /** The batch name, else the position in the file. */
  subject: string;
  message: string;
  /** How many records or values the notice covers. */
  count: number;
}

export interface ImportChoices {
  answers: Partial<Record<QuestionId, string>>;
  /** Null uses the guessed mapping. */
  columnMapping: ColumnMapping | null;
}

export const DEFAULT_CHOICES: ImportChoices = { answers: {}, columnMapping: null };

export interface ImportContext {
  today: CalendarDate;
  settings: Settings;
}

/** The id of every record in a preview. The store replaces it when it writes the record. */
export const PLACEHOLDER_ID = 'unassigned';

export type ImportedBatch = BatchDraft & { importKey: string };
export type ImportedReading = Extract<Reading, { instrument: 'hydrometer' }>;

export interface PreviewColumn {
  header: string;
  sampleValues: readonly string[];
}

interface PreviewBase {
  /** The format's name for the brewer. */
  formatLabel: string;
  questions: readonly Question[];
  notices: readonly Notice[];
}

export interface BatchesPreview extends PreviewBase {
  kind: 'batches';
  batches: readonly ImportedBatch[];
  /** Null unless the file is a spreadsheet. */
  table: { columns: readonly PreviewColumn[]; mapping: ColumnMapping } | null;
}

export interface ReadingsPreview extends PreviewBase {
  kind: 'readings';
  /** Oldest first, and not yet limited to what a batch can hold. */
  readings: readonly ImportedReading[];
}

export type ImportPreview = BatchesPreview | ReadingsPreview;

/** Builds the preview of a file that has been decoded and tokenized once. */
export type PreviewBuilder = (
  choices: ImportChoices,
  context: ImportContext,
  signal?: AbortSignal,
) => Promise<ImportPreview>;
