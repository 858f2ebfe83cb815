import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Batch } from '@/domain/batch';
import { useDateFormatter } from '@/store/hooks';
import { spacing } from '@/theme/theme';

import { BatchThumbnail } from './batch-thumbnail';
import { Text } from './text';
import { Touchable } from './touchable';

interface BatchRowProps {
  batch: Batch;
  /** A verb that a screen reader says before the batch's name. */
  actionLabel?: string;
  onPress: () => void;
  /** Displayed at the end of the row. */
  children?: ReactNode;
}

/** A batch in a list to choose from. */
export function BatchRow({ batch, actionLabel, onPress, children }: BatchRowProps): ReactNode {
  const { formatDate } = useDateFormatter();
  const date = batch.brewDate ? formatDate(batch.brewDate, 'shortWithYear') : 'No brew date';
  const detail = batch.style ? `${batch.style} · ${date}` : date;
  return (
    <Touchable
      aria-label={actionLabel && `${actionLabel} ${batch.name}, ${detail}`}
      onPress={onPress}
      style={styles.row}
    >
      <BatchThumbnail batch={batch} size={48} />
      <View style={styles.text}>
        <Text variant="cardTitle" numberOfLines={2}>
          {batch.name}
        </Text>
        <Text variant="secondary" color="textMuted" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
  text: { flex: 1 },
});
