const DECIMAL_PATTERN = /^[-+]?(?:\d+\.?\d*|\.\d+)$/;

/**
 * Parses a plain decimal number. Both '.' and ',' are decimal marks, because a phone's keypad may
 * offer only one of them; neither groups thousands. Returns null for any other text.
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  // The offset keeps an exact decimal half, such as 1.0485, from rounding down in binary.
  return Math.round(value * scale + 1e-7) / scale;
}

/** Rounds half up and prints exactly `decimalCount` decimals, with a typographic minus sign. */
export function formatDecimal(value: number, decimalCount: number): string {
  return roundToDecimals(value, decimalCount).toFixed(decimalCount).replace('-', '−');
}

/** Returns null for an empty list. */
export function calculateMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : values.reduce((sum, value) => sum + value) / values.length;
}

/** Returns null for an empty list. */
export function calculateMedian(values: readonly number[]): number | null {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return calculateMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}
