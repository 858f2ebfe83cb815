import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import TestTube from 'lucide-react-native/icons/test-tube';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { BatchRoute } from '@/components/batch-route';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { TopBar } from '@/components/headers';
import { IconButton } from '@/components/icon-button';
import { openSheet } from '@/components/navigation';
import { Screen, ScreenScrollView, useContentInsets } from '@/components/screen';
import { Text } from '@/components/text';
import type { Batch } from '@/domain/batch';
import { formatCount } from '@/domain/format-figures';
import { getCorrectedReadings } from '@/domain/gravity-curve';
import { spacing } from '@/theme/theme';

import { ReadingRow } from './reading-row';

/** Anchoring would leave a new reading above the visible area. */
const NO_SCROLL_ANCHORING = { disabled: true };

function ReadingList({ batch }: { batch: Batch }): ReactNode {
  const contentInsets = useContentInsets();
  const newestFirst = useMemo(() => [...getCorrectedReadings(batch)].reverse(), [batch]);
  const addReading = (): void => openSheet('reading', { batchId: batch.id });

  return (
    <Screen>
      <TopBar
        title="Readings"
        trailing={<IconButton icon={Plus} label="Add reading" onPress={addReading} />}
      />
      {newestFirst.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            icon={TestTube}
            title="No readings yet"
            message={`Log the gravity of ${batch.name} every few days to follow its fermentation.`}
          >
            <Button label="Add the first reading" onPress={addReading} />
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <FlashList
          data={newestFirst}
          keyExtractor={({ reading }) => reading.id}
          renderItem={({ item }) => <ReadingRow batchId={batch.id} correctedReading={item} />}
          ListHeaderComponent={
            <Text variant="secondary" color="textMuted" style={styles.header}>
              {batch.name} · {formatCount(newestFirst.length, 'reading')}
            </Text>
          }
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          contentContainerStyle={contentInsets}
        />
      )}
    </Screen>
  );
}

export function ReadingListScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BatchRoute batchId={id}>{(batch) => <ReadingList batch={batch} />}</BatchRoute>;
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
