import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionRow } from '@/components/option-row';
import { Sheet } from '@/components/sheet';
import { SheetList } from '@/components/sheet-list';
import { Text } from '@/components/text';
import { useBatches, useToday } from '@/store/hooks';
import { spacing } from '@/theme/theme';

import {
  buildFilterOptions,
  FILTER_LABELS,
  type FilterName,
  type FilterOption,
  isOptionSelected,
  toggleOption,
} from './filter-options';

interface FilterOptionsProps {
  filterName: FilterName;
  selectedValues: readonly string[];
  onChange: (selectedValues: string[]) => void;
}

function FilterOptions({ filterName, selectedValues, onChange }: FilterOptionsProps): ReactNode {
  const batches = useBatches();
  const today = useToday();
  const options = useMemo(
    () => buildFilterOptions(filterName, batches, today),
    [filterName, batches, today],
  );

  function renderOption(option: FilterOption): ReactNode {
    const isIndented = filterName === 'styleNames' && !option.isCategory;
    return (
      <View key={option.label} style={isIndented && styles.indented}>
        <OptionRow
          role="checkbox"
          label={option.label}
          detail={String(option.batchCount)}
          isBold={option.isCategory}
          isSelected={isOptionSelected(option, selectedValues)}
          onPress={() => onChange(toggleOption(option, selectedValues))}
        />
      </View>
    );
  }

  if (filterName === 'statuses') return <View>{options.map(renderOption)}</View>;
  return (
    <SheetList
      data={options}
      renderItem={({ item }) => <>{renderOption(item)}</>}
      ListEmptyComponent={
        <Text color="textMuted" isCentered style={styles.empty}>
          {filterName === 'tagNames'
            ? 'No tags yet. Edit a batch to add some.'
            : 'No styles yet. Edit a batch to choose one.'}
        </Text>
      }
    />
  );
}

interface FilterSheetProps extends FilterOptionsProps {
  isOpen: boolean;
  onClose: () => void;
}

export function FilterSheet({ isOpen, onClose, ...optionsProps }: FilterSheetProps): ReactNode {
  const { filterName } = optionsProps;
  return (
    <Sheet
      title={FILTER_LABELS[filterName]}
      isTall={filterName !== 'statuses'}
      isOpen={isOpen}
      onClose={onClose}
    >
      <FilterOptions {...optionsProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  indented: { paddingLeft: spacing.lg },
  empty: { padding: spacing.xl },
});
