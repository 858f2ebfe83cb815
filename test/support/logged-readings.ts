import type { Reading } from '@/domain/batch';
import { type CalendarDate, toLocalDateTime, toLocalInstant } from '@/domain/calendar-date';
import { roundToDecimals } from '@/domain/decimal';
import { roundGravity } from '@/domain/gravity';

const INTERVAL_MS = 15 * 60_000;
const READINGS_PER_DAY = 96;

/** A logging hydrometer's readings, 15 minutes apart: a noisy decline from 1.052 to 1.011. */
export function generateLoggedReadings(brewDate: CalendarDate, readingCount: number): Reading[] {
  const startMs = toLocalInstant(brewDate, 12).getTime();
  return Array.from({ length: readingCount }, (_, index) => {
    const day = index / READINGS_PER_DAY;
    const noise = 0.0003 * Math.sin(index * 1.7);
    return {
      id: `logged-reading-${index}`,
      takenAt: toLocalDateTime(new Date(startMs + index * INTERVAL_MS)),
      instrument: 'hydrometer',
      gravity: roundGravity(1.011 + 0.041 * Math.exp(-((day / 3.5) ** 2)) + noise),
      calibrationCelsius: null,
      temperatureCelsius: roundToDecimals(
        18.5 + 2 * Math.exp(-(((day - 3) / 2) ** 2)) + 0.2 * Math.sin(day * 2 * Math.PI),
        1,
      ),
      note: '',
    };
  });
}
