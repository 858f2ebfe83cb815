import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/theme';

import { BeerGlass } from './beer-glass';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { ProgressBar } from './progress-bar';
import { ScreenScrollView } from './screen';
import { Text } from './text';
import type { TaskStatus } from './use-cancelable-task';

interface TaskProgressProps extends TaskStatus {
  message?: string;
  onCancel: () => void;
}

/** Fills a screen, below its top bar, while a long task runs. */
export function TaskProgress({ title, fraction, message, onCancel }: TaskProgressProps): ReactNode {
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={
          <View style={styles.glass}>
            <BeerGlass colorSrm={7} height={112} />
          </View>
        }
        title={title}
        message={message}
      >
        <ProgressBar label={title} fraction={fraction} />
        <Text variant="secondary" color="textMuted" isCentered aria-hidden style={styles.percent}>
          {Math.floor(fraction * 100)}%
        </Text>
        <Button variant="secondary" label="Cancel" onPress={onCancel} />
      </EmptyState>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  glass: { marginBottom: spacing.md },
  percent: { marginBottom: spacing.md, fontVariant: ['tabular-nums'] },
});
