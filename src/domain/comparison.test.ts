import { buildBatch, buildReading } from '@test/support/builders';

import { groupCandidates, resolveComparison } from './comparison';
import { compareFigures } from './comparison-figures';
import { diffRecipes } from './comparison-recipes';
import { createDefaultSettings } from './settings';

const getIds = (batches) => batches.map(({ id }) => id);

describe('resolveComparison', () => {
  const log = [
    buildBatch({ id: 'undated', brewDate: null }),
    buildBatch({ id: 'new', brewDate: '2026-09-01' }),
    buildBatch({ id: 'old', brewDate: '2026-01-01' }),
    buildBatch({ id: 'fourth' }),
  ];

  test('orders batches oldest first, with an undated one last', () => {
    const { batches } = resolveComparison(log, ['undated', 'new', 'old']);
    expect(getIds(batches)).toEqual(['old', 'new', 'undated']);
  });

  test('ignores a repeated id', () => {
    expect(resolveComparison(log, ['old', 'old'])).toEqual({ batches: [log[2]], missingCount: 0 });
  });

  test('keeps at most three batches', () => {
    expect(resolveComparison(log, getIds(log)).batches).toHaveLength(3);
  });

  test('counts the ids of deleted batches', () => {
    expect(resolveComparison(log, ['old', 'deleted']).missingCount).toBe(1);
  });
});

describe('groupCandidates', () => {
  const listCandidates = (log, selectedBatch) =>
    groupCandidates([selectedBatch, ...log], [selectedBatch]).flatMap(({ relation, batches }) =>
      batches.map(({ id }) => `${relation}: ${id}`),
    );

  test('offers the original, then duplicates, then the same style, then the rest', () => {
    const log = [
      buildBatch({ id: 'stout', style: 'Stout' }),
      buildBatch({ id: 'saison', style: ' saison' }),
      buildBatch({ id: 'child', sourceBatchId: 'selected' }),
      buildBatch({ id: 'sibling', brewDate: '2026-06-01', sourceBatchId: 'source' }),
      buildBatch({ id: 'source', style: 'Saison' }),
    ];
    const selectedBatch = buildBatch({ id: 'selected', style: 'Saison', sourceBatchId: 'source' });
    expect(listCandidates(log, selectedBatch)).toEqual([
      'original: source',
      'duplicate: child',
      'duplicate: sibling',
      'sameStyle: saison',
      'other: stout',
    ]);
  });

  test('does not relate two batches that have no style and no source', () => {
    expect(listCandidates([buildBatch({ id: 'blank' })], buildBatch())).toEqual(['other: blank']);
  });
});

describe('compareFigures', () => {
  function getRow(label, fieldSets, settings = {}) {
    const units = { ...createDefaultSettings('metric'), ...settings };
    return compareFigures(fieldSets.map(buildBatch), units).find((row) => row.label === label);
  }

  test('marks a figure that differs in any batch', () => {
    expect(getRow('OG', [{ og: 1.05 }, { og: 1.05 }, { og: 1.052 }])).toEqual({
      label: 'OG',
      values: ['1.050', '1.050', '1.052'],
      isDifferent: true,
    });
  });

  test('treats figures that are displayed alike as the same', () => {
    expect(getRow('OG', [{ og: 1.0501 }, { og: 1.0502 }]).isDifferent).toBe(false);
  });

  test('ignores the case of a yeast', () => {
    expect(getRow('Yeast', [{ yeast: 'US-05' }, { yeast: 'us-05' }]).isDifferent).toBe(false);
  });

  test('marks a figure from a reading as provisional', () => {
    const fieldSets = [
      { og: 1.05, fg: 1.016 },
      { og: 1.052, readings: [buildReading({ gravity: 1.013 })] },
    ];
    expect(getRow('ABV', fieldSets).values).toEqual(['4.5%', '5.1% so far']);
  });

  test('uses the gravity unit setting', () => {
    expect(getRow('OG', [{ og: 1.04 }, {}], { gravityUnit: 'plato' }).values).toEqual([
      '10.0 °P',
      '—',
    ]);
  });

  test('omits a figure that no batch has', () => {
    expect(getRow('IBU', [{}, {}])).toBeUndefined();
  });
});

describe('diffRecipes', () => {
  test('lists only the removed and added lines', () => {
    expect(diffRecipes('4 kg Pale\n300 g Crystal 60', '4 kg Pale\n150 g Crystal 40')).toEqual({
      kind: 'changed',
      lines: [
        { kind: 'removed', text: '300 g Crystal 60' },
        { kind: 'added', text: '150 g Crystal 40' },
      ],
    });
  });

  test('ignores blank lines, spacing and line endings', () => {
    expect(diffRecipes('4 kg Pale\nCitra', ' 4  kg Pale\r\n\r\nCitra\n').kind).toBe('same');
  });

  const buildRecipe = (prefix) =>
    Array.from({ length: 8000 }, (_, index) => prefix + index).join('\n');

  test('finds one change in a huge recipe', () => {
    const { lines } = diffRecipes(buildRecipe('a'), `${buildRecipe('a')}\nCitra`);
    expect(lines).toEqual([{ kind: 'added', text: 'Citra' }]);
  });

  test('stops on huge recipes that share no line', () => {
    expect(diffRecipes(buildRecipe('a'), buildRecipe('b')).kind).toBe('tooDifferent');
  });
});
