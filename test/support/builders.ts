import type { Batch, CompetitionEntry, Milestone, Reading, TastingNote } from '@/domain/batch';
import { createBatchDraft } from '@/domain/batch-draft';
import { createMilestone } from '@/domain/milestones';

let nextIdNumber = 1;
const createId = (prefix: string): string => `${prefix}-${nextIdNumber++}`;

/** A fermenting batch brewed on 2027-01-02, nine days before the fake clock. */
export function buildBatch(fields: Partial<Batch> = {}): Batch {
  return {
    ...createBatchDraft({ name: 'Test Pale', status: 'fermenting', brewDate: '2027-01-02' }),
    id: createId('batch'),
    createdAt: '2027-01-02T12:00:00.000Z',
    updatedAt: '2027-01-02T12:00:00.000Z',
    ...fields,
  };
}

export function buildMilestone(fields: Partial<Milestone> = {}): Milestone {
  return {
    ...createMilestone(createId('milestone'), fields.kind ?? 'bottle', '2027-01-16'),
    ...fields,
  };
}

export function buildTastingNote(fields: Partial<TastingNote> = {}): TastingNote {
  return {
    id: createId('note'),
    date: '2027-01-10',
    rating: 4,
    appearance: '',
    aroma: '',
    flavour: '',
    mouthfeel: '',
    overall: '',
    ...fields,
  };
}

type HydrometerReading = Extract<Reading, { instrument: 'hydrometer' }>;

export function buildReading(fields: Partial<HydrometerReading> = {}): HydrometerReading {
  return {
    id: createId('reading'),
    takenAt: '2027-01-10T12:00:00',
    instrument: 'hydrometer',
    gravity: 1.012,
    calibrationCelsius: null,
    temperatureCelsius: null,
    note: '',
    ...fields,
  };
}

export function buildCompetitionEntry(fields: Partial<CompetitionEntry> = {}): CompetitionEntry {
  return {
    id: createId('entry'),
    competition: 'County Show',
    date: '2027-01-23',
    category: '',
    specialIngredients: '',
    score: null,
    award: '',
    feedback: '',
    ...fields,
  };
}
