import { gravitySchema, textSchema } from './batch';
import { parseDecimal } from './decimal';
import { formatCount, formatGravity } from './format-figures';
import { convertPlatoToGravity, normalizeGravity, roundGravity } from './gravity';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from './limits';
import type { GravityUnit } from './settings';

/** The parsed value of one form field, or the message to display beside it. */
export type FieldResult<Value> =
  { isValid: true; value: Value } | { isValid: false; message: string };

/** The parsed value of a form, or messages keyed by field name. */
export type FormResult<Value> =
  { isValid: true; value: Value } | { isValid: false; messages: Record<string, string> };

export function acceptField<Value>(value: Value): FieldResult<Value> {
  return { isValid: true, value };
}

export function rejectField(message: string): FieldResult<never> {
  return { isValid: false, message };
}

/** Combines results keyed by field name, reporting every invalid field. */
export function combineFields<Value extends object>(results: {
  [Name in keyof Value]: FieldResult<Value[Name]>;
}): FormResult<Value> {
  const value: Record<string, unknown> = {};
  const messages: Record<string, string> = {};
  for (const [name, result] of Object.entries<FieldResult<unknown>>(results)) {
    if (result.isValid) value[name] = result.value;
    else messages[name] = result.message;
  }
  return Object.keys(messages).length === 0
    ? { isValid: true, value: value as Value }
    : { isValid: false, messages };
}

/** Rejects the null that an optional parser returns for blank text. */
export function requireField<Value>(
  result: FieldResult<Value | null>,
  message: string,
): FieldResult<Value> {
  if (!result.isValid) return result;
  return result.value === null ? rejectField(message) : acceptField(result.value);
}

export function getValueOrNull<Value>(result: FieldResult<Value>): Value | null {
  return result.isValid ? result.value : null;
}

export function parseTextField(text: string): FieldResult<string> {
  return textSchema.allows(text)
    ? acceptField(text.trim())
    : rejectField(`Use at most ${formatCount(MAX_TEXT_LENGTH, 'character')}`);
}

export function parseNameField(text: string, blankMessage: string): FieldResult<string> {
  const name = text.trim();
  if (name === '') return rejectField(blankMessage);
  return name.length <= MAX_NAME_LENGTH
    ? acceptField(name)
    : rejectField(`Use at most ${MAX_NAME_LENGTH} characters`);
}

interface NumberRule {
  schema: { allows(value: unknown): boolean };
  rangeMessage: string;
  /** Converts from the typed unit to the stored unit before `schema` is checked. */
  convert?: (typedValue: number) => number;
}

/** Blank text is null. A trailing percent sign is ignored. */
export function parseNumberField(text: string, rule: NumberRule): FieldResult<number | null> {
  if (text.trim() === '') return acceptField(null);
  const typedValue = parseDecimal(text.replace(/%\s*$/, ''));
  if (typedValue === null) return rejectField('Enter a number');
  const value = rule.convert ? rule.convert(typedValue) : typedValue;
  return rule.schema.allows(value) ? acceptField(value) : rejectField(rule.rangeMessage);
}

const MAX_PLAUSIBLE_PLATO = 45;
const THREE_DECIMALS_PATTERN = /[.,]\d{3}/;

/** Parses text typed in `unit` and returns SG. Blank text is null. */
export function parseGravityField(text: string, unit: GravityUnit): FieldResult<number | null> {
  if (text.trim() === '') return acceptField(null);
  const value = parseDecimal(text);
  if (value === null) return rejectField(`Enter a number like ${formatGravity(1.048, unit)}`);

  const specificGravity = normalizeGravity(value);
  if (unit === 'sg') {
    if (specificGravity !== null) return acceptField(specificGravity);
    return value >= 2 && value <= MAX_PLAUSIBLE_PLATO
      ? rejectField('That looks like Plato or Brix. Enter a gravity like 1.048')
      : rejectField('Enter 0.990 to 1.200');
  }

  // 1.1 is both a valid SG and a valid FG in Plato; only SG is typed with three decimals.
  if (specificGravity !== null && (value > 100 || THREE_DECIMALS_PATTERN.test(text))) {
    return rejectField('That looks like specific gravity. Enter Plato, like 12.0');
  }
  const gravity = roundGravity(convertPlatoToGravity(value));
  return gravitySchema.allows(gravity)
    ? acceptField(gravity)
    : rejectField('Enter −2.6 to 43.9 °P');
}

/**
 * Returns `storedValue` while its text is unedited. A field displays a rounded or converted value,
 * and parsing that text again would change the record.
 */
export function keepUnedited<Value>(
  text: string,
  initialText: string,
  storedValue: Value,
  parse: (text: string) => FieldResult<Value>,
): FieldResult<Value> {
  return text === initialText ? acceptField(storedValue) : parse(text);
}
