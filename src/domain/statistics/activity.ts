import type { Batch } from '../batch';
import type { CalendarDate } from '../calendar-date';

export interface ActivityMonth {
  firstDate: CalendarDate;
  batches: Batch[];
}

export interface ActivityYear {
  year: number;
  /** January to December. */
  months: ActivityMonth[];
  batches: Batch[];
}

export interface Activity {
  /** Twelve months, ending with the current one. */
  recentMonths: ActivityMonth[];
  /** The years in which a batch was brewed, newest first. */
  years: ActivityYear[];
}

const MONTH_NUMBERS = ['01', '02', '03', '04', '05', '06', '07', '08', '09', '10', '11', '12'];

/** Ignores a batch whose `brewDate` is null or after `today`. */
export function buildActivity(batches: readonly Batch[], today: CalendarDate): Activity {
  const batchesByMonth = new Map<string, Batch[]>();
  for (const batch of batches) {
    if (batch.brewDate === null || batch.brewDate > today) continue;
    const monthKey = batch.brewDate.slice(0, 7);
    const monthBatches = batchesByMonth.get(monthKey);
    if (monthBatches) monthBatches.push(batch);
    else batchesByMonth.set(monthKey, [batch]);
  }

  const getMonths = (year: number): ActivityMonth[] =>
    MONTH_NUMBERS.map((monthNumber) => ({
      firstDate: `${year}-${monthNumber}-01`,
      batches: batchesByMonth.get(`${year}-${monthNumber}`) ?? [],
    }));

  const getYear = (date: string): number => Number(date.slice(0, 4));
  const recentMonths = [...getMonths(getYear(today) - 1), ...getMonths(getYear(today))]
    .filter(({ firstDate }) => firstDate <= today)
    .slice(-MONTH_NUMBERS.length);

  const years = [...new Set([...batchesByMonth.keys()].map(getYear))]
    .sort((first, second) => second - first)
    .map((year) => {
      const months = getMonths(year);
      return { year, months, batches: months.flatMap((month) => month.batches) };
    });

  return { recentMonths, years };
}
