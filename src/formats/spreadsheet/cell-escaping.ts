/**
 * Matches text that a spreadsheet program would evaluate. Leading apostrophes match too, so that
 * adding one on export and removing one on import restores any text.
 */
export const FORMULA_PATTERN = /^'*(?:\s*[=+\-@＝＋－＠]|[\t\r])/;

const TAG_PATTERN = / *"((?:[^"]|"")*)"|[^,;\n]+/g;

/** Removes the apostrophe that keeps `cell` from being evaluated as a formula. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** Joins tags into one cell, quoting those that contain a separator. */
export function joinTags(tagNames: readonly string[]): string {
  return tagNames
    .map((name) => (/[,;"\n]/.test(name) ? `"${name.replaceAll('"', '""')}"` : name))
    .join(', ');
}

export function splitTags(cell: string): string[] {
  return [...cell.matchAll(TAG_PATTERN)]
    .map(([text, quotedText]) => (quotedText?.replaceAll('""', '"') ?? text).trim())
    .filter(Boolean);
}
