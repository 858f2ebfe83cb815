import type { ReactNode } from 'react';
import { type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { Chip, ChipGroup } from '../chip';
import { SegmentedControl } from '../segmented-control';
import { Field } from './field';
import type { FormControl } from './use-parsed-form';

interface ChoiceFieldProps<Values extends FieldValues, Parsed> {
  control: FormControl<Values, Parsed>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Maps each value to its label, in display order. */
  options: Record<string, string>;
}

/** One of two or three values. */
export function SegmentedField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Values, Parsed>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <Field label={label} hint={hint}>
      <SegmentedControl<string>
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

/** One of more values than fit in a segmented control. */
export function ChipField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Values, Parsed>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <ChipGroup>
        {Object.entries(options).map(([value, optionLabel]) => (
          <Chip
            key={value}
            role="radio"
            label={optionLabel}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
