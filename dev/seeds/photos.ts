import type { CompetitionEntry } from '@/domain/batch';
import { addCalendarDays, type CalendarDate } from '@/domain/calendar-date';
import { MAX_PHOTOS_PER_BATCH } from '@/domain/limits';
import { getPhotoFileNames } from '@/domain/photo-files';

import { addDrawnPhotos } from '../seeding/drawn-photos';
import { createSampleBatch, type SampleBatch } from '../seeding/sample-batch';
import type { Seed } from '../seeding/seed';

const PORTER: SampleBatch = {
  id: 'harbour-porter',
  name: 'Harbour Porter',
  style: 'English Porter',
  method: 'allgrain',
  ageDays: 96,
  og: 1.05,
  fg: 1.012,
  ibu: 28,
  colorSrm: 26,
  yeast: 'S-04',
  recipe: '3.8 kg pale malt\n400 g brown malt\n250 g chocolate malt\n45 g Fuggles, 60 min',
  milestones: [{ kind: 'bottle', day: 16 }],
  tastingNotes: [{ day: 70, rating: 4.5, aroma: 'Cocoa and toast.', overall: 'Brew it again.' }],
};

function createEntries(today: CalendarDate): CompetitionEntry[] {
  const defaults = {
    category: '13C English Porter',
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
      feedback: 'Soft chocolate and a clean finish. A little more body would lift it.',
    },
    { ...defaults, id: 'past', competition: 'Club night', date: addCalendarDays(today, -3) },
    {
      ...defaults,
      id: 'upcoming',
      competition: 'County Show',
      date: addCalendarDays(today, 26),
      specialIngredients: 'Cacao nibs',
    },
  ];
}

/** Batches with four photos and three competition entries, with 20 photos, and with a lost file. */
export const seed: Seed = async (context) => {
  const createBatch = (fields: Partial<SampleBatch>, photoCount: number) =>
    addDrawnPhotos(context, createSampleBatch({ ...PORTER, ...fields }, context.today), photoCount);

  const [entered, full, damaged] = await Promise.all([
    createBatch({ competitionEntries: createEntries(context.today) }, 4),
    createBatch({ id: 'full', name: 'Photogenic Porter' }, MAX_PHOTOS_PER_BATCH),
    createBatch({ id: 'missing-file', name: 'Cellar Porter' }, 2),
  ]);
  for (const name of getPhotoFileNames({ photos: damaged.photos.slice(0, 1) })) {
    await context.services.fileStorage.deleteFile({ directory: 'photos', name });
  }
  return { batches: [entered, full, damaged] };
};
