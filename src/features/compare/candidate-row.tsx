import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BatchThumbnail } from '@/components/batch-thumbnail';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { Batch } from '@/domain/batch';
import { useDateFormatter } from '@/store/hooks';
import { spacing } from '@/theme/theme';
import { useTheme } from '@/theme/use-theme';

export function CandidateRow({ batch, onPress }: { batch: Batch; onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  const { formatDate } = useDateFormatter();
  const date = batch.brewDate ? formatDate(batch.brewDate, 'shortWithYear') : 'No brew date';
  const detail = batch.style ? `${date} · ${batch.style}` : date;
  return (
    <Touchable aria-label={`Add ${batch.name}, ${detail}`} onPress={onPress} style={styles.row}>
      <BatchThumbnail batch={batch} size={48} />
      <View style={styles.text}>
        <Text variant="cardTitle" numberOfLines={2}>
          {batch.name}
        </Text>
        <Text variant="secondary" color="textMuted" numberOfLines={1}>
          {detail}
        </Text>
      </View>
      <Plus size={21} color={colors.accent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
  text: { flex: 1 },
});
