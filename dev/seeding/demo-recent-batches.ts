import { addCalendarDays, type CalendarDate, toLocalInstant } from '@/domain/calendar-date';

import type { SampleBatch } from './sample-batch';

const FRIDAY = 5;

const CITRA_PALE = {
  name: 'Citra Pale',
  style: 'American Pale Ale',
  ibu: 38,
  tagNames: ['smash'],
};

function createCitraRecipe(crystalMalt: string, ...dryHops: string[]): string {
  return [
    '4.4 kg Maris Otter',
    crystalMalt,
    '15 g Citra, 60 min',
    '30 g Citra, 10 min',
    '40 g Citra, flameout',
    ...dryHops,
    'Mash at 66 °C for 60 min',
  ].join('\n');
}

/** The batches at the top of the demo log, with every kind of detail. */
export function getRecentSamples(today: CalendarDate): SampleBatch[] {
  const daysUntilFriday = (FRIDAY - toLocalInstant(today).getDay() + 7) % 7 || 7;
  return [
    {
      id: 'spring-saison',
      name: 'Spring Saison',
      style: 'Saison',
      status: 'planned',
      ageDays: -daysUntilFriday,
      ibu: 28,
      colorSrm: 5,
      yeast: 'Belle Saison',
      expectedAttenuation: 88,
      tagNames: ['farmhouse'],
      recipe:
        '4 kg Pilsner malt\n600 g Wheat malt\n300 g Rye malt\n35 g Styrian Goldings, 60 min\n25 g Saaz, 5 min\nMash at 64 °C for 75 min',
      milestones: [{ kind: 'bottle', day: 14 }],
    },
    {
      ...CITRA_PALE,
      id: 'citra-pale',
      status: 'fermenting',
      ageDays: 9,
      sourceBatchId: 'citra-pale-1',
      og: 1.052,
      colorSrm: 6,
      yeast: 'US-05',
      expectedAttenuation: 79,
      recipe: createCitraRecipe('150 g Crystal 40', '50 g Citra, dry hop'),
      observations: 'Hit the mash temperature first time. Airlock going within 12 hours.',
      milestones: [
        { kind: 'dryhop', day: 9 },
        { kind: 'bottle', day: 14 },
      ],
      readings: [
        [2, 1.038, 19],
        [4, 1.022, 20],
        [6, 1.015, 20],
        [9, 1.013, 19],
      ],
    },
    {
      id: 'midwinter-stout',
      name: 'Midwinter Stout',
      style: 'Oatmeal Stout',
      ageDays: 58,
      og: 1.058,
      fg: 1.014,
      ibu: 44,
      colorSrm: 36,
      yeast: 'S-04',
      expectedAttenuation: 75,
      tagNames: ['winter', 'competition'],
      recipe:
        '4.2 kg Maris Otter\n600 g Flaked oats, toasted\n350 g Chocolate malt\n250 g Roasted barley\n250 g Crystal 80\n70 g East Kent Goldings, 60 min\nMash at 68 °C for 60 min',
      observations: 'Slow run-off with the oats. Add rice hulls next time.',
      milestones: [
        { kind: 'bottle', day: 15 },
        { kind: 'custom', day: 70, label: 'Send to competition' },
      ],
      readings: [
        [3, 1.03, 19],
        [7, 1.017, 19],
        [12, 1.014, 18],
        [15, 1.014, 18],
      ],
      tastingNotes: [
        {
          day: 40,
          rating: 4.5,
          appearance: 'Near black, tan head.',
          flavour: 'Dark chocolate, with a sharp edge of roast.',
          mouthfeel: 'Full and smooth.',
        },
        {
          day: 50,
          rating: 4.5,
          aroma: 'Coffee and dark toast.',
          overall:
            'Silky. The roast has calmed down since the first bottle; a little less bitterness next time.',
        },
      ],
      competitionEntries: [
        {
          id: 'midwinter-stout-entry-0',
          competition: 'Winter Ales Open',
          date: addCalendarDays(today, 12),
          category: '16B Oatmeal Stout',
          specialIngredients: 'Home-toasted oats',
          score: null,
          award: '',
          feedback: '',
        },
      ],
    },
    {
      id: 'allotment-bitter',
      name: 'Allotment Bitter',
      style: 'Best Bitter',
      ageDays: 72,
      og: 1.042,
      fg: 1.01,
      ibu: 32,
      colorSrm: 12,
      yeast: 'Nottingham',
      expectedAttenuation: 77,
      tagNames: ['home-grown', 'session'],
      recipe:
        '3.6 kg Maris Otter\n300 g Crystal 60\n30 g Challenger, 60 min\n60 g home-grown Fuggles, 10 min\nMash at 66 °C for 60 min',
      milestones: [
        { kind: 'bottle', day: 13 },
        { kind: 'ready', day: 27 },
      ],
      tastingNotes: [
        {
          day: 30,
          rating: 3.5,
          aroma: 'Earthy hops and toffee.',
          overall: 'An easy pint, a touch thin.',
        },
      ],
    },
    {
      id: 'cellar-marzen',
      name: 'Cellar Märzen',
      style: 'Märzen',
      status: 'conditioning',
      ageDays: 86,
      og: 1.057,
      fg: 1.013,
      ibu: 22,
      colorSrm: 10,
      yeast: 'W-34/70',
      expectedAttenuation: 80,
      tagNames: ['lager'],
      recipe:
        '2.6 kg Munich malt\n2.4 kg Vienna malt\n45 g Hallertau Mittelfrüh, 60 min\nMash at 67 °C for 60 min',
      observations: 'Lagering at 2 °C. Dropping bright.',
      milestones: [
        { kind: 'transfer', day: 21 },
        { kind: 'keg', day: 84, isOverdue: true },
      ],
      readings: [
        [4, 1.042, 11],
        [9, 1.024, 11],
        [15, 1.014, 16],
        [21, 1.013, 12],
      ],
    },
    {
      ...CITRA_PALE,
      id: 'citra-pale-1',
      ageDays: 121,
      og: 1.05,
      fg: 1.016,
      colorSrm: 8,
      yeast: 'S-04',
      expectedAttenuation: 75,
      recipe: createCitraRecipe('300 g Crystal 60'),
      milestones: [{ kind: 'bottle', day: 14 }],
      readings: [
        [3, 1.039, 18],
        [6, 1.025, 18],
        [10, 1.017, 18],
        [13, 1.016, 18],
      ],
      tastingNotes: [
        {
          day: 35,
          rating: 3.5,
          aroma: 'Grapefruit, but faint.',
          overall: 'Too sweet. Less crystal, a cleaner yeast and a dry hop next time.',
        },
      ],
    },
    {
      id: 'heatwave-wheat',
      name: 'Heatwave Wheat',
      style: 'Weissbier',
      status: 'dumped',
      ageDays: 170,
      og: 1.049,
      fg: 1.006,
      ibu: 12,
      yeast: 'WB-06',
      tagNames: ['summer'],
      recipe: '2.4 kg Wheat malt\n2 kg Pilsner malt\n20 g Tettnang, 60 min',
      observations:
        'Fermented at 30 °C and picked up an infection. Smelt of vinegar, so down the drain it went.',
    },
  ];
}
