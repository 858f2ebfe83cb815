import Papa from 'papaparse';

import { getNoticeTexts, previewBatches, readImportFixture } from '@test/support/external-import';

import { assignColumn } from './batch-fields';

const fixture = readImportFixture('brew-log.csv');
const [header, ...rows] = Papa.parse<string[]>(fixture.trim()).data;

const readBatches = (text, options?) => previewBatches(text, options).batches;
const readBatch = (text, options?) => readBatches(text, options)[0];

test('imports a past brew as complete, with its bottling done', () => {
  expect(readBatch(fixture)).toMatchObject({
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

test('unmapped columns follow the notes in the observations', () => {
  expect(readBatch(fixture).observations).toBe('Crisp, and gone in a month\nBatch: 1\nBite: 22');
});

test('a corrected column fills its field', () => {
  const columnMapping = assignColumn(
    previewBatches(fixture).table.mapping,
    header.indexOf('Bite'),
    'ibu',
  );
  expect(readBatch(fixture, { columnMapping }).ibu).toBe(22);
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
  ])('%s gives the same batches', (_, text) => {
    expect(readBatches(text)).toEqual(readBatches(fixture));
  });

  test('a row of units belongs to the header', () => {
    expect(readBatches('Name,Size,Colour\n,(gal),EBC\nPale,5,19.7')).toMatchObject([
      { batchSize: 5, sizeUnit: 'gal', colorSrm: 10 },
    ]);
  });
});

describe('guessing columns', () => {
  test('a numeric column beats a free-text one for the same field', () => {
    expect(readBatch('Name,Original Gravity,OG\nPale,"12 balling, 1046",1046').og).toBe(1.046);
  });

  test.each([
    ['Extract', { method: 'extract', style: '' }],
    ['Amber', { method: 'allgrain', style: 'Amber' }],
  ])('"Type" holding %s is read by its content', (value, expectedFields) => {
    expect(readBatch(`Name,Type\nPale,${value}`)).toMatchObject(expectedFields);
  });

  test('the recipe name stands in for a missing name', () => {
    expect(
      readBatches('Recipe,Beer name\nHouse Stout,\nHouse Pale,Sunny').map(({ name }) => name),
    ).toEqual(['House Stout', 'Sunny']);
  });

  test.each(['Est. OG', 'OG (target)', 'Calc OG', 'Recipe FG'])(
    '"%s" goes to the recipe text',
    (title) => {
      expect(readBatch(`Name,${title}\nPale,1.050`)).toMatchObject({
        og: null,
        recipe: expect.stringContaining('1.050'),
      });
    },
  );

  test('reads German headers', () => {
    const text = 'Sudname;Braudatum;Menge (l);Stammwürze (°P)\nHelles;21.03.2026;20;12,0';
    expect(readBatch(text)).toMatchObject({
      name: 'Helles',
      brewDate: '2026-03-21',
      og: expect.closeTo(1.048, 3),
    });
  });

  test.each([
    ['unknown headers', 'Olut,Keitetty,Loppu,Alku\n'],
    ['no header', ''],
  ])('reads a table with %s by its content', (_, headerLine) => {
    expect(readBatches(`${headerLine}Sahti,2026-03-21,1.020,1.080`)).toMatchObject([
      { name: 'Sahti', brewDate: '2026-03-21', og: 1.08, fg: 1.02 },
    ]);
  });
});

describe('dates', () => {
  const ambiguousText = 'Name,Brewed\nPale,04/06/2026\nMild,02/03/2026';

  test('one unambiguous date settles the order of the others', () => {
    expect(readBatches(fixture)[1].brewDate).toBe('2026-05-02');
  });

  test('asks, with no default, when no date settles the order', () => {
    expect(previewBatches(ambiguousText).questions).toMatchObject([
      { id: 'dateOrder', answer: null },
    ]);
  });

  test('applies the answer to every date', () => {
    const batches = readBatches(ambiguousText, { answers: { dateOrder: 'monthFirst' } });
    expect(batches.map(({ brewDate }) => brewDate)).toEqual(['2026-04-06', '2026-02-03']);
  });

  test('asks when the dates contradict each other', () => {
    expect(previewBatches(`${ambiguousText}\nA,13/01/2026\nB,01/13/2026`).questions).toHaveLength(
      1,
    );
  });

  test('a bare year is a past brew without a date', () => {
    expect(readBatch('Name,Brewed\nPale,2011\nMild,2026-01-02')).toMatchObject({
      status: 'complete',
      brewDate: null,
      observations: 'Brew date: 2011',
    });
  });
});

describe('status', () => {
  test('a row with only a name is planned', () => {
    expect(readBatches(fixture)[4]).toMatchObject({ name: 'Spring Mild', status: 'planned' });
  });

  test('a future brew is planned, and its gravity is a target', () => {
    expect(readBatch('Name,Date,OG\nPale,2027-02-01,1.050')).toMatchObject({
      status: 'planned',
      brewDate: '2027-02-01',
      og: null,
      recipe: 'Estimated OG 1.050',
    });
  });

  test('a plan whose date has passed loses the date', () => {
    expect(readBatch('Name,Status,Date\nPale,Planned,2026-02-01')).toMatchObject({
      status: 'planned',
      brewDate: null,
    });
  });

  test('a brew that is still to be bottled is fermenting', () => {
    expect(readBatch('Name,Brewed,Bottled\nPale,2027-01-04,2027-01-18')).toMatchObject({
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
  ])('ABV %s without gravities is %s', (cell, expectedAbv) => {
    expect(readBatch(`Name,Brewed,ABV\nPale,2026-01-02,${cell}`).abvManual).toBe(expectedAbv);
  });

  test('an FG of 1.1 follows an OG in Plato', () => {
    expect(readBatch('Name,OG,FG\nPale,12,1.1').fg).toBeCloseTo(1.004, 3);
  });

  test('reads gravity points', () => {
    expect(readBatch('Name,OG,FG\nPale,48,10')).toMatchObject({ og: 1.048, fg: 1.01 });
  });

  test('a unit in a cell beats the column’s', () => {
    expect(readBatch('Name,Size (L)\nPale,5.5 gallons')).toMatchObject({
      batchSize: 5.5,
      sizeUnit: 'gal',
    });
  });

  test('asks for a missing size unit, and defaults to the brewer’s', () => {
    expect(
      previewBatches('Name,Size\nPale,5', { settings: { units: 'us' } }).questions,
    ).toMatchObject([{ id: 'sizeUnit', answer: 'gal' }]);
  });

  test.each([
    ['Rating', '★★★★☆'],
    ['Rating', '8/10'],
    ['Rating', '8'],
    ['Score (out of 50)', '40'],
  ])('%s %s is four stars', (title, cell) => {
    expect(readBatch(`Name,${title}\nPale,${cell}`).tastingNotes[0].rating).toBe(4);
  });
});

describe('reporting', () => {
  test.each([
    'Row 7: It has no name.',
    'Hedge Saison: Bottling date “never” isn’t a single date. It is kept in the observations.',
    'Spring Mild: No method, so all-grain is used.',
    'Spring Mild: No batch size, so 20 L is used.',
  ])('lists "%s"', (expectedText) => {
    expect(getNoticeTexts(previewBatches(fixture))).toContain(expectedText);
  });

  test('an FG above the OG moves to the observations', () => {
    expect(readBatch('Name,OG,FG\nPale,1.010,1.050')).toMatchObject({
      og: 1.01,
      fg: null,
      observations: 'FG: 1.050',
    });
  });

  test('a long name is shortened and kept whole in the observations', () => {
    const name = 'x'.repeat(90);
    expect(readBatch(`Name,OG\n${name},1.050`)).toMatchObject({
      name: `${'x'.repeat(79)}…`,
      observations: `Name: ${name}`,
    });
  });

  test.each([
    ['a text past the limit', `Pale,${'x'.repeat(50_001)}`, /limit of 50,000 characters/],
    ['an unquoted comma', 'Pale,good,but flat', /more cells than there are columns/],
    ['an unclosed quote', 'Pale,"good', /quotation mark isn’t closed/],
  ])('a row with %s is skipped without blocking the others', (_, row, expectedMessage) => {
    const preview = previewBatches(`Name,Notes\nMild,fine\n${row}`);
    expect(preview.batches).toMatchObject([{ name: 'Mild' }]);
    expect(getNoticeTexts(preview).join()).toMatch(expectedMessage);
  });

  test('identical rows are separate batches', () => {
    expect(readBatches('Name,OG\nPale,1.050\nPale,1.050')).toHaveLength(2);
  });
});
