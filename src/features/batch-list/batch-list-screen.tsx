import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { openBatch } from '@/components/navigation';
import { Screen, ScreenScrollView } from '@/components/screen';
import type { Batch } from '@/domain/batch';
import { type BatchCriteria, EMPTY_CRITERIA } from '@/domain/batch-query';
import { useStoreState } from '@/store/hooks';
import { spacing } from '@/theme/theme';

import { ActiveFilters } from './active-filters';
import { BatchCard } from './batch-card';
import { ListControls } from './list-controls';
import { EmptyLog, NoMatches, UnreadableRecordsNotice } from './list-states';
import { ListTitleBar } from './list-title-bar';
import { QuickStatsStrip } from './quick-stats-strip';
import { type CardSelection, useCardSelection } from './use-card-selection';
import { useVisibleBatches } from './use-visible-batches';

// Anchoring would scroll the search field away when the results change.
const NO_SCROLL_ANCHORING = { disabled: true };

function BatchList({ selection }: { selection: CardSelection }): ReactNode {
  const { selectedIds, toggleBatch } = selection;
  const [criteria, setCriteria] = useState(EMPTY_CRITERIA);
  const visibleBatches = useVisibleBatches(criteria);
  const listRef = useRef<FlashListRef<Batch>>(null);
  useScrollToTop(listRef);

  const changeCriteria = (changes: Partial<BatchCriteria>): void =>
    setCriteria((current) => ({ ...current, ...changes }));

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
      <ActiveFilters criteria={criteria} onChange={changeCriteria} />
      <FlashList
        ref={listRef}
        data={visibleBatches}
        keyExtractor={(batch) => batch.id}
        renderItem={renderCard}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View>
            <UnreadableRecordsNotice />
            <QuickStatsStrip />
            <ListControls criteria={criteria} onChange={changeCriteria} />
          </View>
        }
        ListEmptyComponent={<NoMatches onClear={() => setCriteria(EMPTY_CRITERIA)} />}
      />
    </>
  );
}

export function BatchListScreen(): ReactNode {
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
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
