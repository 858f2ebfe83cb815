import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Batch } from '@/domain/batch';
import { getBatchFigures } from '@/domain/batch-figures';
import { searchBatches, sortBatches } from '@/domain/batch-query';
import { formatAbv } from '@/domain/format-figures';
import { spacing } from '@/theme/theme';

import { BatchRow } from './batch-row';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { SheetList } from './sheet-list';
import { Text } from './text';

const MIN_SEARCHABLE_COUNT = 8;

interface BatchListProps {
  /** Listed newest first. */
  batches: readonly Batch[];
  onSelect: (batch: Batch) => void;
}

function BatchOption({ batch, onPress }: { batch: Batch; onPress: () => void }): ReactNode {
  const { abv, isAbvProvisional } = getBatchFigures(batch);
  return (
    <BatchRow batch={batch} onPress={onPress}>
      {abv === null ? null : <Text variant="cardTitle">{formatAbv(abv, isAbvProvisional)}</Text>}
    </BatchRow>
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

const styles = StyleSheet.create({ empty: { padding: spacing.xl } });
