import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { Platform } from 'react-native';

import { type CalendarDate, toCalendarDate, toLocalInstant } from '@/domain/calendar-date';
import { useDateFormatter, useToday } from '@/store/hooks';

import { DatePicker } from './date-picker';
import { Field } from './field';
import { PickerButton } from './picker-button';
import type { FormControl } from './use-parsed-form';

interface DateInputProps {
  label: string;
  value: CalendarDate | null;
  hint?: string;
  errorMessage?: string;
  maximumDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
  onClear?: () => void;
}

/** A labelled date control that is not bound to a form. */
export function DateInput({
  label,
  value,
  hint,
  errorMessage,
  maximumDate,
  onChange,
  onClear,
}: DateInputProps): ReactNode {
  const today = useToday();
  const { formatDate, formatDay } = useDateFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const valueText =
    value === today ? `Today, ${formatDate(value, 'short')}` : value && formatDay(value);
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <PickerButton
        label={label}
        valueText={valueText}
        placeholder="Choose a date"
        icon={Calendar}
        isOpen={isOpen}
        isInvalid={errorMessage !== undefined}
        onPress={() => {
          // An inline picker reports only changes, so the day that it opens on must be the value.
          // Android's dialog reports its day on OK, and Cancel must leave the field empty.
          if (value === null && Platform.OS !== 'android') onChange(today);
          setIsOpen(!isOpen);
        }}
        onClear={
          onClear &&
          (() => {
            setIsOpen(false);
            onClear();
          })
        }
      />
      {isOpen ? (
        <DatePicker
          accessibilityLabel={`${label} picker`}
          mode="date"
          value={toLocalInstant(value ?? today, 12)}
          maximumDate={maximumDate === undefined ? undefined : toLocalInstant(maximumDate, 23)}
          onChange={(instant) => onChange(toCalendarDate(instant))}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </Field>
  );
}

interface DateFieldProps<Values extends FieldValues, Parsed> extends Pick<
  DateInputProps,
  'label' | 'hint' | 'maximumDate'
> {
  control: FormControl<Values, Parsed>;
  name: FieldPathByValue<Values, CalendarDate>;
}

export function DateField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...inputProps
}: DateFieldProps<Values, Parsed>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateInput
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChange={field.onChange}
      {...inputProps}
    />
  );
}
