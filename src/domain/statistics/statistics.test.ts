import { buildBatch, buildMilestone, buildReading, buildTastingNote } from '@test/support/builders';

import { computeStatistics } from './statistics';

const compute = (...fieldSets) => computeStatistics(fieldSets.map(buildBatch), '2027-01-11');
const rate = (...ratings) => ({
  tastingNotes: ratings.map((rating) => buildTastingNote({ rating })),
});
const bottleOn = (doneDate) => ({ milestones: [buildMilestone({ done: true, doneDate })] });
const countByName = (groups) => groups.map(({ name, batches }) => [name, batches.length]);
const countByBin = ({ abvBins }) => abvBins.map(({ minAbv, batches }) => [minAbv, batches.length]);

describe('hasEnoughData', () => {
  test('is false with one ABV', () => {
    expect(compute({ abvManual: 5 }, {}).hasEnoughData).toBe(false);
  });

  test('is true with two ABVs', () => {
    expect(compute({ abvManual: 5 }, { og: 1.05, fg: 1.01 }).hasEnoughData).toBe(true);
  });
});

describe('planned batches', () => {
  test('are left out', () => {
    const statistics = compute({ status: 'planned', brewDate: '2027-01-12', abvManual: 5 });
    expect(statistics).toEqual(compute());
  });

  test('count from their brew day', () => {
    expect(compute({ status: 'planned', brewDate: '2027-01-11' }).summary.batchCount).toBe(1);
  });
});

describe('ABV histogram', () => {
  test.each([
    [5, 5],
    [4.96, 5],
    [4.94, 4],
    [0, 0],
  ])('puts ABV %s in the bin that starts at %s', (abvManual, minAbv) => {
    expect(countByBin(compute({ abvManual }))).toEqual([[minAbv, 1]]);
  });

  test('puts OG 1.100 and FG 1.020 in the 10–11% bin', () => {
    expect(countByBin(compute({ og: 1.1, fg: 1.02 }))).toEqual([[10, 1]]);
  });

  test('keeps an empty bin in position', () => {
    expect(countByBin(compute({ abvManual: 6.5 }, { abvManual: 4.2 }))).toEqual([
      [4, 1],
      [5, 0],
      [6, 1],
    ]);
  });

  test('leaves out a provisional ABV', () => {
    expect(compute({ og: 1.05, readings: [buildReading()] }).abvBins).toEqual([]);
  });
});

describe('style slices', () => {
  const computeSlices = (...styles) => compute(...styles.map((style) => ({ style }))).styleSlices;

  test('are the five most brewed styles and Other', () => {
    expect(countByName(computeSlices('A', 'B', 'C', 'D', 'E', 'F', 'G', 'G'))).toEqual([
      ['G', 2],
      ['A', 1],
      ['B', 1],
      ['C', 1],
      ['D', 1],
      ['Other', 2],
    ]);
  });

  test('merge styles that differ in case or surrounding spaces', () => {
    expect(countByName(computeSlices('saison', ' SAISON '))).toEqual([['Saison', 2]]);
  });

  test('count a batch without a style as Other', () => {
    expect(countByName(computeSlices('Saison', ''))).toEqual([
      ['Saison', 1],
      ['Other', 1],
    ]);
  });
});

describe('activity', () => {
  const computeActivity = (...dates) =>
    compute(...dates.map((brewDate) => ({ brewDate }))).activity;
  const countByMonth = (months) => months.map(({ batches }) => batches.length);

  test('covers twelve months that end with the current one, empty months included', () => {
    const { recentMonths } = computeActivity(
      '2026-01-31',
      '2026-02-01',
      '2026-12-31',
      '2027-01-11',
    );
    expect(countByMonth(recentMonths)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 1]);
  });

  test('lists the years that have a batch, newest first', () => {
    const { years } = computeActivity('2017-03-01', '2026-05-01', null);
    expect(years.map(({ year }) => year)).toEqual([2026, 2017]);
  });

  test('gives a year all twelve months', () => {
    const { years } = computeActivity('2017-03-01', '2017-03-31');
    expect(countByMonth(years[0].months)).toEqual([0, 0, 2, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
  });

  test('leaves out a dumped batch whose brew day has not come', () => {
    expect(compute({ status: 'dumped', brewDate: '2027-01-20' }).activity.years).toEqual([]);
  });
});

describe('rating by style', () => {
  test('weights each batch equally, however many notes it has', () => {
    const { styleRatings } = compute({ style: 'A', ...rate(5, 5, 5) }, { style: 'A', ...rate(3) });
    expect(styleRatings[0].rating).toBe(4);
  });

  test('counts only rated batches in the sample', () => {
    const { styleRatings } = compute({ style: 'A', ...rate(4) }, { style: 'A' }, { style: 'B' });
    expect(countByName(styleRatings)).toEqual([['A', 1]]);
  });

  test('puts the best style first', () => {
    const { styleRatings } = compute({ style: 'A', ...rate(3) }, { style: 'B', ...rate(4.5) });
    expect(styleRatings.map(({ name }) => name)).toEqual(['B', 'A']);
  });
});

describe('yeast figures', () => {
  test('average attenuation and rating over spellings of one yeast', () => {
    const { yeasts } = compute(
      { yeast: 'US-05', og: 1.05, fg: 1.01, ...rate(4) },
      { yeast: 'us-05', og: 1.05, fg: 1.015, ...rate(3) },
    );
    expect(yeasts).toMatchObject([{ name: 'US-05', attenuation: 75, rating: 3.5 }]);
  });

  test('leave out a provisional attenuation', () => {
    const { yeasts } = compute({ yeast: 'US-05', og: 1.05, readings: [buildReading()] });
    expect(yeasts[0].attenuation).toBeNull();
  });
});

describe('summary', () => {
  test('adds litres and gallons', () => {
    const { summary } = compute(
      { batchSize: 20, sizeUnit: 'L' },
      { batchSize: 5, sizeUnit: 'gal' },
    );
    expect(summary.volumeLiters).toBeCloseTo(38.927, 3);
  });

  test('lists every batch that shares the best rating', () => {
    const { summary } = compute(
      { name: 'A', ...rate(4, 5) },
      { name: 'B', ...rate(4) },
      { name: 'C', ...rate(4.5) },
    );
    expect(summary.bestRatedBatches.map(({ name }) => name)).toEqual(['A', 'C']);
  });

  test('takes the median of the days to bottle', () => {
    const { summary } = compute(
      ...['2026-01-11', '2026-01-15', '2026-07-01'].map((date) => ({
        brewDate: '2026-01-01',
        ...bottleOn(date),
      })),
    );
    expect(summary.medianDaysToBottle).toBe(14);
  });

  test('ignores a bottling date before the brew date', () => {
    const { summary } = compute({ brewDate: '2026-01-10', ...bottleOn('2026-01-01') });
    expect(summary.medianDaysToBottle).toBeNull();
  });
});
