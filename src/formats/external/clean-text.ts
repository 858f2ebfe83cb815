const CONTROL_CHARACTERS_PATTERN = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f]/g;
/** Combining accents, Hangul jamo and kana voicing marks: the output of NFD. */
const DECOMPOSED_PATTERN = /[\u0300-\u036f\u1100-\u11ff\u3099\u309a]/;

/** Normalizes line breaks and decomposed letters, and removes control characters. */
export function cleanText(text: string): string {
  const cleanedText = text.replace(/\r\n?/g, '\n').replace(CONTROL_CHARACTERS_PATTERN, '');
  return DECOMPOSED_PATTERN.test(cleanedText) ? cleanedText.normalize('NFC') : cleanedText;
}

/** Replaces line breaks, tabs and no-break spaces with a space. */
export function toSingleLine(text: string): string {
  return text.replace(/[\n\t\u00a0]+/g, ' ').trim();
}

/** Shortens `text` to `maxLength` UTF-16 code units, ellipsis included. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** Quotes a value from the file for display in a notice. */
export function quoteValue(text: string): string {
  return `“${truncateText(toSingleLine(text), 40)}”`;
}

/** Joins the non-empty parts. */
export function joinParts(parts: readonly (string | null | false)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}
