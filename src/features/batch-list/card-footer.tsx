import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { getMilestoneColor, MILESTONE_ICONS } from '@/components/milestone-appearance';
import { openSheet } from '@/components/navigation';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import type { Batch } from '@/domain/batch';
import { spacing } from '@/theme/theme';
import { useTheme } from '@/theme/use-theme';

import type { CardContent, NextStep } from './card-content';

function NextStepLine({ kind, label, timing, isOverdue }: NextStep): ReactNode {
  const theme = useTheme();
  const Icon = MILESTONE_ICONS[kind];
  return (
    <>
      <Icon size={16} color={isOverdue ? theme.colors.danger : getMilestoneColor(kind, theme)} />
      <Text variant="secondary" color="textMuted" numberOfLines={2} style={styles.stepText}>
        {label}{' '}
        <Text variant="secondary" color={isOverdue ? 'danger' : 'text'} isBold>
          {timing}
        </Text>
      </Text>
    </>
  );
}

interface CardFooterProps {
  batch: Batch;
  content: CardContent;
  isSelecting: boolean;
}

/** Fermentation progress, the next milestone and the shortcut for logging a reading. */
export function CardFooter({ batch, content, isSelecting }: CardFooterProps): ReactNode {
  const { progress, nextStep, status } = content;
  const canAddReading = status === 'brewing' || status === 'fermenting';
  if (progress === null && nextStep === null && !canAddReading) return null;
  return (
    <View style={styles.footer}>
      {progress === null ? null : <ProgressBar label="Fermentation progress" fraction={progress} />}
      <View style={styles.line}>
        <View style={styles.step}>{nextStep ? <NextStepLine {...nextStep} /> : null}</View>
        {canAddReading ? (
          <Button
            variant="link"
            isCompact
            icon={Plus}
            label="Add reading"
            accessibilityLabel={`Add reading to ${batch.name}`}
            isDisabled={isSelecting}
            onPress={() => openSheet('reading', { batchId: batch.id })}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  step: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: spacing.sm,
    paddingBottom: 10,
  },
  stepText: { flexShrink: 1 },
});
