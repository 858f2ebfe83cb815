import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/card';
import { ChoiceCard } from '@/components/choice-card';
import { Text, type TextColor } from '@/components/text';
import type { ImportMode, ImportPlan } from '@/domain/merge';

const MODE_TEXTS: Record<ImportMode, { title: string; description: string }> = {
  merge: {
    title: 'Merge',
    description: 'Adds to your log. A batch that’s newer on this phone is skipped.',
  },
  replace: {
    title: 'Replace',
    description: 'Makes your log and settings match the backup.',
  },
};

interface PlanCardProps {
  mode: ImportMode;
  plan: ImportPlan;
  isSelected: boolean;
  onSelect: () => void;
}

/** One way to import, with the number of batches that it would add, update, skip and remove. */
export function PlanCard({ mode, plan, ...selection }: PlanCardProps): ReactNode {
  const changes: { label: string; count: number; color: TextColor }[] = [
    { label: 'Add', count: plan.addedCount, color: 'text' },
    { label: 'Update', count: plan.updatedCount, color: 'text' },
    { label: 'Skip', count: plan.skippedCount, color: 'text' },
    { label: 'Remove', count: plan.removedBatches.length, color: 'danger' },
  ];
  const spokenDetail = changes.map(({ label, count }) => `${label} ${count}`).join(', ');
  return (
    <ChoiceCard {...MODE_TEXTS[mode]} spokenDetail={spokenDetail} {...selection}>
      <Divider />
      <View style={styles.changes}>
        {changes.map(({ label, count, color }) => (
          <View key={label} style={styles.change}>
            <Text variant="title" color={count > 0 ? color : 'textMuted'} isCentered>
              {count}
            </Text>
            <Text variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  changes: { flexDirection: 'row', flexWrap: 'wrap' },
  change: { flexGrow: 1, minWidth: '25%' },
});
