import { diffArrays } from 'diff/lib/diff/array.js';

/** Bounds both the diff's running time and the number of lines to render. */
const MAX_CHANGED_LINE_COUNT = 200;

export interface ChangedLine {
  kind: 'added' | 'removed';
  text: string;
}

export type RecipeDiff =
  { kind: 'changed'; lines: ChangedLine[] } | { kind: 'same' | 'tooDifferent' };

function splitLines(recipe: string): string[] {
  return recipe
    .split(/[\r\n]+/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** Ignores blank lines and spacing. */
export function diffRecipes(oldRecipe: string, newRecipe: string): RecipeDiff {
  const changes = diffArrays(splitLines(oldRecipe), splitLines(newRecipe), {
    maxEditLength: MAX_CHANGED_LINE_COUNT,
  });
  if (!changes) return { kind: 'tooDifferent' };

  const lines = changes
    .filter(({ added, removed }) => added || removed)
    .flatMap(({ added, value }) =>
      value.map((text): ChangedLine => ({ kind: added ? 'added' : 'removed', text })),
    );
  return lines.length === 0 ? { kind: 'same' } : { kind: 'changed', lines };
}
