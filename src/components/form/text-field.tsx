import type { ReactNode } from 'react';
import {
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { Platform } from 'react-native';

import type { GravityUnit } from '@/domain/settings';

import { Field } from './field';
import { TextInput, type TextInputProps } from './text-input';
import type { FormControl } from './use-parsed-form';

interface TextFieldProps<Values extends FieldValues, Parsed> extends Omit<
  TextInputProps,
  'value' | 'onChangeText' | 'onBlur' | 'isInvalid' | 'ref'
> {
  control: FormControl<Values, Parsed>;
  name: FieldPathByValue<Values, string>;
  hint?: string;
  /** Fields to validate again when this one changes. */
  dependentNames?: FieldPath<Values>[];
}

export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  hint,
  dependentNames,
  ...inputProps
}: TextFieldProps<Values, Parsed>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { deps: dependentNames } });
  return (
    <Field label={inputProps.label} hint={hint} errorMessage={error?.message}>
      <TextInput
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={error !== undefined}
        accessibilityHint={error?.message ?? hint}
        {...inputProps}
      />
    </Field>
  );
}

/** The iOS decimal pad has no minus key. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function NumberField<Values extends FieldValues, Parsed>({
  isSigned = false,
  ...fieldProps
}: TextFieldProps<Values, Parsed> & { isSigned?: boolean }): ReactNode {
  return (
    <TextField
      keyboardType={isSigned ? SIGNED_KEYBOARD : 'decimal-pad'}
      autoCorrect={false}
      // The iOS decimal pad has no key that closes it. This adds a button above it.
      inputAccessoryViewButtonLabel="Done"
      {...fieldProps}
    />
  );
}

/** Parse its text with `parseGravityField`. */
export function GravityField<Values extends FieldValues, Parsed>({
  unit,
  ...fieldProps
}: TextFieldProps<Values, Parsed> & { unit: GravityUnit }): ReactNode {
  const isPlato = unit === 'plato';
  return <NumberField isSigned={isPlato} suffix={isPlato ? '°P' : undefined} {...fieldProps} />;
}
