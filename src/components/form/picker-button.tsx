import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme/theme';
import { useTheme } from '@/theme/use-theme';

import { Text } from '../text';
import { Touchable } from '../touchable';
import { useControlStyles } from './field';

interface PickerButtonProps {
  label: string;
  /** Null displays `placeholder`. */
  valueText: string | null;
  placeholder: string;
  icon: LucideIcon;
  isOpen?: boolean;
  isInvalid?: boolean;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon: Icon,
  isOpen = false,
  isInvalid = false,
  onPress,
  onClear,
}: PickerButtonProps): ReactNode {
  const { colors } = useTheme();
  const controlStyles = useControlStyles();
  const isClearable = onClear !== undefined && valueText !== null;
  return (
    <View
      style={[
        controlStyles.frame,
        isOpen && controlStyles.focused,
        isInvalid && controlStyles.invalid,
      ]}
    >
      <Touchable
        aria-label={`${label}, ${valueText ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={styles.button}
      >
        <Text color={valueText === null ? 'textMuted' : 'text'} style={styles.value}>
          {valueText ?? placeholder}
        </Text>
        {isClearable ? null : <Icon size={19} color={colors.textMuted} />}
      </Touchable>
      {isClearable ? (
        <Touchable
          aria-label={`Clear ${label.toLowerCase()}`}
          onPress={onClear}
          style={styles.clear}
        >
          <X size={18} color={colors.textMuted} />
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 45,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  value: { flex: 1 },
  clear: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
