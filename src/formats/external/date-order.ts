import type { CalendarDate } from '@/domain/calendar-date';
import { createDateFormatter } from '@/domain/format-dates';

import { quoteValue } from './clean-text';
import type { ImportReport } from './import-report';
import type { DateOrder, ParsedDate } from './parse-date';

/** Returns null for an ambiguous date while the order is unknown. */
export type DateResolver = (parsedDate: ParsedDate) => CalendarDate | null;

const DATE_ORDERS: readonly DateOrder[] = ['dayFirst', 'monthFirst', 'yearFirst'];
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

/** Returns the orders that fit every date, or all of them when the dates contradict each other. */
function findPossibleOrders(parsedDates: readonly ParsedDate[]): readonly DateOrder[] {
  const possibleOrders = DATE_ORDERS.filter((order) =>
    parsedDates.every(({ candidates }) =>
      candidates.some((candidate) => candidate.order === null || candidate.order === order),
    ),
  );
  return possibleOrders.length > 0 ? possibleOrders : DATE_ORDERS;
}

/** Returns the date that `orders` read in the most different ways, or null when they all agree. */
function findAmbiguousDate(
  parsedDates: readonly ParsedDate[],
  orders: readonly DateOrder[],
): ParsedDate | null {
  let ambiguousDate: ParsedDate | null = null;
  let maxDateCount = 1;
  for (const parsedDate of parsedDates) {
    if (maxDateCount === orders.length) break;
    const candidates = parsedDate.candidates.filter(({ order }) => order && orders.includes(order));
    const dateCount = new Set(candidates.map(({ date }) => date)).size;
    if (dateCount <= maxDateCount) continue;
    ambiguousDate = { ...parsedDate, candidates };
    maxDateCount = dateCount;
  }
  return ambiguousDate;
}

/**
 * Decides the order from all the dates of a file: a date such as 21/05/2020 settles it. Asks when
 * no date does, or when dates contradict each other.
 */
export function createDateResolver(
  optionalDates: readonly (ParsedDate | null)[],
  report: ImportReport,
): DateResolver {
  const parsedDates = optionalDates.filter((parsedDate) => parsedDate !== null);
  const orders = findPossibleOrders(parsedDates);
  const ambiguousDate = findAmbiguousDate(parsedDates, orders);
  const fileOrder = ambiguousDate ? askDateOrder(ambiguousDate, report) : orders[0];

  return ({ candidates }) => {
    if (fileOrder === null && candidates.length > 1) return null;
    return (candidates.find(({ order }) => order === fileOrder) ?? candidates[0])?.date ?? null;
  };
}
