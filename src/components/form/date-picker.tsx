import type { ReactNode } from 'react';

import type { DatePickerProps } from '@/services/native-views';
import { useServices } from '@/services/services-context';
import { useTheme } from '@/theme/use-theme';

/** The native date or time picker in the app's theme. Mount it to open it. */
export function DatePicker(props: Omit<DatePickerProps, 'accentColor' | 'colorScheme'>): ReactNode {
  const { DatePicker: NativeDatePicker } = useServices().views;
  const { colors, scheme } = useTheme();
  return <NativeDatePicker accentColor={colors.accent} colorScheme={scheme} {...props} />;
}
