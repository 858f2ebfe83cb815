import type { LucideIcon } from 'lucide-react-native';
import { createContext, type ReactNode, use } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/theme';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { Text, type TextColor } from './text';
import { Touchable } from './touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'onAccent',
  link: 'accent',
  dangerLink: 'danger',
} satisfies Record<string, TextColor>;

/** The `maxFontSizeMultiplier` of button labels. A bar lowers it, because it cannot wrap. */
export const ButtonFontScaleLimit = createContext(2);

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one 'primary' button. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  /** A pill for headers and cards. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  /** For layout only. */
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];
  const iconColor = useTheme().colors[labelColor];
  const maxFontScale = use(ButtonFontScaleLimit);
  const isInlineLink = variant === 'link' && isCompact;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={iconColor} /> : null}
      {Icon && !isBusy ? <Icon size={18} color={iconColor} /> : null}
      <Text
        variant={isCompact ? 'secondary' : 'body'}
        color={labelColor}
        isBold
        isCentered={!isInlineLink}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const LINK_STYLE = {
  minHeight: MIN_TOUCH_SIZE,
  minWidth: MIN_TOUCH_SIZE,
  paddingHorizontal: 0,
  paddingVertical: 0,
};

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control + 4,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceMuted },
  danger: { backgroundColor: colors.danger },
  link: LINK_STYLE,
  dangerLink: LINK_STYLE,
}));
