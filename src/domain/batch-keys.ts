import type { Batch } from './batch';
import { TASTING_ASPECTS } from './labels';
import { memoizeByIdentity } from './memoize';
import { foldText } from './text';

const NUMBER_KEY_WIDTH = 12;

/** The brew date as the number YYYYMMDD. */
export const getDateSortKey = memoizeByIdentity(({ brewDate }: Batch): number | null =>
  brewDate === null ? null : Number(brewDate.replaceAll('-', '')),
);

/** Folded text with zero-padded numbers, so that 'Batch 2' sorts before 'Batch 10'. */
export const getNameSortKey = memoizeByIdentity((batch: Batch): string =>
  foldText(batch.name).replace(/\d+/g, (digits) => digits.padStart(NUMBER_KEY_WIDTH, '0')),
);

/** Every searchable field of the batch, folded. */
export const getSearchText = memoizeByIdentity((batch: Batch): string => {
  const parts = [
    batch.name,
    batch.style,
    batch.yeast,
    batch.recipe,
    batch.observations,
    ...batch.tagNames,
  ];
  for (const note of batch.tastingNotes) {
    for (const aspect of TASTING_ASPECTS) parts.push(note[aspect]);
  }
  for (const entry of batch.competitionEntries) {
    const { competition, category, specialIngredients, award, feedback } = entry;
    parts.push(competition, category, specialIngredients, award, feedback);
  }
  return foldText(parts.join('\n'));
});

/** Fills the caches above, so that the first search or sort does not have to. */
export function precomputeKeys(batch: Batch): void {
  getDateSortKey(batch);
  getNameSortKey(batch);
  getSearchText(batch);
}
