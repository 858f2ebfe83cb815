import type { Batch, TastingNote } from './batch';
import { compareStrings } from './text';

/** Latest first. Of several notes on one date, the last one added is first. */
export function sortTastingNotes({ tastingNotes }: Batch): TastingNote[] {
  return [...tastingNotes]
    .sort((first, second) => compareStrings(first.date, second.date))
    .reverse();
}

export function getLatestTastingNote(batch: Batch): TastingNote | undefined {
  return sortTastingNotes(batch)[0];
}
