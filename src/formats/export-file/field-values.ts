import { type } from 'arktype';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { timestampSchema } from '@/domain/batch';

import { InvalidBackupError } from './errors';

export type Fields = Record<string, unknown>;

const MAX_CAUSE_LENGTH = 200;
const DATE_WITH_TIME_PATTERN = /^\d{4}-\d\d-\d\dT/;

export function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Converts any ISO 8601 time to the stored form. Other values are left for a schema to reject. */
export function normalizeTimestamp(value: unknown): unknown {
  if (typeof value !== 'string' || timestampSchema.allows(value)) return value;
  const instant = parseISO(value as string);
  return isValid(instant) ? instant.toISOString() : value;
}

/** Removes a time of day, without converting the day to another time zone. */
export function normalizeDate(value: unknown): unknown {
  return typeof value === 'string' && DATE_WITH_TIME_PATTERN.test(value)
    ? value.slice(0, 10)
    : value;
}

/** Returns the output of a schema call, or throws its first error, prefixed with `subject`. */
export function unwrapResult<Value>(result: Value | type.errors, subject: string): Value {
  if (!(result instanceof type.errors)) return result;
  const cause = result.summary.split('\n').slice(0, 1).join('').slice(0, MAX_CAUSE_LENGTH);
  throw new InvalidBackupError(`${subject}: ${cause}.`);
}
