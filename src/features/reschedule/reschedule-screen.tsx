import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BatchRoute } from '@/components/batch-route';
import { DateField } from '@/components/form/date-field';
import { FormScreen } from '@/components/form/form-screen';
import { useParsedForm } from '@/components/form/use-parsed-form';
import type { Batch } from '@/domain/batch';
import type { CalendarDate } from '@/domain/calendar-date';
import { addSuggestedBottling } from '@/domain/milestones';
import { updateBatch } from '@/store/batch-actions';
import { useStore, useToday } from '@/store/hooks';
import { offerMilestoneShift } from '@/store/milestone-shift';

function RescheduleForm({ batch }: { batch: Batch }): ReactNode {
  const store = useStore();
  const today = useToday();
  const form = useParsedForm({ brewDate: batch.brewDate ?? today }, (value) => ({
    isValid: true,
    value,
  }));
  const isNotBrewed = batch.status === 'planned' || batch.status === 'brewing';

  async function saveBrewDate({ brewDate }: { brewDate: CalendarDate }): Promise<void> {
    const milestones =
      batch.brewDate === null && isNotBrewed
        ? addSuggestedBottling(batch.milestones, brewDate, store.services.system.createId())
        : await offerMilestoneShift(store, batch, brewDate, batch.milestones);
    await updateBatch(store, batch.id, (current) => ({
      ...current,
      brewDate,
      milestones,
      status: brewDate > today ? 'planned' : current.status,
    }));
  }

  return (
    <FormScreen title="Brew day" form={form} save={saveBrewDate} savedMessage="Brew day saved">
      <DateField
        control={form.control}
        name="brewDate"
        label="Brew date"
        hint={isNotBrewed ? 'The batch stays planned until this day.' : undefined}
        maximumDate={isNotBrewed ? undefined : today}
      />
    </FormScreen>
  );
}

export function RescheduleScreen(): ReactNode {
  const { batchId } = useLocalSearchParams<{ batchId?: string }>();
  return <BatchRoute batchId={batchId}>{(batch) => <RescheduleForm batch={batch} />}</BatchRoute>;
}
