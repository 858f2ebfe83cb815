import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import { memo, type ReactNode, startTransition, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/chip';
import { IconButton } from '@/components/icon-button';
import { SearchField } from '@/components/search-field';
import { useStoreState } from '@/store/hooks';
import { spacing } from '@/theme/theme';

import { FilterChip } from './filter-chip';
import { FILTER_NAMES } from './filter-options';
import { SortSheet } from './sort-sheet';
import type { Filters } from './use-batch-criteria';

function SortButton(): ReactNode {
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
}

/** Holds the text itself, so that a keystroke is drawn before the list is filtered. */
function SearchBox({ onChange }: { onChange: (query: string) => void }): ReactNode {
  const [text, setText] = useState('');
  return (
    <SearchField
      label="Search batches"
      placeholder="Search your batches"
      value={text}
      onChange={(query) => {
        setText(query);
        startTransition(() => onChange(query));
      }}
    />
  );
}

interface ListControlsProps {
  filters: Filters;
  onQueryChange: (query: string) => void;
  onFiltersChange: (changes: Partial<Filters>) => void;
}

export const ListControls = memo(function ListControls({
  filters,
  onQueryChange,
  onFiltersChange,
}: ListControlsProps): ReactNode {
  return (
    <View style={styles.controls}>
      <View style={styles.searchLine}>
        <View style={styles.search}>
          <SearchBox onChange={onQueryChange} />
        </View>
        <SortButton />
      </View>
      <ChipGroup>
        {FILTER_NAMES.map((filterName) => (
          <FilterChip
            key={filterName}
            filterName={filterName}
            selectedValues={filters[filterName]}
            onChange={(values) => onFiltersChange({ [filterName]: values })}
          />
        ))}
      </ChipGroup>
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { gap: 6, paddingTop: spacing.md, paddingBottom: 6 },
  searchLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
