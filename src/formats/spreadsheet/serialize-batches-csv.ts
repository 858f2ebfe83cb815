import Papa from 'papaparse';

import type { Batch } from '@/domain/batch';
import type { CalendarDate } from '@/domain/calendar-date';
import type { Settings } from '@/domain/settings';

import { FORMULA_PATTERN } from './cell-escaping';
import { EXPORT_COLUMNS } from './export-columns';

/** Returns one row per batch. The text starts with a BOM, which Excel needs to read UTF-8. */
export function serializeBatchesCsv(
  batches: readonly Batch[],
  settings: Settings,
  today: CalendarDate,
): string {
  const columns = EXPORT_COLUMNS.filter((column) => column.isIncluded?.(settings) ?? true);
  const rows = [
    columns.map(({ header }) => header),
    ...batches.map((batch) => columns.map((column) => column.getValue(batch, today))),
  ];
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
