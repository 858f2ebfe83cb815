import type { CalendarDate } from '@/domain/calendar-date';
import { createDateFormatter } from '@/domain/format-dates';

import { quoteValue } from './clean-text';
import type { ImportReport } from './import-report';
import type { DateOrder, ParsedDate } from './parse-date';

/** Returns null for an ambiguous date while the order is unknown. */
export type DateResolver = (parsedDate: ParsedDate) => CalendarDate | null;

const ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

function askDateOrder({ text, candidates }: ParsedDate, report: ImportReport): DateOrder | null {
  const options = candidates.flatMap(({ date, order }) => {
    const dateLabel = createDateFormatter('en-GB', date).formatDate(date, 'shortWithYear');
    return order ? [{ value: order, label: `${ORDER_LABELS[order]}: ${dateLabel}` }] : [];
  });
  return report.askQuestion(
    {
      id: 'dateOrder',
      prompt: `Which date is ${quoteValue(text)}?`,
      detail: 'The file doesn’t say. Your answer applies to every date like it.',
      options,
    },
    null,
  );
}

/**
 * Decides the order from all the dates of a file: a date such as 21/05/2020 settles it. Asks when
 * no date does, or when dates contradict each other.
 */
export function createDateResolver(
  parsedDates: readonly (ParsedDate | null)[],
  report: ImportReport,
): DateResolver {
  const provenOrders = new Set<DateOrder>();
  let ambiguousDate: ParsedDate | undefined;
  for (const parsedDate of parsedDates) {
    const [candidate, otherCandidate] = parsedDate?.candidates ?? [];
    if (parsedDate && otherCandidate) ambiguousDate ??= parsedDate;
    else if (candidate?.order) provenOrders.add(candidate.order);
  }

  let fileOrder: DateOrder | null | undefined;
  if (provenOrders.size === 1) [fileOrder] = provenOrders;
  else if (ambiguousDate) fileOrder = askDateOrder(ambiguousDate, report);

  return ({ candidates }) =>
    candidates.find(({ order }) => candidates.length === 1 || order === fileOrder)?.date ?? null;
}
