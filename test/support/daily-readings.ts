import type { Reading } from '@/domain/batch';

import { buildReading } from './builders';

/** Maps each day of January 2027 to its gravity, or to several taken an hour apart from 10:00. */
export function buildDailyReadings(gravitiesByDay: Record<number, number | number[]>): Reading[] {
  return Object.entries(gravitiesByDay).flatMap(([day, gravities]) =>
    [gravities]
      .flat()
      .map((gravity, index) =>
        buildReading({ takenAt: `2027-01-${day.padStart(2, '0')}T${10 + index}:00:00`, gravity }),
      ),
  );
}
