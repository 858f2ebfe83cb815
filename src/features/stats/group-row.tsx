import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RatingStars } from '@/components/rating-stars';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { BatchGroup } from '@/domain/batch-groups';
import { formatRating } from '@/domain/format-figures';
import { spacing } from '@/theme/theme';

import { useShowGroup } from './group-sheet';

interface GroupRowProps {
  group: BatchGroup & { rating: number | null };
  detail: string;
}

/** A style or a yeast with its average rating. Pressing it lists its batches. */
export function GroupRow({ group, detail }: GroupRowProps): ReactNode {
  const showGroup = useShowGroup();
  const { name, rating } = group;
  const spokenRating = rating === null ? 'not rated' : `${formatRating(rating)} out of 5`;
  return (
    <Touchable
      aria-label={`${name}, ${detail}, ${spokenRating}`}
      onPress={() => showGroup(group)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text numberOfLines={5}>{name}</Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </View>
      <View style={styles.rating}>
        <Text variant="cardTitle" color={rating === null ? 'textMuted' : 'text'}>
          {formatRating(rating)}
        </Text>
        {rating === null ? null : <RatingStars rating={rating} starSize={12} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  text: { flex: 1 },
  rating: { alignItems: 'flex-end' },
});
