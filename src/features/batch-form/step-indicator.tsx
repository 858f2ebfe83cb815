import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE } from '@/theme/theme';
import { createThemedStyles } from '@/theme/use-theme';

import { STEPS } from './steps';

interface StepIndicatorProps {
  stepIndex: number;
  onSelect: (stepIndex: number) => void;
}

export function StepIndicator({ stepIndex, onSelect }: StepIndicatorProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.steps}>
      {STEPS.map(({ name }, index) => (
        <Touchable
          key={name}
          role="tab"
          aria-label={name}
          aria-selected={index === stepIndex}
          onPress={() => onSelect(index)}
          style={styles.step}
        >
          <View style={[styles.bar, index <= stepIndex && styles.reachedBar]} />
          <Text
            variant="caption"
            color={index === stepIndex ? 'text' : 'textMuted'}
            isBold={index === stepIndex}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  steps: { flexDirection: 'row', gap: 6, marginBottom: -8 },
  step: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 6 },
  bar: { height: 5, borderRadius: 3, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.accent },
}));
