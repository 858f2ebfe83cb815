import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Batch } from '@/domain/batch';
import { getBatchFigures } from '@/domain/batch-figures';
import { searchBatches, sortBatches } from '@/domain/batch-query';
import { formatAbv } from '@/domain/format-figures';
import { useDateFormatter } from '@/store/hooks';
import { spacing } from '@/theme/theme';

import { BatchThumbnail } from './batch-thumbnail';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { SheetList } from './sheet-list';
import { Text } from './text';
import { Touchable } from './touchable';

const MIN_SEARCHABLE_COUNT = 8;

interface BatchListProps {
  /** Listed newest first. */
  batches: readonly Batch[];
  onSelect: (batch: Batch) => void;
}

function BatchOption({ batch, onPress }: { batch: Batch; onPress: () => void }): ReactNode {
  const { formatDate } = useDateFormatter();
  const { abv, isAbvProvisional } = getBatchFigures(batch);
  const detail = [batch.style, batch.brewDate && formatDate(batch.brewDate, 'shortWithYear')]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable onPress={onPress} style={styles.option}>
      <BatchThumbnail batch={batch} size={48} />
      <View style={styles.text}>
        <Text variant="cardTitle" numberOfLines={1}>
          {batch.name}
        </Text>
        <Text variant="secondary" color="textMuted" numberOfLines={1}>
          {detail}
        </Text>
      </View>
      {abv === null ? null : <Text variant="cardTitle">{formatAbv(abv, isAbvProvisional)}</Text>}
    </Touchable>
  );
}

function BatchOptions({ batches, onSelect }: BatchListProps): ReactNode {
  const [query, setQuery] = useState('');
  const sortedBatches = useMemo(() => sortBatches(batches, 'date', 'descending'), [batches]);
  return (
    <>
      {batches.length >= MIN_SEARCHABLE_COUNT ? (
        <SearchField label="Find a batch" value={query} onChange={setQuery} />
      ) : null}
      <SheetList
        data={searchBatches(sortedBatches, query)}
        keyExtractor={(batch) => batch.id}
        renderItem={({ item }) => <BatchOption batch={item} onPress={() => onSelect(item)} />}
        ListEmptyComponent={
          <Text color="textMuted" isCentered style={styles.empty}>
            No batches to show
          </Text>
        }
      />
    </>
  );
}

interface BatchPickerSheetProps extends BatchListProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

/** `onSelect` does not close the sheet. */
export function BatchPickerSheet({
  batches,
  onSelect,
  ...sheet
}: BatchPickerSheetProps): ReactNode {
  return (
    <Sheet isTall closeLabel="Close" {...sheet}>
      <BatchOptions batches={batches} onSelect={onSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
  text: { flex: 1 },
  empty: { padding: spacing.xl },
});
