import Papa from 'papaparse';

import { getNoticeTexts, previewBatches, readImportFixture } from '@test/support/external-import';

import { assignColumn } from './batch-fields';

const fixture = readImportFixture('brew-log.csv');
const [header, ...rows] = Papa.parse<string[]>(fixture.trim()).data;

const readBatches = async (text, options?) => (await previewBatches(text, options)).batches;
const readBatch = async (text, options?) => (await readBatches(text, options))[0];

test('imports a past brew as complete, with its bottling done', async () => {
  expect(await readBatch(fixture)).toMatchObject({
    name: 'Garden Kölsch',
    style: 'Kölsch',
    method: 'allgrain',
    status: 'complete',
    brewDate: '2026-03-14',
    batchSize: 21.5,
    sizeUnit: 'L',
    og: 1.046,
    fg: 1.008,
    abvManual: null,
    colorSrm: 4,
    tagNames: ['summer', 'lager'],
    milestones: [{ kind: 'bottle', done: true, doneDate: '2026-03-28' }],
    tastingNotes: [{ rating: 4 }],
  });
});

test('unmapped columns follow the notes in the observations', async () => {
  expect((await readBatch(fixture)).observations).toBe(
    'Crisp, and gone in a month\nBatch: 1\nBite: 22',
  );
});

test('a corrected column fills its field', async () => {
  const columnMapping = assignColumn(
    (await previewBatches(fixture)).table.mapping,
    header.indexOf('Bite'),
    'ibu',
  );
  expect((await readBatch(fixture, { columnMapping })).ibu).toBe(22);
});

test('a field moves to the column that it is assigned to', () => {
  expect(assignColumn(['name', 'style'], 1, 'name')).toEqual(['observations', 'name']);
});

describe('saved in another way', () => {
  const withDecimalCommas = rows.map((cells) =>
    cells.map((cell) => cell.replace(/^(\d+)\.(\d+%?)$/, '$1,$2')),
  );

  test.each([
    [
      'semicolons and decimal commas',
      Papa.unparse([header, ...withDecimalCommas], { delimiter: ';' }),
    ],
    ['tabs', Papa.unparse([header, ...rows], { delimiter: '\t' })],
    ['a space after each comma', Papa.unparse([header, ...rows], { delimiter: ', ' })],
    ['a sep= line', `sep=;\n${Papa.unparse([header, ...rows], { delimiter: ';' })}`],
    ['upper-case headers', Papa.unparse([header.map((cell) => cell.toUpperCase()), ...rows])],
    ['blank rows', fixture.replaceAll('\n', '\n,,,\n\n')],
    ['a title', `My beers, 2026\n\n${fixture}`],
    ['a totals row', `${fixture}Total,,,,,,70.5`],
  ])('%s gives the same batches', async (_, text) => {
    expect(await readBatches(text)).toEqual(await readBatches(fixture));
  });

  test('a row of units belongs to the header', async () => {
    expect(await readBatches('Name,Size,Colour\n,(gal),EBC\nPale,5,19.7')).toMatchObject([
      { batchSize: 5, sizeUnit: 'gal', colorSrm: 10 },
    ]);
  });
});

