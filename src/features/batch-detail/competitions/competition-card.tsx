import Share from 'lucide-react-native/icons/share';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { openSheet } from '@/components/navigation';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { CompetitionEntry } from '@/domain/batch';
import { MAX_SCORE } from '@/domain/competition-entries';
import { useDateFormatter, useToday } from '@/store/hooks';
import { spacing } from '@/theme/theme';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

const MAX_TEXT_LINE_COUNT = 5;

function AwardBadge({ award }: { award: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.badge}>
      <Trophy size={15} color={colors.accent} />
      <Text variant="secondary" color="accent" isBold numberOfLines={2} style={styles.award}>
        {award}
      </Text>
    </View>
  );
}

function LabeledText({ label, text }: { label: string; text: string }): ReactNode {
  if (text === '') return null;
  return (
    <Text numberOfLines={MAX_TEXT_LINE_COUNT}>
      <Text variant="secondary" color="textMuted">{`${label}  `}</Text>
      {text}
    </Text>
  );
}

interface CompetitionCardProps {
  batchId: string;
  entry: CompetitionEntry;
}

/** Opens the entry's sheet. Until there is a result, it also offers the text for the entry form. */
export function CompetitionCard({ batchId, entry }: CompetitionCardProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { formatDay } = useDateFormatter();
  const { competition, date, category, specialIngredients, score, award, feedback } = entry;
  const routeParams = { batchId, entryId: entry.id };
  const hasResult = score !== null || award !== '' || feedback !== '';

  return (
    <Card>
      <Touchable
        accessibilityHint="Edits the entry"
        onPress={() => openSheet('competition-entry', routeParams)}
        style={styles.content}
      >
        <View style={styles.header}>
          <View style={styles.heading}>
            <Text variant="cardTitle">{competition}</Text>
            <Text variant="secondary" color="textMuted" numberOfLines={3}>
              {[formatDay(date), category].filter(Boolean).join(' · ')}
            </Text>
          </View>
          {score === null ? null : (
            <View style={styles.score}>
              <Text variant="metric">{score}</Text>
              <Text variant="caption" color="textMuted">{`out of ${MAX_SCORE}`}</Text>
            </View>
          )}
        </View>
        {award ? <AwardBadge award={award} /> : null}
        <LabeledText label="Special ingredients" text={specialIngredients} />
        <LabeledText label="Judges" text={feedback} />
        {!hasResult && date < today ? (
          <Text variant="secondary" color="accent" isBold>
            Add the result
          </Text>
        ) : null}
      </Touchable>
      {!hasResult && date >= today ? (
        <View>
          <Divider />
          <Button
            variant="link"
            isCompact
            icon={Share}
            label="Share entry details"
            accessibilityLabel={`Share entry details for ${competition}`}
            onPress={() => openSheet('share', routeParams)}
            style={styles.shareButton}
          />
        </View>
      ) : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, getTint }) => ({
  content: { gap: spacing.sm },
  header: { flexDirection: 'row', gap: spacing.md },
  heading: { flex: 1, gap: 2 },
  score: { alignItems: 'flex-end' },
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: getTint(colors.accent),
  },
  award: { flexShrink: 1 },
  shareButton: { alignSelf: 'flex-start', marginBottom: -spacing.md },
}));
