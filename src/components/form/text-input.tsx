import { type ComponentRef, type ReactNode, type Ref, useState } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  View,
} from 'react-native';

import { spacing } from '@/theme/theme';
import { useTheme } from '@/theme/use-theme';

import { Text } from '../text';
import { useControlStyles } from './field';

export interface TextInputProps extends Omit<NativeTextInputProps, 'style' | 'onBlur' | 'onFocus'> {
  label: string;
  /** A unit displayed after the text. */
  suffix?: string;
  isInvalid?: boolean;
  /** The minimum height of a multiline input, in lines. */
  minLineCount?: number;
  onFocus?: () => void;
  onBlur?: () => void;
  ref?: Ref<ComponentRef<typeof NativeTextInput>>;
}

const LINE_HEIGHT = 21;

/** A framed input that is not bound to a form. `label` is spoken, not displayed. */
export function TextInput({
  label,
  suffix,
  isInvalid = false,
  minLineCount = 2,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const controlStyles = useControlStyles();
  const [isFocused, setIsFocused] = useState(false);
  const multilineStyle = [styles.multiline, { minHeight: minLineCount * LINE_HEIGHT + spacing.xl }];
  return (
    <View
      style={[
        controlStyles.frame,
        isFocused && controlStyles.focused,
        isInvalid && controlStyles.invalid,
      ]}
    >
      <NativeTextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, inputProps.multiline && multilineStyle, { color: colors.text }]}
        {...inputProps}
      />
      {suffix ? (
        <Text color="textMuted" style={styles.suffix}>
          {suffix}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 45,
    paddingHorizontal: spacing.md,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { paddingTop: spacing.md, paddingBottom: spacing.md, textAlignVertical: 'top' },
  suffix: { paddingRight: spacing.md },
});
