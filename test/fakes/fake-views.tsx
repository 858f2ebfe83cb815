import { type ReactNode, useState } from 'react';
import { Pressable, Text, TextInput, View } from 'react-native';

import { loadChartSurface } from '@/platform/chart-surface';
import type { DatePickerProps, MenuProps, NativeViews } from '@/services/native-views';

/** Takes a local `YYYY-MM-DD` or `HH:mm` through `fireEvent.changeText`, then closes. */
function DatePicker({
  accessibilityLabel,
  mode,
  value,
  onChange,
  onClose,
}: DatePickerProps): ReactNode {
  function pickValue(text: string): void {
    const [first = 0, second = 0, third = 0] = text.split(/[-:]/).map(Number);
    const instant = new Date(value);
    if (mode === 'date') instant.setFullYear(first, second - 1, third);
    else instant.setHours(first, second);
    onChange(instant);
    onClose();
  }
  return <TextInput aria-label={accessibilityLabel} onChangeText={pickValue} />;
}

function Menu({ accessibilityLabel, items, children }: MenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <Pressable role="button" aria-label={accessibilityLabel} onPress={() => setIsOpen(true)}>
        {children}
      </Pressable>
      {(isOpen ? items : []).map((item) => (
        <Pressable
          key={item.title}
          role="menuitem"
          aria-selected={item.isSelected}
          onPress={() => {
            setIsOpen(false);
            item.onSelect();
          }}
        >
          <Text>{item.title}</Text>
        </Pressable>
      ))}
    </View>
  );
}

/** Charts use the phone's real surface. */
export const fakeViews: NativeViews = { DatePicker, Menu, loadChartSurface };
