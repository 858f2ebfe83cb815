import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BatchRoute } from '@/components/batch-route';
import { DateField } from '@/components/form/date-field';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { useParsedForm } from '@/components/form/use-parsed-form';
import type { Batch } from '@/domain/batch';
import { TASTING_ASPECT_LABELS, TASTING_ASPECTS, type TastingAspect } from '@/domain/labels';
import { updateBatch } from '@/store/batch-actions';
import { deleteChildRecord } from '@/store/child-record-actions';
import { useStore, useToday } from '@/store/hooks';

import { applyTastingNote } from './apply-tasting-note';
import { RatingField } from './rating-field';
import {
  createTastingNoteValues,
  parseTastingNote,
  type TastingNoteFields,
  type TastingNoteValues,
} from './tasting-note-values';

const PLACEHOLDERS: Record<TastingAspect, string> = {
  appearance: 'Colour, clarity, head…',
  aroma: 'Malt, hops, yeast character…',
  flavour: 'Balance, bitterness, finish…',
  mouthfeel: 'Body, carbonation…',
  overall: 'What would you change next time?',
};

function TastingNoteForm({ batch, noteId }: { batch: Batch; noteId?: string }): ReactNode {
  const store = useStore();
  const today = useToday();
  const note = batch.tastingNotes.find(({ id }) => id === noteId);
  const form = useParsedForm<TastingNoteValues, TastingNoteFields>(
    note ?? createTastingNoteValues(today),
    parseTastingNote,
  );

  function saveNote(fields: TastingNoteFields): Promise<Batch> {
    const id = note?.id ?? store.services.system.createId();
    return updateBatch(store, batch.id, (current) => applyTastingNote(current, { id, ...fields }));
  }

  return (
    <FormScreen
      title="Tasting note"
      form={form}
      save={saveNote}
      savedMessage="Note saved"
      deletion={
        note && {
          label: 'Delete note',
          question: 'Delete this tasting note?',
          perform: () => deleteChildRecord(store, batch.id, 'tastingNotes', note.id),
        }
      }
    >
      <RatingField control={form.control} />
      <DateField control={form.control} name="date" label="Date" maximumDate={today} />
      {TASTING_ASPECTS.map((aspect) => (
        <TextField
          key={aspect}
          control={form.control}
          name={aspect}
          label={TASTING_ASPECT_LABELS[aspect]}
          placeholder={PLACEHOLDERS[aspect]}
          multiline
          minLineCount={1}
        />
      ))}
    </FormScreen>
  );
}

export function TastingNoteScreen(): ReactNode {
  const { batchId, noteId } = useLocalSearchParams<{ batchId?: string; noteId?: string }>();
  return (
    <BatchRoute batchId={batchId}>
      {(batch) => <TastingNoteForm batch={batch} noteId={noteId} />}
    </BatchRoute>
  );
}
