import { createDateFormatter } from '@/domain/format-dates';
import { createDefaultSettings } from '@/domain/settings';
import {
  buildBatch,
  buildCompetitionEntry,
  buildMilestone,
  buildReading,
  buildTastingNote,
} from '@test/support/builders';

import { formatBatchSummary, formatContestEntry } from './share-text';

const options = {
  settings: createDefaultSettings('metric'),
  formatDate: createDateFormatter('en-GB', '2027-01-11').formatDate,
};

const stout = buildBatch({
  name: 'Midwinter',
  style: 'Oatmeal Stout',
  method: 'allgrain',
  status: 'complete',
  brewDate: '2026-11-14',
  batchSize: 20,
  sizeUnit: 'L',
  og: 1.1,
  fg: 1.02,
  ibu: 44,
  colorSrm: 30,
  yeast: 'S-04',
  recipe: '4 kg Maris Otter\n\n500 g oats\n',
  observations: 'Dropped the spoon in',
  milestones: [buildMilestone({ kind: 'bottle', done: true, doneDate: '2026-11-29' })],
  tastingNotes: [
    buildTastingNote({ date: '2027-01-03', rating: 4.5, aroma: 'Coffee', overall: 'Silky' }),
    buildTastingNote({ date: '2026-12-10', rating: 3, overall: 'Too young' }),
  ],
});

const STOUT_DETAILS = `OG: 1.100
FG: 1.020
ABV: 10.5%
Attenuation: 80%
IBU: 44
Colour: 30 SRM

Brew day: 14 Nov 2026
Packaged: 29 Nov 2026
Method: All-grain
Batch size: 20 L
Yeast: S-04

Recipe
4 kg Maris Otter

500 g oats`;

describe('formatBatchSummary', () => {
  test('has the name, style, figures, recipe and latest tasting note', () => {
    expect(formatBatchSummary(stout, options)).toBe(`Midwinter
Oatmeal Stout

${STOUT_DETAILS}

Tasting note, 3 Jan 2027
Rating: 4.5 out of 5
Aroma: Coffee
Overall: Silky`);
  });

  test('omits everything that a name-only batch lacks', () => {
    const batch = buildBatch({ name: 'Mild', method: 'extract', batchSize: 20, brewDate: null });
    expect(formatBatchSummary(batch, options)).toBe('Mild\n\nMethod: Extract\nBatch size: 20 L');
  });

  test.each([
    [{ units: 'us' }, 'Batch size: 5.3 gal'],
    [{ gravityUnit: 'plato' }, 'FG: 5.1 °P'],
    [{ colorUnit: 'ebc' }, 'Colour: 59.1 EBC'],
  ])('follows the setting %j', (setting, expectedLine) => {
    const settings = { ...options.settings, ...setting };
    expect(formatBatchSummary(stout, { ...options, settings })).toContain(expectedLine);
  });

  test('marks figures that come from a reading as provisional', () => {
    const batch = buildBatch({ og: 1.052, readings: [buildReading({ gravity: 1.013 })] });
    expect(formatBatchSummary(batch, options)).toContain(
      'Gravity so far: 1.013\nABV: ~5.1%\nAttenuation so far: 75%',
    );
  });

  test('prints a manual ABV of 0', () => {
    expect(formatBatchSummary({ ...stout, abvManual: 0 }, options)).toContain('ABV: 0.0%');
  });
});

describe('formatContestEntry', () => {
  test('has the entry’s details, and no notes, ratings or results', () => {
    const entry = buildCompetitionEntry({
      competition: 'County Show',
      date: '2027-01-23',
      category: '30A Spice, Herb, or Vegetable Beer',
      specialIngredients: 'Vanilla',
      score: 38,
      award: 'Gold',
      feedback: 'Slightly astringent',
    });
    expect(formatContestEntry(stout, entry, options)).toBe(`Midwinter
Style: Oatmeal Stout
Category: 30A Spice, Herb, or Vegetable Beer
Competition: County Show
Competition date: 23 Jan 2027

${STOUT_DETAILS}

Special ingredients
Vanilla`);
  });

  test.each([
    ['no entry', undefined],
    ['an entry without a category', buildCompetitionEntry({ category: '' })],
  ])('takes the category from the style for %s', (_, entry) => {
    expect(formatContestEntry(stout, entry, options)).toContain('Category: 16B Oatmeal Stout');
  });
});
