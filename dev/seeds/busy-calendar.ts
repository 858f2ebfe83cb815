import { createSampleBatch, type SampleBatch } from '../seeding/sample-batch';
import type { Seed } from '../seeding/seed';

const NAMES = [
  'Harvest Moon Imperial Oatmeal Stout with Vanilla, Cacao Nibs and Too Much Rye',
  'Garden Bitter',
  'Kölsch',
  'Dark Mild',
  'Rye Pale',
  'Table Saison',
  'Smoked Porter',
  'Helles',
];

/** Eight batches with a milestone today, and one overdue milestone each. */
function createBusySample(name: string, index: number): SampleBatch {
  const ageDays = 3 + index * index * 9;
  return {
    id: `busy-${index}`,
    name,
    status: 'fermenting',
    ageDays,
    milestones: [
      { kind: 'transfer', day: 2, isOverdue: true },
      { kind: index % 2 === 0 ? 'dryhop' : 'keg', day: ageDays },
      { kind: 'custom', label: 'Check gravity', day: ageDays + 1 + index * 3 },
    ],
  };
}

export const seed: Seed = ({ today }) => {
  const samples: SampleBatch[] = [
    ...NAMES.map(createBusySample),
    { id: 'brewed-today', name: 'Amber Ale', status: 'brewing', ageDays: 0 },
    { id: 'planned', name: 'Maibock', status: 'planned', ageDays: -4 },
  ];
  return { batches: samples.map((sample) => createSampleBatch(sample, today)) };
};
