import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

import { toCalendarDate } from '@/domain/calendar-date';
import type { DatePickerProps } from '@/services/native-views';

export function DatePicker(props: DatePickerProps): ReactNode {
  const { mode, value, maximumDate, accentColor, colorScheme } = props;
  const parts = { date: toCalendarDate(value), time: lightFormat(value, 'HH:mm') };

  function reportChange(input: HTMLInputElement): void {
    const nextParts = { ...parts, [mode]: input.value };
    const nextValue = parseISO(`${nextParts.date}T${nextParts.time}`);
    if (input.validity.valid && isValid(nextValue)) props.onChange(nextValue);
  }

  return (
    <input
      required
      type={mode}
      aria-label={props.accessibilityLabel}
      className="stand-in-date-picker"
      style={{ colorScheme, borderColor: accentColor }}
      defaultValue={parts[mode]}
      // Excludes the partial years that the input reports while one is being typed.
      min={mode === 'date' ? '1900-01-01' : undefined}
      max={mode === 'date' && maximumDate ? toCalendarDate(maximumDate) : undefined}
      onChange={({ target }) => reportChange(target)}
    />
  );
}
