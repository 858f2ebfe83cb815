import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OptionRow } from '@/components/option-row';
import { SegmentedControl } from '@/components/segmented-control';
import { Sheet } from '@/components/sheet';
import { useUpdateSettings } from '@/components/use-update-settings';
import { SORT_FIELDS, type SortDirection, type SortField } from '@/domain/settings';
import { useSettings } from '@/store/hooks';

const FIELD_LABELS: Record<SortField, string> = {
  date: 'Brew date',
  abv: 'ABV',
  rating: 'Rating',
  name: 'Name',
};

const DIRECTION_LABELS: Record<SortField, Record<SortDirection, string>> = {
  date: { descending: 'Newest first', ascending: 'Oldest first' },
  abv: { descending: 'Highest first', ascending: 'Lowest first' },
  rating: { descending: 'Highest first', ascending: 'Lowest first' },
  name: { ascending: 'A to Z', descending: 'Z to A' },
};

export function SortSheet(sheetProps: { isOpen: boolean; onClose: () => void }): ReactNode {
  const { sortField, sortDirection } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Sheet title="Sort by" {...sheetProps}>
      <View role="radiogroup" aria-label="Sort by">
        {SORT_FIELDS.map((field) => (
          <OptionRow
            key={field}
            role="radio"
            label={FIELD_LABELS[field]}
            isSelected={field === sortField}
            onPress={() =>
              updateSettings({
                sortField: field,
                sortDirection: field === 'name' ? 'ascending' : 'descending',
              })
            }
          />
        ))}
      </View>
      <SegmentedControl
        label="Order"
        options={DIRECTION_LABELS[sortField]}
        value={sortDirection}
        onChange={(direction) => updateSettings({ sortDirection: direction })}
      />
    </Sheet>
  );
}
