import type { ReactNode } from 'react';

import { TextField } from '@/components/form/text-field';

import { useBatchForm } from './batch-form-context';
import { TagsField } from './tags-field';

export function NotesFields(): ReactNode {
  const { control } = useBatchForm().form;
  return (
    <>
      <TagsField />
      <TextField
        control={control}
        name="recipe"
        label="Recipe"
        placeholder="Kit, malts, hops and timings, one to a line"
        multiline
        minLineCount={5}
      />
      <TextField
        control={control}
        name="observations"
        label="Observations"
        placeholder="How did brew day go?"
        multiline
        minLineCount={3}
      />
    </>
  );
}
