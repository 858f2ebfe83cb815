import {
  getNoticeTexts,
  previewBatches,
  previewReadings,
  readImportFixture,
} from '@test/support/external-import';

const fixture = JSON.parse(readImportFixture('brewfather-batch.json'));
const recipe = { ...fixture.recipe, _type: 'recipe', _id: 'recipe-b2' };
const exportAll = JSON.stringify({
  _type: 'Brewfather_Export_User_1',
  user: { email: 'private-address' },
  data: { batches: [fixture], recipes: [recipe] },
});

const readBatch = async (fields = {}) =>
  (await previewBatches(JSON.stringify({ ...fixture, ...fields }))).batches[0];

test('imports a batch’s measurements under its recipe’s name', async () => {
  expect(await readBatch()).toMatchObject({
    importKey: 'brewfather:batch-a1',
    name: 'Midsummer Pale',
    style: 'American Pale Ale',
    status: 'complete',
    batchSize: 18.5,
    og: 1.052,
    fg: 1.01,
    ibu: 38,
    colorSrm: 5.2,
    yeast: 'Safale American US-05',
    expectedAttenuation: 81,
    tagNames: ['hoppy'],
  });
});

test.each([
  ['Amsterdam', '2026-06-19T22:00:00Z'],
  ['Auckland', '2026-06-19T12:00:00Z'],
  ['Los Angeles', '2026-06-20T07:00:00Z'],
])('midnight in %s is the same brew day in any time zone', async (_, instant) => {
  expect((await readBatch({ brewDate: Date.parse(instant) })).brewDate).toBe('2026-06-20');
});

test('a completed batch has its dry hop and kegging done', async () => {
  expect((await readBatch()).milestones).toMatchObject([
    { kind: 'dryhop', done: true },
    { kind: 'keg', done: true, doneDate: '2026-07-04' },
  ]);
});

test('the projected bottling date of a fermenting batch is not done', async () => {
  const { milestones } = await readBatch({ status: 'Fermenting', carbonationType: 'Sugar' });
  expect(milestones.at(-1)).toMatchObject({ kind: 'bottle', done: false });
});

test('a plan whose date has passed loses its dates', async () => {
  expect(await readBatch({ status: 'Planning' })).toMatchObject({
    status: 'planned',
    brewDate: null,
    milestones: [],
  });
});

test('never imports measuredAbv or the recipe’s gravities as measurements', async () => {
  expect(await readBatch({ measuredOg: undefined, measuredFg: undefined })).toMatchObject({
    og: null,
    fg: null,
    abvManual: null,
    recipe: expect.stringContaining('Estimated OG 1.055, FG 1.012'),
  });
});

test.each([
  [78, 4],
  [10, 1],
])('a rating of %d out of 100 is %d stars', async (tasteRating, rating) => {
  expect((await readBatch({ tasteRating })).tastingNotes).toMatchObject([
    { rating, overall: 'Grapefruit and pine.' },
  ]);
});

test('tasting text without a rating goes to the observations', async () => {
  expect((await readBatch({ tasteRating: 0 })).observations).toContain(
    'Tasting notes: Grapefruit and pine.',
  );
});

test('keeps the batch notes, then the log oldest first', async () => {
  expect((await readBatch()).observations).toMatch(
    /#7\n\nStuck sparge.\n\n2026-06-2\d: Bubbling.\n2026-06-2\d: Dry hopped.$/,
  );
});

test('hop amounts are grams and dry hop times are days', async () => {
  expect((await readBatch()).recipe).toContain('50 g Cascade, 6% AA, dry hop 4 days');
});

test.each([
  ['Brassin', 'Midsummer Pale'],
  ['Wedding beer', 'Wedding beer'],
])('a batch named %s is imported as %s', async (name, expectedName) => {
  expect((await readBatch({ name })).name).toBe(expectedName);
});

test('a recipe is a planned batch', async () => {
  expect((await previewBatches(JSON.stringify(recipe))).batches).toMatchObject([
    { status: 'planned', og: null, batchSize: 20 },
  ]);
});

test('a batch that an array repeats is imported once', async () => {
  expect((await previewBatches(JSON.stringify([fixture, fixture]))).batches).toHaveLength(1);
});

test('"export all" lists its recipes as skipped by default', async () => {
  expect(getNoticeTexts(await previewBatches(exportAll))).toContain(
    'Midsummer Pale: It is a recipe, not a batch.',
  );
});

test('"export all" adds its recipes on request', async () => {
  const { batches } = await previewBatches(exportAll, { answers: { recipeSelection: 'all' } });
  expect(batches.map(({ status }) => status)).toEqual(['complete', 'planned']);
});

test('stores nothing about the Brewfather account', async () => {
  expect(JSON.stringify(await previewBatches(exportAll))).not.toContain('private');
});

test('an array of readings is a hydrometer log in local time', async () => {
  const time = new Date(2027, 0, 5, 8, 30).getTime();
  const text = JSON.stringify([
    { time, sg: 1.02, temp: 19.4, comment: 'Cloudy' },
    { time, sg: null },
  ]);
  expect((await previewReadings(text)).readings).toMatchObject([
    { takenAt: '2027-01-05T08:30:00', gravity: 1.02, temperatureCelsius: 19.4, note: 'Cloudy' },
  ]);
});
