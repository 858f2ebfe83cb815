import type { Batch, BatchDraft, MilestoneKind, Reading, TastingNote } from '@/domain/batch';
import { createBatchDraft } from '@/domain/batch-draft';
import { addCalendarDays, type CalendarDate } from '@/domain/calendar-date';
import { createMilestone } from '@/domain/milestones';

/** A batch whose dates are relative. Each `day` is counted from the brew day. */
export interface SampleBatch extends Partial<
  Omit<BatchDraft, 'milestones' | 'readings' | 'tastingNotes'>
> {
  id: string;
  name: string;
  /** Negative for a planned batch. */
  ageDays: number;
  /** A milestone before today is done unless `isOverdue` is true. */
  milestones?: { kind: MilestoneKind; day: number; label?: string; isOverdue?: boolean }[];
  readings?: [day: number, gravity: number, temperatureCelsius: number][];
  tastingNotes?: (Partial<TastingNote> & { day: number; rating: number })[];
}

const EMPTY_NOTE_TEXT = { appearance: '', aroma: '', flavour: '', mouthfeel: '', overall: '' };

/** The status defaults to 'complete'. Child ids are `ID-milestone-0`, `ID-reading-0`, `ID-note-0`. */
export function createSampleBatch(sample: SampleBatch, today: CalendarDate): Batch {
  const { id, ageDays, milestones = [], readings = [], tastingNotes = [], ...fields } = sample;
  const getDate = (day: number): CalendarDate => addCalendarDays(today, day - ageDays);
  const timestamp = `${getDate(Math.min(0, ageDays - 1))}T12:00:00.000Z`;

  return {
    ...createBatchDraft({ status: 'complete', brewDate: getDate(0), ...fields }),
    id,
    createdAt: timestamp,
    updatedAt: timestamp,
    milestones: milestones.map(({ kind, day, label, isOverdue }, index) => {
      const milestone = createMilestone(`${id}-milestone-${index}`, kind, getDate(day), label);
      const isDone = day < ageDays && !isOverdue;
      return isDone ? { ...milestone, done: true, doneDate: milestone.dueDate } : milestone;
    }),
    readings: readings.map(([day, gravity, temperatureCelsius], index): Reading => ({
      id: `${id}-reading-${index}`,
      takenAt: `${getDate(day)}T08:30:00`,
      instrument: 'hydrometer',
      gravity,
      calibrationCelsius: null,
      temperatureCelsius,
      note: '',
    })),
    tastingNotes: tastingNotes.map(({ day, ...note }, index) => ({
      ...EMPTY_NOTE_TEXT,
      id: `${id}-note-${index}`,
      date: getDate(day),
      ...note,
    })),
  };
}
