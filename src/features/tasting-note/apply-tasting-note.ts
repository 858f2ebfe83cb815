import type { Batch, TastingNote } from '@/domain/batch';
import { upsertRecord } from '@/domain/records';

/** Adds or replaces `note`. A new note completes a "Ready to drink" milestone due by its date. */
export function applyTastingNote(batch: Batch, note: TastingNote): Batch {
  const tastingNotes = upsertRecord(batch.tastingNotes, note);
  const isNewNote = tastingNotes.length > batch.tastingNotes.length;
  if (!isNewNote) return { ...batch, tastingNotes };
  const milestones = batch.milestones.map((milestone) =>
    milestone.kind === 'ready' && !milestone.done && milestone.dueDate <= note.date
      ? { ...milestone, done: true, doneDate: milestone.dueDate }
      : milestone,
  );
  return { ...batch, tastingNotes, milestones };
}