describe('guessing columns', () => {
  test('a numeric column beats a free-text one for the same field', async () => {
    expect((await readBatch('Name,Original Gravity,OG\nPale,"12 balling, 1046",1046')).og).toBe(
      1.046,
    );
  });

  test.each([
    ['Extract', { method: 'extract', style: '' }],
    ['Amber', { method: 'allgrain', style: 'Amber' }],
  ])('"Type" holding %s is read by its content', async (value, expectedFields) => {
    expect(await readBatch(`Name,Type\nPale,${value}`)).toMatchObject(expectedFields);
  });

  test('the recipe name stands in for a missing name', async () => {
    expect(
      (await readBatches('Recipe,Beer name\nHouse Stout,\nHouse Pale,Sunny')).map(
        ({ name }) => name,
      ),
    ).toEqual(['House Stout', 'Sunny']);
  });

  test.each(['Est. OG', 'OG (target)', 'Calc OG', 'Recipe FG'])(
    '"%s" goes to the recipe text',
    async (title) => {
      expect(await readBatch(`Name,${title}\nPale,1.050`)).toMatchObject({
        og: null,
        recipe: expect.stringContaining('1.050'),
      });
    },
  );

  test.each([
    ['German', 'Name,Stammwürze (Soll),Stammwürze (Ist)'],
    ['Dutch', 'Name,Begin SG (verwacht),Begin SG'],
    ['French', 'Name,DI (théorique),DI'],
    ['abbreviated', 'Name,OG (exp),OG Act'],
    ['in a row above the header', ',Target,Actual\nName,OG,OG'],
    ['in a row below a merged header', 'Name,OG,\n,Target,Actual'],
  ])('tells the target from the measurement when the labels are %s', async (_, headerLines) => {
    expect(await readBatches(`${headerLines}\nPale,1.055,1.050`)).toMatchObject([
      { og: 1.05, recipe: expect.stringContaining('1.055') },
    ]);
  });

  test.each([
    'Name;Gebraut am;Abgefüllt am',
    'Naam;Gebrouwen op;Gebotteld op',
    "Nom de la bière;Date du brassin;Date d'embouteillage",
  ])('reads both dates of "%s"', async (headerLine) => {
    expect(await readBatch(`${headerLine}\nPale;14.03.2026;28.03.2026`)).toMatchObject({
      brewDate: '2026-03-14',
      milestones: [{ kind: 'bottle', doneDate: '2026-03-28' }],
    });
  });

  test('"SG" beside "FG" is the original gravity', async () => {
    expect((await readBatch('Beer,SG,FG\nBitter,1042,1009')).og).toBe(1.042);
  });

  test.each(['Vol.-%', '% vol', 'Vol (%)'])('"%s" is the ABV, not a size', async (title) => {
    expect(await readBatch(`Name;Datum;${title}\nHelles;14.03.2026;5,2`)).toMatchObject({
      abvManual: 5.2,
      batchSize: 20,
    });
  });

  test.each(['#12', 'B012'])('the recipe name outranks the batch number %s', async (cell) => {
    expect((await readBatch(`Batch,Recipe\n${cell},House Pale`)).name).toBe('House Pale');
  });

  test('a tag that starts with # is not a formula error', async () => {
    expect((await readBatch('Name,Tags\nPale,#hoppy')).tagNames).toEqual(['#hoppy']);
  });

  test('reads German headers', async () => {
    const text = 'Sudname;Braudatum;Menge (l);Stammwürze (°P)\nHelles;21.03.2026;20;12,0';
    expect(await readBatch(text)).toMatchObject({
      name: 'Helles',
      brewDate: '2026-03-21',
      og: expect.closeTo(1.048, 3),
    });
  });

  test.each([
    ['unknown headers', 'Olut,Keitetty,Loppu,Alku\n'],
    ['no header', ''],
  ])('reads a table with %s by its content', async (_, headerLine) => {
    expect(await readBatches(`${headerLine}Sahti,2026-03-21,1.020,1.080`)).toMatchObject([
      { name: 'Sahti', brewDate: '2026-03-21', og: 1.08, fg: 1.02 },
    ]);
  });
});

describe('dates', () => {
  const ambiguousText = 'Name,Brewed\nPale,04/06/2026\nMild,02/03/2026';

  test('one unambiguous date settles the order of the others', async () => {
    expect((await readBatches(fixture))[1].brewDate).toBe('2026-05-02');
  });

  test('asks, with no default, when no date settles the order', async () => {
    expect((await previewBatches(ambiguousText)).questions).toMatchObject([
      { id: 'dateOrder', answer: null },
    ]);
  });

  test('applies the answer to every date', async () => {
    const batches = await readBatches(ambiguousText, { answers: { dateOrder: 'monthFirst' } });
    expect(batches.map(({ brewDate }) => brewDate)).toEqual(['2026-04-06', '2026-02-03']);
  });

  test('asks when the dates contradict each other', async () => {
    expect(
      (await previewBatches(`${ambiguousText}\nA,13/01/2026\nB,01/13/2026`)).questions,
    ).toHaveLength(1);
  });

  test('asks whether 26-03-14 starts with the day or the year', async () => {
    const { questions } = await previewBatches('Name,Brewed\nPale,26-03-14');
    expect(questions[0].options.map(({ value }) => value)).toEqual(['dayFirst', 'yearFirst']);
  });

  test('a four-digit year settles the order of a two-digit one', async () => {
    const batch = await readBatch('Name,Brewed\nPale,14-03-26\nMild,21-04-2026');
    expect(batch.brewDate).toBe('2026-03-14');
  });

  test('reads Excel’s German abbreviation of March', async () => {
    expect((await readBatch('Name,Datum\nHelles,14. Mrz 26')).brewDate).toBe('2026-03-14');
  });

  test('a bare year is a past brew without a date', async () => {
    expect(await readBatch('Name,Brewed\nPale,2011\nMild,2026-01-02')).toMatchObject({
      status: 'complete',
      brewDate: null,
      observations: 'Brew date: 2011',
    });
  });
});

