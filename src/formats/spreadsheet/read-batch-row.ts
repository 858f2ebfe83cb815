import type { MilestoneKind } from '@/domain/batch';
import type { CalendarDate } from '@/domain/calendar-date';
import { acceptField, type FieldResult, rejectField } from '@/domain/field-parsers';
import { capitalize } from '@/domain/text';

import { joinParts } from '../external/clean-text';
import type { DateResolver } from '../external/date-order';
import type { ImportContext } from '../external/import-types';
import { isPartialDate, type ParsedDate } from '../external/parse-date';
import { formatEstimates } from '../external/recipe-text';
import { resolveStatus } from '../external/resolve-timeline';
import { createSourceBatch, type RejectedValue, type SourceBatch } from '../external/source-batch';
import { normalizeStyleName, parseMethod, parseStatus } from '../external/vocabulary';
import { BATCH_FIELD_LABELS, type BatchField } from './batch-fields';
import { splitTags } from './cell-escaping';
import {
  parseAbvCell,
  parseAttenuationCell,
  parseColorCell,
  parseGravityCell,
  parseIbuCell,
  parsePercentCell,
  parseRatingCell,
  parseSizeCell,
} from './cell-parsers';
import { parseVolumeUnit } from './cell-units';
import type { ColumnUnits, FieldColumns } from './column-units';
import { getCell, getValueCell, type TableColumn, type TableRow } from './table';

export const MILESTONE_FIELDS = [
  ['dryHopDate', 'dryhop'],
  ['transferDate', 'transfer'],
  ['bottleDate', 'bottle'],
  ['kegDate', 'keg'],
  ['readyDate', 'ready'],
] as const satisfies readonly (readonly [BatchField, MilestoneKind])[];

export interface TextColumn {
  column: TableColumn;
  /** Precedes the cell: 'Mash pH: ', or '' for a column such as "Notes". */
  prefix: string;
}

/** What the rows of one table share. */
export interface RowFormat {
  columns: FieldColumns;
  textColumns: Record<'recipe' | 'observations' | 'tastingNotes', TextColumn[]>;
  units: ColumnUnits;
  parseDate(cell: string): ParsedDate | null;
  resolveDate: DateResolver;
  /** True for this app's CSV, whose values need no interpretation. */
  isOwnExport: boolean;
}

const ACRONYM_PATTERN = /\b(og|fg|sg|abv|ibus?|ebc|srm|bjcp|bu|gu|co2|id|url|l)\b|°[cfp]\b/gi;

/** Returns `header` in sentence case, so that the case used in the file changes no result. */
export function formatHeaderLabel(header: string): string {
  return capitalize(header.toLowerCase())
    .replace(ACRONYM_PATTERN, (acronym) => acronym.toUpperCase())
    .replace(/\bph\b/gi, 'pH');
}

function readTextColumns(row: TableRow, textColumns: readonly TextColumn[]): string {
  const lines = textColumns.map(({ column, prefix }) => {
    const cell = getCell(row, column);
    return cell && prefix + cell;
  });
  return joinParts(lines, '\n');
}

function toFieldResult<Value>(value: Value | null, message: string): FieldResult<Value> {
  return value === null ? rejectField(message) : acceptField(value);
}

/** The gravities of a batch that has not been brewed can only be targets. */
function moveFiguresToRecipe(source: SourceBatch, { settings }: ImportContext): SourceBatch {
  const estimates = formatEstimates({ ...source, abv: source.abv || null }, settings);
  return {
    ...source,
    og: null,
    fg: null,
    abv: null,
    recipe: joinParts([source.recipe, estimates], '\n\n'),
  };
}

export function readBatchRow(
  row: TableRow,
  importKey: string,
  format: RowFormat,
  context: ImportContext,
): SourceBatch {
  const { columns, textColumns, units, isOwnExport } = format;
  const rejectedValues: RejectedValue[] = [];

  function readField<Value>(
    field: BatchField,
    parse: (cell: string) => FieldResult<Value | null>,
  ): Value | null {
    const cell = getValueCell(row, columns[field]);
    if (cell === '') return null;
    const result = parse(cell);
    if (result.isValid) return result.value;
    const isAmbiguous = field.endsWith('Date') && isPartialDate(cell);
    const label = field === 'abv' ? 'ABV' : BATCH_FIELD_LABELS[field];
    rejectedValues.push({ label, text: cell, reason: result.message, isAmbiguous });
    return null;
  }

  function readDate(field: BatchField): CalendarDate | null {
    return readField(field, (cell) => {
      const parsedDate = format.parseDate(cell);
      if (parsedDate) return acceptField(format.resolveDate(parsedDate));
      return rejectField(isPartialDate(cell) ? 'has no day' : 'isn’t a single date');
    });
  }

  const readText = (field: BatchField): string =>
    (isOwnExport ? getCell : getValueCell)(row, columns[field]);
  const name = getCell(row, columns.name);
  const recipeName = readText('recipeName');
  const brewDateCell = getValueCell(row, columns.brewDate);
  const sizeUnit =
    (columns.sizeUnit && parseVolumeUnit(getCell(row, columns.sizeUnit))) ?? units.size;
  const source = createSourceBatch({
    position: row.position,
    importKey,
    name: name || recipeName,
    style: isOwnExport ? readText('style') : normalizeStyleName(readText('style')),
    method: readField('method', (cell) =>
      toFieldResult(parseMethod(cell), 'isn’t extract, partial mash or all-grain'),
    ),
    status: readField('status', (cell) => toFieldResult(parseStatus(cell), 'isn’t a known status')),
    isBrewed: isPartialDate(brewDateCell)
      ? (/\d{4}/.exec(brewDateCell)?.[0] ?? '') < context.today.slice(0, 4)
      : format.parseDate(brewDateCell) !== null,
    brewDate: readDate('brewDate'),
    milestones: MILESTONE_FIELDS.flatMap(([field, kind]) => {
      const date = readDate(field);
      return date ? [{ kind, date }] : [];
    }),
    size: readField('batchSize', (cell) => parseSizeCell(cell, sizeUnit)),
    og: readField('og', (cell) => parseGravityCell(cell, units.og, 'og')),
    fg: readField('fg', (cell) => parseGravityCell(cell, units.fg, 'fg')),
    abv: readField('abv', parseAbvCell),
    abvManual: readField('abvManual', parsePercentCell),
    ibu: readField('ibu', parseIbuCell),
    colorSrm: readField('color', (cell) => parseColorCell(cell, units.color)),
    yeast: readText('yeast'),
    expectedAttenuation: readField('expectedAttenuation', parseAttenuationCell),
    rating: readField('rating', (cell) => parseRatingCell(cell, units.ratingScale)),
    tagNames: columns.tags ? splitTags(readText('tags')) : [],
    recipe: joinParts(
      [name && recipeName !== name && recipeName, readTextColumns(row, textColumns.recipe)],
      '\n',
    ),
    observations: readTextColumns(row, textColumns.observations),
    tastingText: readTextColumns(row, textColumns.tastingNotes),
    rejectedValues,
  });
  const hasTargets = !isOwnExport && resolveStatus(source, context.today) === 'planned';
  return hasTargets ? moveFiguresToRecipe(source, context) : source;
}
