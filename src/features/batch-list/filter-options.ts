import { type Batch, STATUSES } from '@/domain/batch';
import { groupByStyle, groupByTag } from '@/domain/batch-groups';
import type { CalendarDate } from '@/domain/calendar-date';
import { STATUS_LABELS } from '@/domain/labels';
import { getEffectiveStatus } from '@/domain/status';
import { groupByCategory } from '@/domain/style-categories';

export const FILTER_NAMES = ['styleNames', 'tagNames', 'statuses'] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

export interface FilterOption {
  label: string;
  /** The criterion values that the option selects: several for a style category. */
  values: readonly string[];
  batchCount: number;
  isCategory?: boolean;
}

export const FILTER_LABELS: Record<FilterName, string> = {
  styleNames: 'Style',
  tagNames: 'Tags',
  statuses: 'Status',
};

function buildStyleOptions(batches: readonly Batch[]): FilterOption[] {
  const batchCounts = new Map(
    groupByStyle(batches).map((group) => [group.name, group.batches.length]),
  );
  return groupByCategory([...batchCounts.keys()]).flatMap(({ name, styleNames }) => {
    const options = styleNames.map((styleName) => ({
      label: styleName,
      values: [styleName],
      batchCount: batchCounts.get(styleName) ?? 0,
    }));
    const batchCount = options.reduce((sum, option) => sum + option.batchCount, 0);
    return [{ label: name, values: styleNames, batchCount, isCategory: true }, ...options];
  });
}

/** Styles and tags are derived from the batches, so an unused one is never offered. */
export function buildFilterOptions(
  filterName: FilterName,
  batches: readonly Batch[],
  today: CalendarDate,
): FilterOption[] {
  if (filterName === 'styleNames') return buildStyleOptions(batches);
  if (filterName === 'tagNames') {
    return groupByTag(batches).map((group) => ({
      label: group.name,
      values: [group.name],
      batchCount: group.batches.length,
    }));
  }
  const statuses = batches.map((batch) => getEffectiveStatus(batch, today));
  return STATUSES.map((status) => ({
    label: STATUS_LABELS[status],
    values: [status],
    batchCount: statuses.filter((batchStatus) => batchStatus === status).length,
  }));
}

export function isOptionSelected(option: FilterOption, selectedValues: readonly string[]): boolean {
  return option.values.every((value) => selectedValues.includes(value));
}

export function toggleOption(option: FilterOption, selectedValues: readonly string[]): string[] {
  const otherValues = selectedValues.filter((value) => !option.values.includes(value));
  return isOptionSelected(option, selectedValues)
    ? otherValues
    : [...otherValues, ...option.values];
}
