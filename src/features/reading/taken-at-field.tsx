import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { startOfMinute } from 'date-fns/startOfMinute';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { DatePicker } from '@/components/form/date-picker';
import { Field, FieldRow } from '@/components/form/field';
import { PickerButton } from '@/components/form/picker-button';
import {
  getCalendarDateOf,
  toCalendarDate,
  toLocalDateTime,
  toLocalInstant,
} from '@/domain/calendar-date';
import { useDateFormatter, useToday } from '@/store/hooks';

import type { ReadingControl } from './reading-fields';

type PickerMode = 'date' | 'time';

const PICKER_LABELS: Record<PickerMode, string> = { date: 'Date picker', time: 'Time picker' };

/** The picker is below both buttons, because an inline iOS picker needs the full width. */
export function TakenAtField({ control }: { control: ReadingControl }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'takenAt' });
  const today = useToday();
  const { formatDay, formatTime } = useDateFormatter();
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);
  const date = getCalendarDateOf(field.value);
  const instant = parseISO(field.value);

  function getButtonProps(mode: PickerMode): {
    isOpen: boolean;
    isInvalid: boolean;
    onPress: () => void;
  } {
    const isOpen = pickerMode === mode;
    return {
      isOpen,
      isInvalid: fieldState.invalid,
      onPress: () => setPickerMode(isOpen ? null : mode),
    };
  }

  /** Each picker changes only its own part of the value. */
  function applyPickedInstant(pickedInstant: Date): void {
    field.onChange(
      pickerMode === 'date'
        ? toCalendarDate(pickedInstant) + field.value.slice(date.length)
        : date + toLocalDateTime(startOfMinute(pickedInstant)).slice(date.length),
    );
    field.onBlur();
  }

  return (
    <Field label="Taken" errorMessage={fieldState.error?.message}>
      <FieldRow>
        <PickerButton
          label="Date"
          valueText={date === today ? 'Today' : formatDay(date)}
          placeholder="Choose a date"
          icon={Calendar}
          {...getButtonProps('date')}
        />
        <PickerButton
          label="Time"
          valueText={formatTime(instant)}
          placeholder="Choose a time"
          icon={Clock}
          {...getButtonProps('time')}
        />
      </FieldRow>
      {pickerMode ? (
        <DatePicker
          key={pickerMode}
          accessibilityLabel={PICKER_LABELS[pickerMode]}
          mode={pickerMode}
          value={instant}
          maximumDate={pickerMode === 'date' ? endOfDay(toLocalInstant(today)) : undefined}
          onChange={applyPickedInstant}
          onClose={() => setPickerMode(null)}
        />
      ) : null}
    </Field>
  );
}
