import { buildBatch, buildTastingNote } from '@test/support/builders';

import { getLatestTastingNote } from './tasting-notes';

test('getLatestTastingNote goes by date, not by position', () => {
  const tastingNotes = ['2026-12-01', '2026-06-01'].map((date) => buildTastingNote({ date }));
  expect(getLatestTastingNote(buildBatch({ tastingNotes }))).toBe(tastingNotes[0]);
});
