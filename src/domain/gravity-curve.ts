import type { Batch, Reading } from './batch';
import {
  type CalendarDate,
  countDaysBetween,
  getCalendarDateOf,
  type LocalDateTime,
} from './calendar-date';
import { memoizeByIdentity } from './memoize';
import { getReadingGravity } from './reading-gravity';
import { compareStrings } from './text';

export interface GravityPoint {
  day: number;
  gravity: number;
}

export interface TemperaturePoint {
  day: number;
  temperatureCelsius: number;
}

export interface CorrectedReading {
  reading: Reading;
  date: CalendarDate;
  /** Fractional days since the start of day 0. */
  day: number;
  /** Null for a refractometer reading of a batch without an OG. */
  gravity: number | null;
}

const MINUTES_PER_DAY = 1440;

function getDayFraction(dateTime: LocalDateTime): number {
  return (Number(dateTime.slice(11, 13)) * 60 + Number(dateTime.slice(14, 16))) / MINUTES_PER_DAY;
}

/**
 * The batch's readings, oldest first. Day 0 is `brewDate`, or the day of the first reading when
 * `brewDate` is null or later.
 */
export const getCorrectedReadings = memoizeByIdentity((batch: Batch): CorrectedReading[] => {
  const readings = [...batch.readings].sort((first, second) =>
    compareStrings(first.takenAt, second.takenAt),
  );
  if (!readings[0]) return [];
  const firstDate = getCalendarDateOf(readings[0].takenAt);
  const startDate =
    batch.brewDate !== null && batch.brewDate < firstDate ? batch.brewDate : firstDate;

  // A logging hydrometer takes many readings a day, so each date is counted only once.
  let date = startDate;
  let dayNumber = 0;
  return readings.map((reading) => {
    if (!reading.takenAt.startsWith(date)) {
      date = getCalendarDateOf(reading.takenAt);
      dayNumber = countDaysBetween(startDate, date);
    }
    const day = dayNumber + getDayFraction(reading.takenAt);
    return { reading, date, day, gravity: getReadingGravity(reading, batch.og) };
  });
});

/** OG at day 0, then every reading that has a gravity, in order. */
export const getGravityCurve = memoizeByIdentity((batch: Batch): GravityPoint[] => {
  const points = batch.og === null ? [] : [{ day: 0, gravity: batch.og }];
  for (const { day, gravity } of getCorrectedReadings(batch)) {
    if (gravity !== null) points.push({ day, gravity });
  }
  return points;
});

export const getTemperatureCurve = memoizeByIdentity((batch: Batch): TemperaturePoint[] => {
  const points: TemperaturePoint[] = [];
  for (const { day, reading } of getCorrectedReadings(batch)) {
    const { temperatureCelsius } = reading;
    if (temperatureCelsius !== null) points.push({ day, temperatureCelsius });
  }
  return points;
});
