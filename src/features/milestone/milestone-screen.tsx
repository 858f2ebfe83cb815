import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { BatchRoute } from '@/components/batch-route';
import { ChipField } from '@/components/form/choice-fields';
import { DateField } from '@/components/form/date-field';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { type FormControl, useParsedForm } from '@/components/form/use-parsed-form';
import type { Batch } from '@/domain/batch';
import { MILESTONE_KIND_LABELS, SELECTABLE_MILESTONE_KINDS } from '@/domain/labels';
import { applyMilestone, createMilestone } from '@/domain/milestones';
import { updateBatch } from '@/store/batch-actions';
import { deleteChildRecord } from '@/store/child-record-actions';
import { useStore, useToday } from '@/store/hooks';

import {
  applyMilestoneValues,
  createMilestoneValues,
  type MilestoneValues,
  parseMilestone,
} from './milestone-values';

const KIND_OPTIONS = Object.fromEntries(
  SELECTABLE_MILESTONE_KINDS.map((kind) => [kind, MILESTONE_KIND_LABELS[kind]]),
);

function LabelField({
  control,
}: {
  control: FormControl<MilestoneValues, MilestoneValues>;
}): ReactNode {
  const kind = useWatch({ control, name: 'kind' });
  return (
    <TextField
      control={control}
      name="label"
      label="Name"
      placeholder={kind === 'custom' ? 'Cold crash, add fruit…' : MILESTONE_KIND_LABELS[kind]}
    />
  );
}

function MilestoneForm({ batch, milestoneId }: { batch: Batch; milestoneId?: string }): ReactNode {
  const store = useStore();
  const today = useToday();
  const milestone = batch.milestones.find(({ id }) => id === milestoneId);
  const form = useParsedForm(createMilestoneValues(milestone, today), parseMilestone);

  function saveMilestone(values: MilestoneValues): Promise<Batch> {
    const original =
      milestone ?? createMilestone(store.services.system.createId(), values.kind, today);
    return updateBatch(store, batch.id, (current) =>
      applyMilestone(current, applyMilestoneValues(original, values), today),
    );
  }

  return (
    <FormScreen
      title={milestone ? 'Edit milestone' : 'New milestone'}
      form={form}
      save={saveMilestone}
      savedMessage="Milestone saved"
      deletion={
        milestone && {
          label: 'Delete milestone',
          question: 'Delete this milestone?',
          perform: () => deleteChildRecord(store, batch.id, 'milestones', milestone.id),
        }
      }
    >
      <ChipField control={form.control} name="kind" label="Step" options={KIND_OPTIONS} />
      <LabelField control={form.control} />
      <DateField
        control={form.control}
        name="date"
        label={milestone?.done ? 'Done on' : 'Due date'}
        maximumDate={milestone?.done ? today : undefined}
      />
    </FormScreen>
  );
}

export function MilestoneScreen(): ReactNode {
  const { batchId, milestoneId } = useLocalSearchParams<{
    batchId?: string;
    milestoneId?: string;
  }>();
  return (
    <BatchRoute batchId={batchId}>
      {(batch) => <MilestoneForm batch={batch} milestoneId={milestoneId} />}
    </BatchRoute>
  );
}
