import type { SampleBatch } from './sample-batch';

type Row = [
  name: string,
  ageDays: number,
  style: string,
  og: number,
  fg: number,
  ibu: number,
  yeast: string,
  tagName: string,
  rating: number,
  overall: string,
];

// prettier-ignore
const ROWS: Row[] = [
  ['Green Hop Golden', 135, 'British Golden Ale', 1.046, 1.009, 34, 'Nottingham', 'home-grown', 4.5, 'Picked and brewed on the same day. Fresh and grassy.'],
  ['Orchard Haze', 149, 'Hazy IPA', 1.064, 1.014, 40, 'Verdant IPA', 'hoppy', 4.5, 'Mango and apricot. Gone in three weeks.'],
  ['Lawnmower', 198, 'Kölsch', 1.046, 1.008, 22, 'K-97', 'summer', 4, 'Crisp and clear after a month in the fridge.'],
  ['Elderflower Saison', 219, 'Saison', 1.054, 1.004, 26, 'Belle Saison', 'farmhouse', 4.5, 'Bone dry, with just enough elderflower.'],
  ['West Coast Classic', 247, 'American IPA', 1.063, 1.01, 62, 'US-05', 'hoppy', 4, 'Pine and grapefruit, with a firm finish.'],
  ['Seville Wit', 275, 'Witbier', 1.048, 1.01, 15, 'WB-06', 'summer', 3.5, 'Refreshing. Halve the coriander.'],
  ['Mosaic Pale', 303, 'American Pale Ale', 1.051, 1.01, 36, 'US-05', 'smash', 4, 'Blueberry and citrus. One to brew again.'],
  ['Red Kite', 331, 'Irish Red Ale', 1.045, 1.011, 22, 'S-04', 'session', 3.5, 'Lovely colour, gentle toffee.'],
  ['Abbey Dubbel', 359, 'Belgian Dubbel', 1.07, 1.012, 20, 'BE-256', 'competition', 5, 'Fig and raisin. The best so far.'],
  ['Old Slipper', 401, 'English Barley Wine', 1.098, 1.022, 55, 'Nottingham', 'winter', 4.5, 'Marmalade and sherry. Keep the rest another year.'],
  ['Bonfire Porter', 436, 'English Porter', 1.052, 1.013, 28, 'S-04', 'winter', 4, 'Chocolate and a wisp of smoke.'],
  ['Centennial IPA', 478, 'American IPA', 1.066, 1.012, 58, 'US-05', 'hoppy', 4, 'Floral and resinous, but it faded quickly.'],
  ['Garage Pils', 520, 'German Pils', 1.047, 1.009, 35, 'W-34/70', 'lager', 3, 'A hint of butter. Needs a longer warm rest.'],
  ['Tripel Jump', 569, 'Belgian Tripel', 1.08, 1.01, 30, 'BE-256', 'competition', 4, 'Pear and pepper. Hides its strength.'],
  ['Porridge Stout', 618, 'Oatmeal Stout', 1.055, 1.015, 30, 'S-04', 'winter', 3.5, 'Smooth, though the head drops fast.'],
  ['Cascade Pale', 667, 'American Pale Ale', 1.05, 1.012, 34, 'US-05', 'hoppy', 3.5, 'Clean and properly bitter.'],
  ['First Attempt', 716, 'Best Bitter', 1.044, 1.013, 28, 'S-04', 'session', 2.5, 'A bit flat, but it is beer.'],
];

/** The oldest batches, in brewing order, were made by simpler methods. */
const EARLY_METHODS = ['extract', 'extract', 'partial', 'partial'] as const;

/** The finished batches that give the demo log two years of history. */
export const PAST_SAMPLES = ROWS.map(
  ([name, ageDays, style, og, fg, ibu, yeast, tagName, rating, overall], index): SampleBatch => ({
    id: name.toLowerCase().replaceAll(' ', '-'),
    name,
    ageDays,
    style,
    og,
    fg,
    ibu,
    yeast,
    method: EARLY_METHODS[ROWS.length - 1 - index] ?? 'allgrain',
    tagNames: [tagName],
    milestones: [{ kind: 'bottle', day: 14 }],
    tastingNotes: [{ day: 42, rating, overall }],
  }),
);
