import { buildBatch, buildTastingNote } from '@test/support/builders';

import { createDateFormatter } from '../format-dates';
import {
  describeRecentMonths,
  describeStrength,
  describeStyleRatings,
  describeStyles,
  describeYears,
  describeYeasts,
} from './findings';
import { computeStatistics } from './statistics';

const TODAY = '2027-01-11';
const { formatDate } = createDateFormatter('en-GB', TODAY);
const compute = (fieldSets) => computeStatistics(fieldSets.map(buildBatch), TODAY);

test.each([
  [[5.1, 5.9, 7], 'Your most common strength is 5–6% ABV'],
  [[4.5, 6.5], '4–5% and 6–7% tie as your most common strength'],
  [[4, 5, 6], '3 ranges tie as your most common strength'],
])('describeStrength for ABVs %j', (abvs, expected) => {
  const { abvBins } = compute(abvs.map((abvManual) => ({ abvManual })));
  expect(describeStrength(abvBins)).toBe(expected);
});

test.each([
  [['Gose', 'Gose', 'Saison', '', '', ''], 'Gose is your most-brewed style'],
  [['Gose', 'Gose', 'Saison', 'Saison'], 'Gose and Saison tie as your most brewed'],
  [[...'AABBCCDDEEFF'], '6 styles tie as your most brewed'],
  [['Gose', 'Saison'], 'You’ve brewed 2 styles, once each'],
  [['', ''], 'Give your batches a style to see what you brew most'],
])('describeStyles for styles %j', (styles, expected) => {
  const { styleGroups } = compute(styles.map((style) => ({ style })));
  expect(describeStyles(styleGroups)).toBe(expected);
});

test.each([
  [['2026-10-01', '2026-10-31', '2026-11-01'], '3 batches in 12 months, with the most in October'],
  [['2026-10-01', '2026-11-01'], '2 batches in 12 months, at most 1 a month'],
  [['2026-01-31'], 'No brew days in these 12 months'],
])('describeRecentMonths for brew dates %j', (dates, expected) => {
  const { activity } = compute(dates.map((brewDate) => ({ brewDate })));
  expect(describeRecentMonths(activity.recentMonths, formatDate)).toBe(expected);
});

test.each([
  [['2025-01-01', '2025-12-31', '2026-01-01'], '2025 is your busiest year, with 2 batches'],
  [['2025-06-01', '2026-06-01'], '2025 and 2026 tie as your busiest, with 1 batch each'],
  [[null], 'Give your batches a brew date to see when you brew'],
])('describeYears for brew dates %j', (dates, expected) => {
  const { activity } = compute(dates.map((brewDate) => ({ brewDate })));
  expect(describeYears(activity.years)).toBe(expected);
});

test.each([
  [{ Gose: [4.5], Saison: [4] }, 'Gose is your best-rated style, at 4.5'],
  // 4.25 and 4.33 are both displayed as 4.3.
  [{ Gose: [4, 4.5], Saison: [4, 4.5, 4.5] }, 'Gose and Saison tie as your best rated, at 4.3'],
  [{ Gose: [] }, 'Add a tasting note to a batch with a style to see which you like best'],
])('describeStyleRatings for ratings %j', (ratingsByStyle, expected) => {
  const { styleRatings } = compute(
    Object.entries(ratingsByStyle).map(([style, ratings]) => ({
      style,
      tastingNotes: ratings.map((rating) => buildTastingNote({ rating })),
    })),
  );
  expect(describeStyleRatings(styleRatings)).toBe(expected);
});

test.each([
  [['S-04', 'US-05', 'US-05'], 1.01, 'US-05, your most-used yeast, attenuates 80%'],
  [['S-04', 'US-05'], 1.01, 'S-04 and US-05 tie as your most used'],
  [['S-04'], null, 'S-04 is your most-used yeast'],
  [[null], 1.01, 'Add the yeast to your batches to see how each one performs'],
])('describeYeasts for yeasts %j, OG 1.050 and FG %s', (names, fg, expected) => {
  const { yeasts } = compute(names.map((yeast) => ({ yeast, og: 1.05, fg })));
  expect(describeYeasts(yeasts)).toBe(expected);
});
