import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BatchRoute } from '@/components/batch-route';
import { Divider } from '@/components/card';
import { DateField } from '@/components/form/date-field';
import { FormScreen } from '@/components/form/form-screen';
import { NumberField, TextField } from '@/components/form/text-field';
import { useParsedForm } from '@/components/form/use-parsed-form';
import { Text } from '@/components/text';
import type { Batch } from '@/domain/batch';
import { MAX_SCORE } from '@/domain/competition-entries';
import { upsertRecord } from '@/domain/records';
import { updateBatch } from '@/store/batch-actions';
import { deleteChildRecord } from '@/store/child-record-actions';
import { useStore, useToday } from '@/store/hooks';

import { AwardField } from './award-field';
import {
  type CompetitionEntryFields,
  createEntryValues,
  parseEntry,
  toEntryValues,
} from './competition-entry-values';

function CompetitionEntryForm({ batch, entryId }: { batch: Batch; entryId?: string }): ReactNode {
  const store = useStore();
  const today = useToday();
  const entry = batch.competitionEntries.find(({ id }) => id === entryId);
  const form = useParsedForm(
    entry ? toEntryValues(entry) : createEntryValues(batch, today),
    parseEntry,
  );
  const { control } = form;

  function saveEntry(fields: CompetitionEntryFields): Promise<Batch> {
    const id = entry?.id ?? store.services.system.createId();
    return updateBatch(store, batch.id, (current) => ({
      ...current,
      competitionEntries: upsertRecord(current.competitionEntries, { id, ...fields }),
    }));
  }

  return (
    <FormScreen
      title="Competition"
      form={form}
      save={saveEntry}
      savedMessage="Entry saved"
      deletion={
        entry && {
          label: 'Delete entry',
          question: 'Delete this competition entry?',
          perform: () => deleteChildRecord(store, batch.id, 'competitionEntries', entry.id),
        }
      }
    >
      <TextField
        control={control}
        name="competition"
        label="Competition name"
        placeholder="Club night, county show, nationals…"
        autoCapitalize="words"
      />
      <DateField control={control} name="date" label="Date" />
      <TextField
        control={control}
        name="category"
        label="Category"
        placeholder="Code and name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="specialIngredients"
        label="Special ingredients"
        placeholder="Fruit, spice, wood…"
        multiline
        minLineCount={1}
      />
      <Divider />
      <Text variant="title" role="heading">
        After judging
      </Text>
      <NumberField control={control} name="score" label="Score" suffix={`out of ${MAX_SCORE}`} />
      <AwardField form={form} />
      <TextField
        control={control}
        name="feedback"
        label="Judges’ feedback"
        placeholder="What did the score sheets say?"
        multiline
        minLineCount={3}
      />
    </FormScreen>
  );
}

export function CompetitionEntryScreen(): ReactNode {
  const { batchId, entryId } = useLocalSearchParams<{ batchId?: string; entryId?: string }>();
  return (
    <BatchRoute batchId={batchId}>
      {(batch) => <CompetitionEntryForm batch={batch} entryId={entryId} />}
    </BatchRoute>
  );
}
