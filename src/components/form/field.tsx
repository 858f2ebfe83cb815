import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, spacing } from '@/theme/theme';
import { createThemedStyles } from '@/theme/use-theme';

import { Text } from '../text';

interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
  children: ReactNode;
}

/** The label above a control and the message below it. */
export function Field({ label, hint, errorMessage, children }: FieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="secondary" color="textMuted" isBold>
        {label}
      </Text>
      {children}
      <FieldMessage hint={hint} errorMessage={errorMessage} />
    </View>
  );
}

export function FieldMessage({
  hint,
  errorMessage,
}: Pick<FieldProps, 'hint' | 'errorMessage'>): ReactNode {
  if (errorMessage) {
    return (
      <Text variant="caption" color="danger" role="alert" aria-live="polite">
        {errorMessage}
      </Text>
    );
  }
  return hint ? (
    <Text variant="caption" color="textMuted">
      {hint}
    </Text>
  ) : null;
}

const MIN_COLUMN_WIDTH = 138;

/** Puts fields side by side, or stacks them when the text is too large for that. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.column, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

/** The frame shared by text inputs and picker buttons. */
export const useControlStyles = createThemedStyles(({ colors }) => ({
  frame: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  column: { flexGrow: 1, flexShrink: 1 },
});
