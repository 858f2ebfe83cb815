import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/services/services-context';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/theme';
import { createThemedStyles } from '@/theme/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

export interface SegmentedControlProps<Value extends string> {
  label: string;
  /** Maps each value to its label, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value: selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {(Object.keys(options) as Value[]).map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={options[value]}
            aria-checked={isSelected}
            onPress={() => {
              haptics.play('selection');
              onChange(value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="secondary"
                color={isSelected ? 'text' : 'textMuted'}
                isBold
                isCentered
                maxFontSizeMultiplier={1.4}
              >
                {options[value]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, minWidth: 48, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control - 3,
  },
  selected: {
    backgroundColor: scheme === 'light' ? colors.surface : colors.background,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)',
  },
}));
