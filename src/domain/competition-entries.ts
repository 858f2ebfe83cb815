import type { CompetitionEntry } from './batch';
import { findStyle } from './styles';
import { compareStrings } from './text';

export const MAX_SCORE = 50;

/** '16B Oatmeal Stout' for a built-in style. A custom style has no code and is returned as it is. */
export function formatStyleCategory(styleName: string): string {
  const style = findStyle(styleName);
  return style ? `${style.code} ${style.name}` : styleName;
}

/** Latest date first. */
export function sortCompetitionEntries(entries: readonly CompetitionEntry[]): CompetitionEntry[] {
  return [...entries].sort((first, second) => compareStrings(second.date, first.date));
}
