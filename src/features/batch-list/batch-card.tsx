import Trophy from 'lucide-react-native/icons/trophy';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { BatchThumbnail } from '@/components/batch-thumbnail';
import { Card } from '@/components/card';
import { CheckCircle } from '@/components/check-circle';
import { RatingStars } from '@/components/rating-stars';
import { StatusChip } from '@/components/status-chip';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { Batch } from '@/domain/batch';
import { formatRating } from '@/domain/format-figures';
import { useDateFormatter, useStoreState, useToday } from '@/store/hooks';
import { spacing } from '@/theme/theme';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { buildCardContent } from './card-content';
import { CardFooter } from './card-footer';

interface BatchCardProps {
  batch: Batch;
  /** Null outside selection mode. */
  isSelected: boolean | null;
  onPress: (batchId: string) => void;
  onLongPress: (batchId: string) => void;
}

export const BatchCard = memo(function BatchCard({
  batch,
  isSelected,
  onPress,
  onLongPress,
}: BatchCardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const content = buildCardContent(batch, {
    today: useToday(),
    dates: useDateFormatter(),
    gravityUnit: useStoreState((state) => state.settings.gravityUnit),
  });
  const isSelecting = isSelected !== null;

  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected ?? undefined}
        onPress={() => onPress(batch.id)}
        onLongPress={() => onLongPress(batch.id)}
        style={styles.summary}
      >
        <BatchThumbnail batch={batch} size={68} />
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <Text variant="cardTitle" numberOfLines={2} style={styles.name}>
              {batch.name}
            </Text>
            {content.abvText ? <Text variant="cardTitle">{content.abvText}</Text> : null}
          </View>
          <Text variant="secondary" color="textMuted" numberOfLines={1}>
            {content.subtitle}
          </Text>
          <View style={styles.statusLine}>
            <StatusChip status={content.status} />
            {content.timingText ? (
              <Text variant="secondary" color="textMuted">
                {content.timingText}
              </Text>
            ) : null}
            {content.rating === null ? null : (
              <View
                role="img"
                aria-label={`Rated ${formatRating(content.rating)}`}
                style={styles.inline}
              >
                <RatingStars rating={content.rating} />
                <Text variant="secondary" isBold>
                  {formatRating(content.rating)}
                </Text>
              </View>
            )}
          </View>
          {content.award ? (
            <View style={[styles.inline, styles.award]}>
              <Trophy size={14} color={colors.star} />
              <Text variant="caption" isBold numberOfLines={1} style={styles.name}>
                {content.award}
              </Text>
            </View>
          ) : null}
        </View>
        {isSelecting ? (
          <CheckCircle label={batch.name} isChecked={isSelected} color={colors.accent} />
        ) : null}
      </Touchable>
      <CardFooter batch={batch} content={content} isSelecting={isSelecting} />
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0, gap: 0, marginBottom: spacing.md },
  selected: { borderColor: colors.accent },
  summary: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1 },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  award: { marginTop: 6 },
}));
