/** Skips the Latin-1 symbols, such as the ° in most recipes, which have nothing to fold. */
const NON_ASCII_LETTERS_PATTERN = /[\u00c0-\uffff]+/g;
const COMBINING_MARKS_PATTERN = /[\u0300-\u036f]/g;
/** Characters that Unicode normalization does not reduce to ASCII. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '’': "'",
  '‘': "'",
};
const ASCII_EQUIVALENTS_PATTERN = new RegExp(`[${Object.keys(ASCII_EQUIVALENTS).join('')}]`, 'g');

function removeAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS_PATTERN, '')
    .replace(ASCII_EQUIVALENTS_PATTERN, (character) => ASCII_EQUIVALENTS[character] ?? character);
}

/** Removes case and accents, for search and sorting. */
export function foldText(text: string): string {
  return text.toLowerCase().replace(NON_ASCII_LETTERS_PATTERN, removeAccents);
}

/** Returns a predicate that tests whether folded text contains every word of `query`. */
export function createQueryMatcher(query: string): (foldedText: string) => boolean {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return (foldedText) => words.every((word) => foldedText.includes(word));
}

/** Styles, tags and yeasts with equal keys are the same. */
export function getNameKey(name: string): string {
  return name.trim().toLowerCase();
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Orders by UTF-16 code unit; use it for dates, timestamps and precomputed sort keys. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
