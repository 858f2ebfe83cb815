import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import { STATUS_LABELS } from '@/domain/labels';
import { spacing } from '@/theme/theme';

import { FILTER_NAMES, type FilterName } from './filter-options';
import type { Filters } from './use-batch-criteria';

interface ActiveFiltersProps {
  filters: Filters;
  onChange: (changes: Partial<Filters>) => void;
}

function getFilterSummary(filters: Filters, filterName: FilterName): string {
  const labels =
    filterName === 'statuses'
      ? filters.statuses.map((status) => STATUS_LABELS[status])
      : filters[filterName];
  return labels.length > 2 ? `${labels[0]} + ${labels.length - 1} more` : labels.join(', ');
}

/** Stays above the list while it scrolls. One tap clears a filter. */
export function ActiveFilters({ filters, onChange }: ActiveFiltersProps): ReactNode {
  const activeNames = FILTER_NAMES.filter((filterName) => filters[filterName].length > 0);
  if (activeNames.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {activeNames.map((filterName) => {
        const summary = getFilterSummary(filters, filterName);
        return (
          <Chip
            key={filterName}
            label={summary}
            accessibilityLabel={`Clear filter: ${summary}`}
            trailingIcon={X}
            isSelected
            onPress={() => onChange({ [filterName]: [] })}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
