import type { ReactNode } from 'react';
import { Switch as NativeSwitch } from 'react-native';

import { mixColors } from '@/theme/color';
import { useTheme } from '@/theme/use-theme';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, isOn, onChange, isDisabled }: SwitchProps): ReactNode {
  const { colors } = useTheme();
  const offColor = mixColors(colors.surface, colors.textMuted, 0.45);
  return (
    <NativeSwitch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      trackColor={{ true: colors.accent, false: offColor }}
      ios_backgroundColor={offColor}
      thumbColor="#FFFFFF"
    />
  );
}
