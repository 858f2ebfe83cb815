import type { Batch, Milestone, MilestoneKind, Reading, Status, TastingNote } from '@/domain/batch';
import { createBatchDraft } from '@/domain/batch-draft';
import { addCalendarDays, type CalendarDate } from '@/domain/calendar-date';
import { createMilestone } from '@/domain/milestones';
import { STYLES } from '@/domain/styles';

import * as vocabulary from './log-vocabulary';
import { createRandom, type Random } from './random';

// The dev entry runs this module in a browser, so it must not import from Node.

export interface LogOptions {
  batchCount: number;
  seed: number;
  today: CalendarDate;
}

/** What the parts of one batch share. */
interface Brew {
  random: Random;
  brewDate: CalendarDate;
  ageDays: number;
  og: number;
  fg: number;
}

const MAX_HISTORY_DAYS = 3650;
const DAYS_BETWEEN_BREWS = 14;
const PLANNING_DAYS = 10;
const FERMENTATION_DAYS = 14;
const PACKAGING_DAY = 21;
/** The share of batches whose readings come from a floating hydrometer, every hour. */
const LOGGED_FERMENTATION_SHARE = 0.01;

const BEER_STYLES = STYLES.filter(({ ogMin, ibuMin }) => ogMin !== null && ibuMin !== null);

function roundGravity(gravity: number): number {
  return Math.round(gravity * 1000) / 1000;
}

function generateStatus({ random, ageDays }: Brew): Status {
  if (ageDays < 0) return 'planned';
  if (ageDays < FERMENTATION_DAYS) return 'fermenting';
  if (ageDays <= PACKAGING_DAY) return 'conditioning';
  return random.isTrue(0.03) ? 'dumped' : 'complete';
}

function generateRecipe({ random }: Brew): string {
  return [
    `${random.getInteger(35, 60) / 10} kg ${random.pick(vocabulary.BASE_MALTS)}`,
    ...random.repeat(
      1,
      4,
      () => `${random.getInteger(2, 10) * 50} g ${random.pick(vocabulary.SPECIALTY_MALTS)}`,
    ),
    ...random.repeat(
      2,
      5,
      () =>
        `${random.getInteger(10, 60)} g ${random.pick(vocabulary.HOPS)}, ${random.pick([60, 30, 15, 5])} min`,
    ),
    `Mash at ${random.getInteger(63, 69)} °C for 60 min`,
  ].join('\n');
}

function generateMilestones({ random, brewDate, ageDays }: Brew): Milestone[] {
  const schedule: [MilestoneKind, number][] = [[random.pick(['bottle', 'keg']), PACKAGING_DAY]];
  if (random.isTrue(0.4)) schedule.push(['dryhop', 7]);
  if (random.isTrue(0.5)) schedule.push(['ready', 35]);
  return schedule.map(([kind, day]) => {
    const milestone = createMilestone(random.createId(), kind, addCalendarDays(brewDate, day));
    return day < ageDays ? { ...milestone, done: true, doneDate: milestone.dueDate } : milestone;
  });
}

function generateReadings({ random, brewDate, ageDays, og, fg }: Brew): Reading[] {
  const intervalHours = random.isTrue(LOGGED_FERMENTATION_SHARE)
    ? 1
    : random.pick([72, 96, 120, 168]);
  const readings: Reading[] = [];
  for (let hour = 32; hour < Math.min(ageDays, FERMENTATION_DAYS) * 24; hour += intervalHours) {
    const date = addCalendarDays(brewDate, Math.floor(hour / 24));
    readings.push({
      id: random.createId(),
      takenAt: `${date}T${String(hour % 24).padStart(2, '0')}:00:00`,
      instrument: 'hydrometer',
      gravity: roundGravity(fg + (og - fg) * Math.exp(-hour / 70)),
      calibrationCelsius: null,
      temperatureCelsius: random.getInteger(17, 21),
      note: '',
    });
  }
  return readings;
}

function generateTastingNotes({ random, brewDate, ageDays }: Brew): TastingNote[] {
  if (ageDays <= PACKAGING_DAY) return [];
  return random.repeat(0, 3, () => ({
    id: random.createId(),
    date: addCalendarDays(brewDate, random.getInteger(PACKAGING_DAY, Math.min(ageDays, 120))),
    rating: random.getInteger(5, 10) / 2,
    appearance: random.pick(vocabulary.APPEARANCES),
    aroma: random.pick(vocabulary.AROMAS),
    flavour: random.pick(vocabulary.FLAVORS),
    mouthfeel: random.pick(vocabulary.MOUTHFEELS),
    overall: random.pick(vocabulary.VERDICTS),
  }));
}

function generateBatch(random: Random, ageDays: number, today: CalendarDate): Batch {
  const style = random.pick(BEER_STYLES);
  const og = roundGravity((style.ogMin ?? 1.04) + random.getInteger(0, 12) / 1000);
  const fg = roundGravity(1 + ((og - 1) * random.getInteger(16, 30)) / 100);
  const brew = { random, brewDate: addCalendarDays(today, -ageDays), ageDays, og, fg };
  const timestamp = `${addCalendarDays(today, -Math.max(1, ageDays))}T12:00:00.000Z`;
  const draft = createBatchDraft({
    name: `${random.pick(vocabulary.NAME_PREFIXES)} ${random.pick(vocabulary.NAME_NOUNS)}`,
    style: style.name,
    method: random.pick(['allgrain', 'allgrain', 'allgrain', 'partial', 'extract']),
    status: generateStatus(brew),
    batchSize: random.pick([10, 19, 20, 23]),
    og: ageDays < 0 ? null : og,
    fg: ageDays < FERMENTATION_DAYS ? null : fg,
    ibu: (style.ibuMin ?? 20) + random.getInteger(0, 15),
    yeast: random.pick(vocabulary.YEASTS),
    expectedAttenuation: random.getInteger(72, 82),
    recipe: generateRecipe(brew),
    observations: random.repeat(0, 3, () => random.pick(vocabulary.OBSERVATIONS)).join(' '),
    brewDate: brew.brewDate,
    tagNames: [...new Set(random.repeat(0, 3, () => random.pick(vocabulary.TAG_NAMES)))],
    milestones: generateMilestones(brew),
    readings: generateReadings(brew),
    tastingNotes: generateTastingNotes(brew),
  });
  return { ...draft, id: random.createId(), createdAt: timestamp, updatedAt: timestamp };
}

/** Returns the same valid batches for the same options, newest first, spanning up to ten years. */
export function generateLog({ batchCount, seed, today }: LogOptions): Batch[] {
  const random = createRandom(seed);
  const intervalDays = Math.min(DAYS_BETWEEN_BREWS, MAX_HISTORY_DAYS / batchCount);
  return Array.from({ length: batchCount }, (_, index) =>
    generateBatch(random, Math.floor(index * intervalDays) - PLANNING_DAYS, today),
  );
}
