import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BatchThumbnail } from '@/components/batch-thumbnail';
import { RowCard } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { openBatch } from '@/components/navigation';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { Batch } from '@/domain/batch';
import { useDateFormatter } from '@/store/hooks';
import { spacing } from '@/theme/theme';

import { BatchMarker, getMarkerLetter } from './batch-marker';

interface SelectedBatchesProps {
  batches: readonly Batch[];
  onRemove: (batch: Batch) => void;
}

export function SelectedBatches({ batches, onRemove }: SelectedBatchesProps): ReactNode {
  const { formatDate } = useDateFormatter();
  return (
    <RowCard>
      {batches.map((batch, index) => {
        const date = batch.brewDate ? formatDate(batch.brewDate, 'shortWithYear') : 'No brew date';
        const spokenName = `${getMarkerLetter(index)}, ${batch.name}`;
        return (
          <View key={batch.id} style={styles.row}>
            <Touchable
              aria-label={`${spokenName}, ${date}`}
              onPress={() => openBatch(batch.id)}
              style={styles.batch}
            >
              <BatchMarker batchIndex={index} />
              <BatchThumbnail batch={batch} size={44} />
              <View style={styles.text}>
                <Text variant="cardTitle" numberOfLines={3}>
                  {batch.name}
                </Text>
                <Text variant="secondary" color="textMuted">
                  {date}
                </Text>
              </View>
            </Touchable>
            <IconButton
              icon={X}
              variant="plain"
              label={`Remove ${spokenName}`}
              onPress={() => onRemove(batch)}
            />
          </View>
        );
      })}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  batch: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
