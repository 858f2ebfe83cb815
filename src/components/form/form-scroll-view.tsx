import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/theme/theme';

import { useContentInsets } from '../screen';

/** Leaves room above the keyboard for a footer and for the focused field's message. */
const KEYBOARD_CLEARANCE = 140;

/** Scrolls the focused field into view above the keyboard. */
export function FormScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.content, useContentInsets()]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingTop: spacing.xs } });
