import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MenuItem } from '@/services/native-views';
import { useServices } from '@/services/services-context';
import { MIN_TOUCH_SIZE } from '@/theme/theme';
import { useTheme } from '@/theme/use-theme';

import { Touchable } from './touchable';

interface IconCircleProps {
  icon: LucideIcon;
  variant?: 'primary' | 'secondary' | 'plain';
}

function IconCircle({ icon: Icon, variant = 'secondary' }: IconCircleProps): ReactNode {
  const { colors } = useTheme();
  const [backgroundColor, color] = {
    primary: [colors.accent, colors.onAccent],
    secondary: [colors.surfaceMuted, colors.text],
    plain: ['transparent', colors.accent],
  }[variant];
  return (
    <View style={[styles.circle, { backgroundColor }]}>
      <Icon size={21} color={color} />
    </View>
  );
}

interface IconButtonProps extends IconCircleProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({ label, onPress, isDisabled, ...circle }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()}>
      <IconCircle {...circle} />
    </Touchable>
  );
}

interface MenuButtonProps extends IconCircleProps {
  label: string;
  items: readonly MenuItem[];
}

/** An icon button that opens a native menu. */
export function MenuButton({ label, items, ...circle }: MenuButtonProps): ReactNode {
  const { Menu } = useServices().views;
  return (
    <Menu accessibilityLabel={label} items={items}>
      <IconCircle {...circle} />
    </Menu>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
