import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { memo, type ReactNode, type RefObject, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { openBatch } from '@/components/navigation';
import { Screen, ScreenScrollView } from '@/components/screen';
import type { Batch } from '@/domain/batch';
import { useStoreState } from '@/store/hooks';
import { spacing } from '@/theme/theme';

import { ActiveFilters } from './active-filters';
import { BatchCard } from './batch-card';
import { ListControls } from './list-controls';
import { EmptyLog, NoMatches, UnreadableRecordsNotice } from './list-states';
import { ListTitleBar } from './list-title-bar';
import { QuickStatsStrip } from './quick-stats-strip';
import { useBatchCriteria } from './use-batch-criteria';
import { type CardSelection, useCardSelection } from './use-card-selection';
import { useVisibleBatches } from './use-visible-batches';

// Anchoring would scroll the search field away when the results change.
const NO_SCROLL_ANCHORING = { disabled: true };
/** About one card beyond each edge. Every search renders these cards too. */
const DRAW_DISTANCE = 120;

const getBatchId = (batch: Batch): string => batch.id;

/** A component of its own, because the hook renders its caller on every navigation. */
function ScrollToTopOnTabPress({
  listRef,
}: {
  listRef: RefObject<FlashListRef<Batch> | null>;
}): ReactNode {
  useScrollToTop(listRef);
  return null;
}

function BatchList({ selection }: { selection: CardSelection }): ReactNode {
  const { selectedIds, toggleBatch } = selection;
  const { criteria, filters, clearCount, setQuery, changeFilters, clearCriteria } =
    useBatchCriteria();
  const visibleBatches = useVisibleBatches(criteria);
  const listRef = useRef<FlashListRef<Batch>>(null);

  const renderCard: ListRenderItem<Batch> = useCallback(
    ({ item }) => (
      <BatchCard
        batch={item}
        isSelected={selectedIds?.includes(item.id) ?? null}
        onPress={selectedIds ? toggleBatch : openBatch}
        onLongPress={toggleBatch}
      />
    ),
    [selectedIds, toggleBatch],
  );

  return (
    <>
      <ScrollToTopOnTabPress listRef={listRef} />
      <ActiveFilters filters={filters} onChange={changeFilters} />
      <FlashList
        ref={listRef}
        data={visibleBatches}
        keyExtractor={getBatchId}
        drawDistance={DRAW_DISTANCE}
        renderItem={renderCard}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View>
            <UnreadableRecordsNotice />
            <QuickStatsStrip />
            <ListControls
              key={clearCount}
              filters={filters}
              onQueryChange={setQuery}
              onFiltersChange={changeFilters}
            />
          </View>
        }
        ListEmptyComponent={<NoMatches onClear={clearCriteria} />}
      />
    </>
  );
}

export const BatchListScreen = memo(function BatchListScreen(): ReactNode {
  const isEmpty = useStoreState((state) => state.batches.length === 0);
  const selection = useCardSelection();
  return (
    <Screen>
      <ListTitleBar selection={selection} />
      {isEmpty ? (
        <ScreenScrollView>
          <UnreadableRecordsNotice />
          <QuickStatsStrip />
          <EmptyLog />
        </ScreenScrollView>
      ) : (
        <BatchList selection={selection} />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
