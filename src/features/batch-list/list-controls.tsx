import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/chip';
import { IconButton } from '@/components/icon-button';
import { SearchField } from '@/components/search-field';
import type { BatchCriteria } from '@/domain/batch-query';
import { useStoreState } from '@/store/hooks';
import { spacing } from '@/theme/theme';

import { FilterChip } from './filter-chip';
import { FILTER_NAMES } from './filter-options';
import { SortSheet } from './sort-sheet';

const SortButton = memo(function SortButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isAscending = useStoreState((state) => state.settings.sortDirection === 'ascending');
  return (
    <View>
      <IconButton
        icon={isAscending ? ArrowUpNarrowWide : ArrowDownWideNarrow}
        label="Sort"
        onPress={() => setIsOpen(true)}
      />
      <SortSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </View>
  );
});

interface ListControlsProps {
  criteria: BatchCriteria;
  onChange: (changes: Partial<BatchCriteria>) => void;
}

export function ListControls({ criteria, onChange }: ListControlsProps): ReactNode {
  return (
    <View style={styles.controls}>
      <View style={styles.searchLine}>
        <View style={styles.search}>
          <SearchField
            label="Search batches"
            placeholder="Search your batches"
            value={criteria.query}
            onChange={(query) => onChange({ query })}
          />
        </View>
        <SortButton />
      </View>
      <ChipGroup>
        {FILTER_NAMES.map((filterName) => (
          <FilterChip
            key={filterName}
            filterName={filterName}
            selectedValues={criteria[filterName]}
            onChange={(values) => onChange({ [filterName]: values })}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6, paddingTop: spacing.md, paddingBottom: 6 },
  searchLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
