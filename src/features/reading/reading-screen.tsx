import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { BatchRoute } from '@/components/batch-route';
import { SegmentedField } from '@/components/form/choice-fields';
import { FormScreen } from '@/components/form/form-screen';
import { NumberField, TextField } from '@/components/form/text-field';
import { useParsedForm } from '@/components/form/use-parsed-form';
import { Notice } from '@/components/notice';
import type { Batch, Reading } from '@/domain/batch';
import { type LocalDateTime, toLocalDateTime } from '@/domain/calendar-date';
import { isReadingLimitReached, READING_LIMIT_MESSAGE } from '@/domain/fermentation';
import type { FormResult } from '@/domain/field-parsers';
import { TEMPERATURE_SYMBOLS } from '@/domain/temperature-field';
import { deleteChildRecord } from '@/store/child-record-actions';
import { useSettings, useStore } from '@/store/hooks';
import { saveReading } from '@/store/reading-actions';

import { CorrectionFields, FinalGravityField, MeasurementField } from './reading-fields';
import {
  createReadingDraft,
  createReadingValues,
  parseReading,
  type ReadingValues,
} from './reading-values';
import { TakenAtField } from './taken-at-field';

const INSTRUMENT_LABELS: Record<Reading['instrument'], string> = {
  hydrometer: 'Hydrometer',
  refractometer: 'Refractometer',
};

function ReadingForm({ batch, readingId }: { batch: Batch; readingId?: string }): ReactNode {
  const store = useStore();
  const settings = useSettings();
  const { system } = store.services;
  const getNow = (): LocalDateTime => toLocalDateTime(system.getNow());
  // Read once, so that the sheet does not change while it closes after a save or deletion.
  const [editedReading] = useState(() => batch.readings.find(({ id }) => id === readingId));
  const [isOverLimit] = useState(!editedReading && isReadingLimitReached(batch));
  const [draft] = useState(() =>
    createReadingDraft(
      batch,
      settings,
      { id: system.createId(), takenAt: getNow() },
      editedReading,
    ),
  );

  const parse = (values: ReadingValues): FormResult<Reading> =>
    parseReading(values, { batch, draft, settings, now: getNow() });
  const form = useParsedForm(createReadingValues(draft, settings), parse);
  const { control } = form;

  return (
    <FormScreen
      title={editedReading ? 'Edit reading' : 'New reading'}
      form={form}
      save={(reading) =>
        saveReading(store, batch.id, reading, { isFinalGravity: form.getValues('isFinalGravity') })
      }
      savedMessage="Reading saved"
      deletion={
        editedReading && {
          label: 'Delete reading',
          question: 'Delete this reading?',
          perform: () => deleteChildRecord(store, batch.id, 'readings', editedReading.id),
        }
      }
    >
      {isOverLimit ? <Notice tone="warning">{READING_LIMIT_MESSAGE}</Notice> : null}
      <SegmentedField
        control={control}
        name="instrument"
        label="Instrument"
        options={INSTRUMENT_LABELS}
      />
      <MeasurementField
        control={control}
        batch={batch}
        shouldFocus={!editedReading && !isOverLimit}
        parse={parse}
      />
      <TakenAtField control={control} />
      <NumberField
        control={control}
        name="temperatureCelsius"
        label="Temperature"
        placeholder="Optional"
        suffix={TEMPERATURE_SYMBOLS[settings.units]}
        isSigned={settings.units === 'metric'}
      />
      <CorrectionFields control={control} />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="Optional"
        multiline
        minLineCount={1}
      />
      <FinalGravityField control={control} batch={batch} />
    </FormScreen>
  );
}

export function ReadingScreen(): ReactNode {
  const { batchId, readingId } = useLocalSearchParams<{ batchId?: string; readingId?: string }>();
  return (
    <BatchRoute batchId={batchId}>
      {(batch) => <ReadingForm batch={batch} readingId={readingId} />}
    </BatchRoute>
  );
}
