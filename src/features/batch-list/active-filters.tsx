import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import type { BatchCriteria } from '@/domain/batch-query';
import { STATUS_LABELS } from '@/domain/labels';
import { spacing } from '@/theme/theme';

import { FILTER_NAMES, type FilterName } from './filter-options';

interface ActiveFiltersProps {
  criteria: BatchCriteria;
  onChange: (changes: Partial<BatchCriteria>) => void;
}

function getFilterSummary(criteria: BatchCriteria, filterName: FilterName): string {
  const labels =
    filterName === 'statuses'
      ? criteria.statuses.map((status) => STATUS_LABELS[status])
      : criteria[filterName];
  return labels.length > 2 ? `${labels[0]} + ${labels.length - 1} more` : labels.join(', ');
}

/** Stays above the list while it scrolls. One tap clears a filter. */
export function ActiveFilters({ criteria, onChange }: ActiveFiltersProps): ReactNode {
  const activeNames = FILTER_NAMES.filter((filterName) => criteria[filterName].length > 0);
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
        const summary = getFilterSummary(criteria, filterName);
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
