import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import type { DatePickerProps } from '@/services/native-views';

const IOS_DISPLAY_BY_MODE = { date: 'inline', time: 'spinner' } as const;

/**
 * An inline calendar or wheel on iOS, and a dialog on Android. `value` and the reported date are in
 * local time on both: the library converts to and from the UTC days of Material's date picker.
 */
export function DatePicker({
  accessibilityLabel,
  mode,
  value,
  maximumDate,
  accentColor,
  colorScheme,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  const commonProps = { mode, value, maximumDate, accentColor, themeVariant: colorScheme };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...commonProps}
        presentation="dialog"
        onValueChange={(_event, date) => {
          onChange(date);
          onClose();
        }}
        onDismiss={onClose}
      />
    );
  }

  return (
    <View role="group" accessibilityLabel={accessibilityLabel}>
      <DateTimePicker
        {...commonProps}
        display={IOS_DISPLAY_BY_MODE[mode]}
        onValueChange={(_event, date) => onChange(date)}
      />
    </View>
  );
}
