import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ChipField } from '@/components/form/choice-fields';
import { DateInput } from '@/components/form/date-field';
import type { CalendarDate } from '@/domain/calendar-date';
import { STATUS_LABELS } from '@/domain/labels';
import { useServices } from '@/services/services-context';

import { useBatchForm } from './batch-form-context';
import { changeBrewDate } from './form-rules';
import { MilestoneFields } from './milestone-fields';

function BrewDateField(): ReactNode {
  const { system } = useServices();
  const { form, parseContext, storedBatch } = useBatchForm();
  const brewDate = useWatch({ control: form.control, name: 'brewDate' });

  function setBrewDate(date: CalendarDate | null): void {
    const schedule = changeBrewDate(form.getValues(), date, {
      storedBrewDate: storedBatch?.brewDate,
      today: parseContext.today,
      milestoneId: system.createId(),
    });
    form.setValue('brewDate', schedule.brewDate, { shouldDirty: true });
    form.setValue('milestones', schedule.milestones, { shouldDirty: true });
    form.setValue('status', schedule.status, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <DateInput
      label="Brew date"
      value={brewDate}
      onChange={setBrewDate}
      onClear={() => setBrewDate(null)}
    />
  );
}

export function DateFields(): ReactNode {
  const { form, isGuided } = useBatchForm();
  return (
    <>
      <BrewDateField />
      <ChipField
        control={form.control}
        name="status"
        label="Status"
        options={STATUS_LABELS}
        hint={
          isGuided
            ? 'Fermenting once the yeast is in, conditioning while it clears, complete once it’s bottled or kegged.'
            : undefined
        }
      />
      <MilestoneFields />
    </>
  );
}
