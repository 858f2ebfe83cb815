import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { SegmentedField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field';
import { NumberField, TextField } from '@/components/form/text-field';
import type { Method } from '@/domain/batch';
import { METHOD_LABELS } from '@/domain/labels';

import { useBatchForm } from './batch-form-context';
import { StyleField } from './style-field';

const SIZE_UNIT_LABELS = { L: 'Litres', gal: 'US gal' };

const METHOD_EXPLANATIONS: Record<Method, string> = {
  extract: 'From a kit, or from malt syrup or powder.',
  partial: 'Some mashed grain, topped up with extract.',
  allgrain: 'All the sugar comes from grain that you mash.',
};

function MethodField(): ReactNode {
  const { form, isGuided } = useBatchForm();
  const method = useWatch({ control: form.control, name: 'method' });
  return (
    <SegmentedField
      control={form.control}
      name="method"
      label="Method"
      options={METHOD_LABELS}
      hint={isGuided ? METHOD_EXPLANATIONS[method] : undefined}
    />
  );
}

export function BasicsFields(): ReactNode {
  const { control } = useBatchForm().form;
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="What will you call it?"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <StyleField />
      <MethodField />
      <FieldRow>
        <NumberField control={control} name="batchSize" label="Batch size" />
        <SegmentedField control={control} name="sizeUnit" label="Unit" options={SIZE_UNIT_LABELS} />
      </FieldRow>
    </>
  );
}
