import { getNoticeTexts, previewBatches, readImportFixture } from '@test/support/external-import';

const fixture = readImportFixture('recipes.xml');
const BEERSMITH_TAGS = '<IBU>30.0 IBUs</IBU><DATE>2026-05-02</DATE>';

const buildRecipe = (tags, name = 'Pale') => `<RECIPE><NAME>${name}</NAME>${tags}</RECIPE>`;
const readBatch = async (tags, options?) =>
  (await previewBatches(buildRecipe(tags), options)).batches[0];

test('a recipe whose gravities differ from its estimates is a complete batch', async () => {
  expect((await previewBatches(fixture)).batches[0]).toMatchObject({
    name: 'Gartenmärzen',
    style: 'Märzen',
    method: 'allgrain',
    status: 'complete',
    brewDate: '2026-03-14',
    batchSize: 20,
    og: 1.057,
    fg: 1.013,
    ibu: 23.4,
    colorSrm: 10,
    yeast: 'Saflager W-34/70',
    expectedAttenuation: 82,
    observations: 'Lagered in the shed.',
    tastingNotes: [{ rating: 4, overall: 'Bready and clean.', date: '2026-03-14' }],
  });
});

test('writes the ingredients, mash and estimates as recipe text', async () => {
  expect((await previewBatches(fixture)).batches[0].recipe.split('\n\n')).toEqual([
    'Fermentables\n4.54 kg Munich Malt',
    'Hops\n56.7 g Hallertauer Mittelfrüh, 4% AA, boil 60 min\n20 g Saaz, 3.5% AA, dry hop 3 days',
    'Yeast\nSaflager W-34/70, Fermentis',
    'Mash\nRest: 65 °C for 60 min',
    'Boil\n60 min',
    'Estimated OG 1.055, FG 1.012',
  ]);
});

test('writes the recipe in US units for a US brewer', async () => {
  const { recipe } = (await previewBatches(fixture, { settings: { units: 'us' } })).batches[0];
  expect(recipe).toMatch(/10 lb Munich Malt[^]*2 oz Hallertauer[^]*149 °F/);
});

test('asks about gravities of unknown origin, and defaults to estimates', async () => {
  expect((await previewBatches(fixture)).questions).toMatchObject([
    { id: 'gravitySource', answer: 'estimated' },
  ]);
});

test('estimates give a planned batch with no date and no gravities', async () => {
  expect((await previewBatches(fixture)).batches[1]).toMatchObject({
    status: 'planned',
    brewDate: null,
    og: null,
    fg: null,
    recipe: expect.stringContaining('Estimated OG 1.040, FG 1.011'),
  });
});

test('the answer "measured" gives a complete batch', async () => {
  const { batches } = await previewBatches(fixture, { answers: { gravitySource: 'measured' } });
  expect(batches[1]).toMatchObject({
    status: 'complete',
    brewDate: '2026-05-02',
    og: 1.04,
    fg: 1.011,
  });
});

test('the answer does not change the import key', async () => {
  const { batches } = await previewBatches(fixture, { answers: { gravitySource: 'measured' } });
  expect(batches[1].importKey).toBe((await previewBatches(fixture)).batches[1].importKey);
});

test.each(['<BF_CO2_UNIT>Volumes</BF_CO2_UNIT>', '<INSTRUCTIONS/>', '<CALCIBU>20</CALCIBU>'])(
  'does not ask when %s shows a program that writes estimates',
  async (tag) => {
    const preview = await previewBatches(buildRecipe(`<OG>1.050</OG>${tag}`));
    expect(preview).toMatchObject({ questions: [], batches: [{ og: null }] });
  },
);

test('BeerSmith’s default gravities are not measurements', async () => {
  const batch = await readBatch(
    `<OG>1.0460000</OG><FG>1.0100000</FG><EST_OG>1.090 SG</EST_OG><ABV>4.7 %</ABV>${BEERSMITH_TAGS}`,
  );
  expect(batch).toMatchObject({ status: 'planned', og: null, fg: null, abvManual: null });
});

test('reports BeerSmith’s default FG beside a measured OG', async () => {
  const preview = await previewBatches(
    buildRecipe(`<OG>1.064</OG><FG>1.010</FG><EST_OG>1.054 SG</EST_OG>${BEERSMITH_TAGS}`),
  );
  expect(preview.batches[0]).toMatchObject({ og: 1.064, fg: null });
  expect(getNoticeTexts(preview)).toContain(
    'Pale: FG 1.010 is BeerSmith’s starting value, not a measurement.',
  );
});

test('BeerSmith’s default rating without text is not a rating', async () => {
  const batch = await readBatch(
    `<OG>1.064</OG><EST_OG>1.054 SG</EST_OG><TASTE_RATING>30.0</TASTE_RATING>${BEERSMITH_TAGS}`,
  );
  expect(batch.tastingNotes).toEqual([]);
});

