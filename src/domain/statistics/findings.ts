import type { BatchGroup } from '../batch-groups';
import type { DateFormatter } from '../format-dates';
import { formatBatchCount, formatPercent, formatRating } from '../format-figures';
import { type AbvBin, formatAbvBin } from './abv-histogram';
import type { ActivityMonth, ActivityYear } from './activity';
import type { StyleRating, YeastFigures } from './group-figures';
import { findLargestGroups, findLeaders } from './leaders';

// Each function returns the sentence above one chart. None presents a tied item as the only leader.

/** 'A and B', or '3 styles' when `names` has more than two items. */
function formatTiedNames(names: readonly string[], pluralNoun: string): string {
  return names.length === 2 ? names.join(' and ') : `${names.length} ${pluralNoun}`;
}

function getNames(groups: readonly BatchGroup[]): string[] {
  return groups.map(({ name }) => name);
}

export function describeStrength(bins: readonly AbvBin[]): string {
  const ranges = findLargestGroups(bins).map(formatAbvBin);
  return ranges.length === 1
    ? `Your most common strength is ${ranges[0]} ABV`
    : `${formatTiedNames(ranges, 'ranges')} tie as your most common strength`;
}

export function describeStyles(styleGroups: readonly BatchGroup[]): string {
  const leaders = findLargestGroups(styleGroups);
  if (!leaders[0]) return 'Give your batches a style to see what you brew most';
  if (leaders.length === 1) return `${leaders[0].name} is your most-brewed style`;
  if (leaders[0].batches.length === 1) return `You’ve brewed ${leaders.length} styles, once each`;
  return `${formatTiedNames(getNames(leaders), 'styles')} tie as your most brewed`;
}

export function describeRecentMonths(
  months: readonly ActivityMonth[],
  formatDate: DateFormatter['formatDate'],
): string {
  const leaders = findLargestGroups(months);
  if (!leaders[0]) return 'No brew days in these 12 months';
  const batchCount = months.reduce((count, month) => count + month.batches.length, 0);
  const total = `${formatBatchCount(batchCount)} in 12 months`;
  return leaders.length === 1
    ? `${total}, with the most in ${formatDate(leaders[0].firstDate, 'month')}`
    : `${total}, at most ${leaders[0].batches.length} a month`;
}

export function describeYears(years: readonly ActivityYear[]): string {
  const leaders = findLargestGroups(years);
  if (!leaders[0]) return 'Give your batches a brew date to see when you brew';
  const batchCount = formatBatchCount(leaders[0].batches.length);
  const names = leaders.map(({ year }) => String(year)).reverse();
  return leaders.length === 1
    ? `${names[0]} is your busiest year, with ${batchCount}`
    : `${formatTiedNames(names, 'years')} tie as your busiest, with ${batchCount} each`;
}

export function describeStyleRatings(styleRatings: readonly StyleRating[]): string {
  const leaders = findLeaders(styleRatings, ({ rating }) => rating);
  if (!leaders[0]) return 'Add a tasting note to a batch with a style to see which you like best';
  const rating = formatRating(leaders[0].rating);
  return leaders.length === 1
    ? `${leaders[0].name} is your best-rated style, at ${rating}`
    : `${formatTiedNames(getNames(leaders), 'styles')} tie as your best rated, at ${rating}`;
}

export function describeYeasts(yeasts: readonly YeastFigures[]): string {
  const leaders = findLargestGroups(yeasts);
  if (!leaders[0]) return 'Add the yeast to your batches to see how each one performs';
  if (leaders.length > 1)
    return `${formatTiedNames(getNames(leaders), 'yeasts')} tie as your most used`;
  const { name, attenuation } = leaders[0];
  return attenuation === null
    ? `${name} is your most-used yeast`
    : `${name}, your most-used yeast, attenuates ${formatPercent(attenuation)}`;
}