describe('status', () => {
  test('a row with only a name is planned', async () => {
    expect((await readBatches(fixture))[4]).toMatchObject({
      name: 'Spring Mild',
      status: 'planned',
    });
  });

  test('a future brew is planned, and its gravity is a target', async () => {
    expect(await readBatch('Name,Date,OG\nPale,2027-02-01,1.050')).toMatchObject({
      status: 'planned',
      brewDate: '2027-02-01',
      og: null,
      recipe: 'Estimated OG 1.050',
    });
  });

  test('a plan whose date has passed loses the date', async () => {
    expect(await readBatch('Name,Status,Date\nPale,Planned,2026-02-01')).toMatchObject({
      status: 'planned',
      brewDate: null,
    });
  });

  test('a brew that is still to be bottled is fermenting', async () => {
    expect(await readBatch('Name,Brewed,Bottled\nPale,2027-01-04,2027-01-18')).toMatchObject({
      status: 'fermenting',
      milestones: [{ done: false }],
    });
  });
});

describe('figures', () => {
  test.each([
    ['5.2%', 5.2],
    ['0.052', 5.2],
    ['0.00%', null],
  ])('ABV %s without gravities is %s', async (cell, expectedAbv) => {
    expect((await readBatch(`Name,Brewed,ABV\nPale,2026-01-02,${cell}`)).abvManual).toBe(
      expectedAbv,
    );
  });

  test('an FG of 1.1 follows an OG in Plato', async () => {
    expect((await readBatch('Name,OG,FG\nPale,12,1.1')).fg).toBeCloseTo(1.004, 3);
  });

  test('a gravity in percent is Plato', async () => {
    expect((await readBatch('Name;Stammwürze\nHelles;12,0 %')).og).toBeCloseTo(1.048, 3);
  });

  test('reads gravity points', async () => {
    expect(await readBatch('Name,OG,FG\nPale,48,10')).toMatchObject({ og: 1.048, fg: 1.01 });
  });

  test('a unit in a cell beats the column’s', async () => {
    expect(await readBatch('Name,Size (L)\nPale,5.5 gallons')).toMatchObject({
      batchSize: 5.5,
      sizeUnit: 'gal',
    });
  });

  test('asks for a missing size unit, and defaults to the brewer’s', async () => {
    expect(
      (await previewBatches('Name,Size\nPale,5', { settings: { units: 'us' } })).questions,
    ).toMatchObject([{ id: 'sizeUnit', answer: 'gal' }]);
  });

  test.each([
    ['Rating', '★★★★☆'],
    ['Rating', '8/10'],
    ['Rating', '8'],
    ['Score (out of 50)', '40'],
  ])('%s %s is four stars', async (title, cell) => {
    expect((await readBatch(`Name,${title}\nPale,${cell}`)).tastingNotes[0].rating).toBe(4);
  });
});

describe('reporting', () => {
  test.each([
    'Row 7: It has no name.',
    'Hedge Saison: Bottling date “never” isn’t a single date. It is kept in the observations.',
    'Spring Mild: No method, so all-grain is used.',
    'Spring Mild: No batch size, so 20 L is used.',
  ])('lists "%s"', async (expectedText) => {
    expect(getNoticeTexts(await previewBatches(fixture))).toContain(expectedText);
  });

  test('an FG above the OG moves to the observations', async () => {
    expect(await readBatch('Name,OG,FG\nPale,1.010,1.050')).toMatchObject({
      og: 1.01,
      fg: null,
      observations: 'FG: 1.050',
    });
  });

  test('a long name is shortened and kept whole in the observations', async () => {
    const name = 'x'.repeat(90);
    expect(await readBatch(`Name,OG\n${name},1.050`)).toMatchObject({
      name: `${'x'.repeat(79)}…`,
      observations: `Name: ${name}`,
    });
  });

  test.each([
    ['a text past the limit', `Pale,${'x'.repeat(50_001)}`, /limit of 50,000 characters/],
    ['an unquoted comma', 'Pale,good,but flat', /more cells than there are columns/],
    ['an unclosed quote', 'Pale,"good', /quotation mark isn’t closed/],
  ])('a row with %s is skipped without blocking the others', async (_, row, expectedMessage) => {
    const preview = await previewBatches(`Name,Notes\nMild,fine\n${row}`);
    expect(preview.batches).toMatchObject([{ name: 'Mild' }]);
    expect(getNoticeTexts(preview).join()).toMatch(expectedMessage);
  });

  test.each(['Summe,40', 'Totaal,40', 'Moyenne,20', 'Total: 2 batches,40', '2026,'])(
    'the row "%s" is not a batch',
    async (row) => {
      expect(await readBatches(`Name,Litres\nTotal Eclipse,20\n${row}`)).toMatchObject([
        { name: 'Total Eclipse' },
      ]);
    },
  );

  test('identical rows are separate batches', async () => {
    expect(await readBatches('Name,OG\nPale,1.050\nPale,1.050')).toHaveLength(2);
  });
});
