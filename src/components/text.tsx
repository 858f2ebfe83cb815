import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { DISPLAY_FONT_FAMILY } from '@/theme/theme';
import tokens from '@/theme/tokens.json';
import { useTheme } from '@/theme/use-theme';

const { typography } = tokens;

// Fraunces sets no fontWeight: Android would look for a bold file and fall back to the system font.
const variantStyles = StyleSheet.create({
  largeTitle: {
    fontFamily: DISPLAY_FONT_FAMILY,
    fontSize: typography.largeTitle.size,
    lineHeight: 40,
  },
  metric: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: typography.metric.size, lineHeight: 30 },
  title: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: typography.title.size, lineHeight: 25 },
  cardTitle: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 17, lineHeight: 22 },
  body: { fontSize: typography.body.size, lineHeight: 22 },
  secondary: { fontSize: typography.secondary.size, lineHeight: 19 },
  caption: { fontSize: typography.caption.size, lineHeight: 16 },
});

const styles = StyleSheet.create({
  bold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});

export type TextColor = 'text' | 'textMuted' | 'accent' | 'onAccent' | 'danger' | 'success';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variantStyles;
  color?: TextColor;
  /** For the system-font variants only. */
  isBold?: boolean;
  isCentered?: boolean;
}

/** A nested `Text` does not inherit `variant` or `color`; pass them again. */
export function Text({
  variant = 'body',
  color = 'text',
  isBold,
  isCentered,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'largeTitle' || variant === 'metric' ? 1.4 : 2}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        isBold && styles.bold,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}
