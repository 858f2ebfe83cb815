import { useEffect, useMemo, useRef } from 'react';
import {
  type Control,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';

import type { FormResult } from '@/domain/field-parsers';

export interface ParsedForm<Values extends FieldValues, Parsed> extends Omit<
  UseFormReturn<Values, unknown, Parsed>,
  'formState'
> {
  /** Parses the current values without displaying errors, and so without rendering any field. */
  parseValues: () => FormResult<Parsed>;
}
export type FormControl<Values extends FieldValues, Parsed> = Control<Values, unknown, Parsed>;

/**
 * Holds a form's text as typed. `parse` validates a field after its first blur, and all fields on
 * save. Only a field's own component re-renders while it is edited.
 */
export function useParsedForm<Values extends FieldValues, Parsed>(
  defaultValues: Values,
  parse: (values: Values) => FormResult<Parsed>,
): ParsedForm<Values, Parsed> {
  const form = useForm<Values, unknown, Parsed>({
    defaultValues: defaultValues as DefaultValues<Values>,
    mode: 'onTouched',
    resolver: (values) => {
      const result = parse(values);
      if (result.isValid) return { values: result.value, errors: {} };
      const errors = Object.entries(result.messages).map(([name, message]) => [
        name,
        { type: 'validate', message },
      ]);
      return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Values> };
    },
  });

  const latestParse = useRef(parse);
  useEffect(() => {
    latestParse.current = parse;
  });
  return useMemo(
    () => ({ ...form, parseValues: () => latestParse.current(form.getValues()) }),
    [form],
  );
}
