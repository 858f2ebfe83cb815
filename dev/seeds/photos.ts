import type { Batch, CompetitionEntry } from '@/domain/batch';
import { addCalendarDays, type CalendarDate } from '@/domain/calendar-date';
import { MAX_PHOTOS_PER_BATCH } from '@/domain/limits';
import { getPhotoFileNames } from '@/domain/photo-files';

import { addDrawnPhotos } from '../seeding/drawn-photos';
import { createSampleBatch, type SampleBatch } from '../seeding/sample-batch';
import type { Seed } from '../seeding/seed';

const GOLDEN_ALE: SampleBatch = {
  id: 'harbour-gold',
  name: 'Harbour Gold',
  style: 'British Golden Ale',
  method: 'allgrain',
  ageDays: 96,
  og: 1.05,
  fg: 1.012,
  ibu: 28,
  colorSrm: 5,
  yeast: 'S-04',
  recipe: '3.8 kg pale malt\n400 g wheat malt\n45 g First Gold, 60 min',
  milestones: [{ kind: 'bottle', day: 16 }],
  tastingNotes: [
    { day: 70, rating: 4.5, aroma: 'Orange peel and biscuit.', overall: 'Brew it again.' },
  ],
};

function createEntries(today: CalendarDate): CompetitionEntry[] {
  const defaults = {
    category: '12A British Golden Ale',
    specialIngredients: '',
    score: null,
    award: '',
    feedback: '',
  };
  return [
    {
      ...defaults,
      id: 'judged',
      competition: 'Coastal Homebrew Cup',
      date: addCalendarDays(today, -30),
      score: 38.5,
      award: 'Silver',
      feedback: 'Bright citrus and a clean finish. A little more body would lift it.',
    },
    { ...defaults, id: 'past', competition: 'Club night', date: addCalendarDays(today, -3) },
    {
      ...defaults,
      id: 'upcoming',
      competition: 'County Show',
      date: addCalendarDays(today, 26),
      specialIngredients: 'Elderflower',
    },
  ];
}

/** Batches with four photos and three competition entries, with 20 photos, and with a missing file. */
export const seed: Seed = async (context) => {
  const createBatch = (fields: Partial<SampleBatch>, photoCount: number): Promise<Batch> =>
    addDrawnPhotos(
      context,
      createSampleBatch({ ...GOLDEN_ALE, ...fields }, context.today),
      photoCount,
    );

  const [entered, full, damaged] = await Promise.all([
    createBatch({ competitionEntries: createEntries(context.today) }, 4),
    createBatch({ id: 'full', name: 'Photogenic Gold' }, MAX_PHOTOS_PER_BATCH),
    createBatch({ id: 'missing-file', name: 'Cellar Gold' }, 2),
  ]);
  for (const name of getPhotoFileNames({ photos: damaged.photos.slice(0, 1) })) {
    await context.services.fileStorage.deleteFile({ directory: 'photos', name });
  }
  return { batches: [entered, full, damaged] };
};
