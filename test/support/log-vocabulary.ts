/** The text from which `generateLog` assembles batches. */

export const NAME_PREFIXES =
  'Amber Autumn Bramble Cellar Copper Crooked Foggy Garden Harbour Harvest Hedgerow Midnight Northern Old Quiet Rainy Rusty Sunday Velvet Wild'.split(
    ' ',
  );
export const NAME_NOUNS =
  'Anchor Badger Barrow Beacon Bell Boots Ferry Fox Gate Heron Kettle Lantern Magpie Meadow Mill Orchard Otter Plough Shed Thistle'.split(
    ' ',
  );
export const TAG_NAMES =
  'competition experiment gift home-grown hoppy house lager party session smash summer winter'.split(
    ' ',
  );
export const HOPS =
  'Amarillo Cascade Centennial Challenger Citra Fuggles Goldings Magnum Mittelfrüh Mosaic Saaz Simcoe'.split(
    ' ',
  );
export const YEASTS = ['US-05', 'S-04', 'Nottingham', 'W-34/70', 'Belle Saison', 'WB-06', 'BE-256'];
export const BASE_MALTS = ['Maris Otter', 'Pilsner malt', 'Pale ale malt', 'Vienna malt'];
export const SPECIALTY_MALTS = [
  'Crystal 40',
  'Crystal 80',
  'Munich malt',
  'Wheat malt',
  'Flaked oats',
  'Chocolate malt',
];
export const OBSERVATIONS = [
  'Missed the mash temperature by two degrees and topped up with boiling water.',
  'Vigorous fermentation, so swapped the airlock for a blow-off tube.',
  'Collected a litre less than planned after a hard boil.',
  'Pitched onto the slurry from the last batch.',
  'Cold crashed for three days before packaging.',
  'Slow run-off; add rice hulls next time.',
];
export const APPEARANCES = [
  '',
  'Clear, with a lasting white head.',
  'Slight chill haze.',
  'Good lacing.',
];
export const AROMAS = [
  '',
  'Grapefruit and pine.',
  'Bread crust and honey.',
  'Coffee and toast.',
  'Banana and clove.',
];
export const FLAVORS = [
  '',
  'Firm bitterness, dry finish.',
  'Toffee, then a little spice.',
  'Clean and malty.',
];
export const MOUTHFEELS = ['', 'Light and lively.', 'Full and smooth.', 'A little thin.'];
export const VERDICTS = [
  'One to brew again without changing anything.',
  'Better with every week in the bottle.',
  'Too sweet; mash lower next time.',
  'Good, but the hops faded quickly.',
];