test('reads OG and FG as Plato when the estimate is in Plato', async () => {
  const batch = await readBatch('<OG>12.0</OG><FG>1.1</FG><EST_OG>13.0 Plato</EST_OG>');
  expect([batch.og, batch.fg]).toEqual([expect.closeTo(1.048, 3), expect.closeTo(1.004, 3)]);
});

test.each(['1053.0', '1.05300e+00', '1,053'])('reads the gravity %s', async (text) => {
  expect((await readBatch(`<OG>${text}</OG>`, { answers: { gravitySource: 'measured' } })).og).toBe(
    1.053,
  );
});

test('BrewBuddy’s gravities are measured, and its 1 means not entered', async () => {
  expect(
    await readBatch('<OG>1.049</OG><FG>1</FG><OG_BEFORE_BOIL>1</OG_BEFORE_BOIL>'),
  ).toMatchObject({
    og: 1.049,
    fg: null,
  });
});

test('each Brewtarget brew note is a batch', async () => {
  const buildNote = (date, og) =>
    `<BREWNOTE><BREWDATE>${date}T10:00:00</BREWDATE><SG>1.030</SG><OG>${og}</OG></BREWNOTE>`;
  const notes = buildNote('2026-01-10', 1.048) + buildNote('2026-06-20', 1.051);
  expect(
    (await previewBatches(buildRecipe(`<OG>1.050</OG><BREWNOTES>${notes}</BREWNOTES>`))).batches,
  ).toMatchObject([
    { brewDate: '2026-01-10', og: 1.048 },
    { brewDate: '2026-06-20', og: 1.051 },
  ]);
});

test('asks for the date order of a brewed recipe', async () => {
  const preview = await previewBatches(
    buildRecipe('<OG>1.050</OG><EST_OG>1.055</EST_OG><DATE>4/6/2026</DATE>'),
  );
  expect(preview).toMatchObject({
    questions: [{ id: 'dateOrder', answer: null }],
    batches: [{ brewDate: null }],
  });
});

test('does not ask for the date order of a recipe that takes no date', async () => {
  expect((await previewBatches(buildRecipe('<DATE>4/6/2026</DATE>'))).questions).toEqual([]);
});

test('finds recipes beside other root elements', async () => {
  const text = `<STYLES><STYLE><NAME>Mild</NAME></STYLE></STYLES><RECIPES>${buildRecipe('')}</RECIPES>`;
  expect((await previewBatches(text)).batches).toMatchObject([{ name: 'Pale' }]);
});

test('an unclosed tag loses neither later tags nor later recipes', async () => {
  const text = `<RECIPES>${buildRecipe('<EST_FG><EST_FG><IBU>31</IBU>')}${buildRecipe('', 'Mild')}`;
  expect((await previewBatches(text)).batches).toMatchObject([
    { name: 'Pale', ibu: 31 },
    { name: 'Mild' },
  ]);
});

test('skips and reports a recipe that the file cuts short', async () => {
  const preview = await previewBatches(fixture.slice(0, fixture.lastIndexOf('<OG>')));
  expect(preview.batches).toHaveLength(1);
  expect(getNoticeTexts(preview)).toContain(
    'Kitchen Bitter: The file ends in the middle of this recipe.',
  );
});

test('a placeholder style is no style', async () => {
  expect((await readBatch('<STYLE><NAME>Generic Ale Profile</NAME></STYLE>')).style).toBe('');
});

test('an unknown type is all-grain, listed as a default', async () => {
  expect(getNoticeTexts(await previewBatches(buildRecipe('<TYPE>Cider</TYPE>')))).toContain(
    'Pale: No method, so all-grain is used.',
  );
});

test('a figure that is not a number moves to the observations', async () => {
  expect(await readBatch('<IBU>plenty</IBU>')).toMatchObject({
    ibu: null,
    observations: 'IBU: plenty',
  });
});

test.each(['12.4', '1.000'])(
  'the unusable estimate %s does not make OG a measurement',
  async (text) => {
    expect((await readBatch(`<OG>1.050</OG><EST_OG>${text}</EST_OG>`)).og).toBeNull();
  },
);

test.each(['Keep <20 C', '<![CDATA[Keep <20 C]]>'])(
  'the notes %s lose no text and no later tag',
  async (notes) => {
    expect(await readBatch(`<NOTES>${notes}</NOTES><BATCH_SIZE>23</BATCH_SIZE>`)).toMatchObject({
      observations: 'Keep <20 C',
      batchSize: 23,
    });
  },
);

test('unescaped HTML in notes stays text', async () => {
  const notes = '<p>Pitch <b>two</b> packs<br>at 18 C</p>';
  expect((await readBatch(`<NOTES>${notes}</NOTES>`)).observations).toBe(notes);
});
