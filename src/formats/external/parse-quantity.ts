export interface Quantity {
  value: number;
  /** The text after the number in lower case, or '' when there is none. */
  unit: string;
}

/** A number, with optional groups of thousands and an exponent, then any unit. */
const QUANTITY_PATTERN =
  /^([-+]?(?:\d{1,3}(?:[ ,.]\d{3})+(?=[.,]\d)|\d{1,3}(?: \d{3})+|\d*))(?:[.,](\d*))?(e[-+]?\d+)? ?([^\d\n]*)$/i;
const NON_ASCII_PATTERN = /[^ -~]/;

/**
 * Parses '5.3%', '27.0 IBUs', '19,5 L' or '1.07193e+00'. A single '.' or ',' is the decimal mark,
 * as it is in the batch form. Returns null unless `text` is one number with an optional unit.
 */
export function parseQuantity(text: string): Quantity | null {
  const normalizedText = NON_ASCII_PATTERN.test(text)
    ? text.replace('º', '°').normalize('NFKC').replace('−', '-')
    : text;
  const match = QUANTITY_PATTERN.exec(normalizedText);
  if (!match) return null;
  const [, integerPart = '', fraction = '', exponent = '', unit = ''] = match;
  const value = Number(`${integerPart.replace(/[ ,.]/g, '')}.${fraction}${exponent}`);
  return Number.isFinite(value) ? { value, unit: unit.trim().toLowerCase() } : null;
}
