import type { Batch, CompetitionEntry, TastingNote } from '@/domain/batch';
import { getBatchFigures } from '@/domain/batch-figures';
import type { CalendarDate } from '@/domain/calendar-date';
import { getLatestTastingNote } from '@/domain/tasting-notes';
import { formatStyleCategory } from '@/domain/competition-entries';
import { formatDecimal } from '@/domain/decimal';
import type { DateFormatter } from '@/domain/format-dates';
import {
  formatAbv,
  formatColor,
  formatGravity,
  formatPercent,
  formatRating,
  formatVolume,
} from '@/domain/format-figures';
import { METHOD_LABELS, TASTING_ASPECT_LABELS, TASTING_ASPECTS } from '@/domain/labels';
import { getPackagingDate } from '@/domain/milestones';
import type { Settings } from '@/domain/settings';

interface ShareTextOptions {
  settings: Pick<Settings, 'units' | 'gravityUnit' | 'colorUnit'>;
  formatDate: DateFormatter['formatDate'];
}

/** Its empty lines are omitted. */
type Paragraph = string[];

function joinParagraphs(paragraphs: Paragraph[]): string {
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

/** Returns 'label: value', or '' when `value` is null or empty. */
function formatLine<Value>(
  label: string,
  value: Value | null,
  formatValue: (value: Value) => string = String,
): string {
  return value === null || value === '' ? '' : `${label}: ${formatValue(value)}`;
}

function formatDateLine(
  label: string,
  date: CalendarDate | null,
  { formatDate }: ShareTextOptions,
): string {
  return formatLine(label, date, (value) => formatDate(value, 'shortWithYear'));
}

/** Returns no lines when `text` is blank. */
function formatTextParagraph(heading: string, text: string): Paragraph {
  return text.trim() === '' ? [] : [heading, text.trim()];
}

function formatFigures(batch: Batch, { settings }: ShareTextOptions): Paragraph {
  const figures = getBatchFigures(batch);
  const formatInUnit = (gravity: number): string => formatGravity(gravity, settings.gravityUnit);
  const isProvisional = figures.isGravityProvisional;
  return [
    formatLine('OG', batch.og, formatInUnit),
    formatLine(isProvisional ? 'Gravity so far' : 'FG', figures.currentGravity, formatInUnit),
    formatLine('ABV', figures.abv, (abv) => formatAbv(abv, figures.isAbvProvisional)),
    formatLine(
      isProvisional ? 'Attenuation so far' : 'Attenuation',
      figures.attenuation,
      formatPercent,
    ),
    formatLine('IBU', batch.ibu, (ibu) => formatDecimal(ibu, 0)),
    formatLine('Colour', batch.colorSrm, (srm) => formatColor(srm, settings.colorUnit)),
  ];
}

function formatProcess(batch: Batch, options: ShareTextOptions): Paragraph {
  return [
    formatDateLine('Brew day', batch.brewDate, options),
    formatDateLine('Packaged', getPackagingDate(batch), options),
    formatLine('Method', METHOD_LABELS[batch.method]),
    formatLine('Batch size', formatVolume(batch.batchSize, batch.sizeUnit, options.settings.units)),
    formatLine('Yeast', batch.yeast),
  ];
}

function formatTastingNote(note: TastingNote, { formatDate }: ShareTextOptions): Paragraph {
  return [
    `Tasting note, ${formatDate(note.date, 'shortWithYear')}`,
    `Rating: ${formatRating(note.rating)} out of 5`,
    ...TASTING_ASPECTS.map((aspect) => formatLine(TASTING_ASPECT_LABELS[aspect], note[aspect])),
  ];
}

/** The name, style, figures, recipe and latest tasting note. Observations are private. */
export function formatBatchSummary(batch: Batch, options: ShareTextOptions): string {
  const latestNote = getLatestTastingNote(batch);
  return joinParagraphs([
    [batch.name, batch.style],
    formatFigures(batch, options),
    formatProcess(batch, options),
    formatTextParagraph('Recipe', batch.recipe),
    latestNote ? formatTastingNote(latestNote, options) : [],
  ]);
}

/** What an entry form asks for, without notes, ratings or results. `entry` is optional. */
export function formatContestEntry(
  batch: Batch,
  entry: CompetitionEntry | undefined,
  options: ShareTextOptions,
): string {
  return joinParagraphs([
    [
      batch.name,
      formatLine('Style', batch.style),
      formatLine('Category', entry?.category || formatStyleCategory(batch.style)),
      formatLine('Competition', entry?.competition ?? null),
      formatDateLine('Competition date', entry?.date ?? null, options),
    ],
    formatFigures(batch, options),
    formatProcess(batch, options),
    formatTextParagraph('Recipe', batch.recipe),
    formatTextParagraph('Special ingredients', entry?.specialIngredients ?? ''),
  ]);
}
