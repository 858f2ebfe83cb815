import { router } from 'expo-router';
import { memo, type ReactNode, useMemo, useState } from 'react';

import { FormScreen } from '@/components/form/form-screen';
import { useParsedForm } from '@/components/form/use-parsed-form';
import { goBack } from '@/components/navigation';
import { useUpdateSettings } from '@/components/use-update-settings';
import type { Batch, BatchDraft } from '@/domain/batch';
import { groupByTag } from '@/domain/batch-groups';
import { createBatch, updateBatch } from '@/store/batch-actions';
import { useBatch, useStore } from '@/store/hooks';
import { offerMilestoneShift } from '@/store/milestone-shift';

import { BatchFormContext } from './batch-form-context';
import { type BatchFields, createFormValues } from './batch-form-values';
import { FormFooter, FullLayout, GuidedLayout, GuidedSwitch } from './form-layouts';
import { applyBatchFields } from './form-rules';
import { mergeSchedule } from './merge-schedule';
import { parseBatchForm, type ParseContext } from './parse-batch-form';
import { findFirstStepIndex } from './steps';

interface BatchEditorProps {
  title: string;
  initialDraft: BatchDraft;
  /** The batch to edit, as it was when the form opened. */
  storedBatch?: Batch;
  isInitiallyGuided?: boolean;
}

export const BatchEditor = memo(function BatchEditor({
  title,
  initialDraft,
  storedBatch,
  isInitiallyGuided = false,
}: BatchEditorProps): ReactNode {
  const store = useStore();
  const updateSettings = useUpdateSettings();
  const sourceBatch = useBatch(initialDraft.sourceBatchId);
  const [isGuided, setIsGuided] = useState(isInitiallyGuided);
  const [stepIndex, setStepIndex] = useState(0);
  const [parseContext] = useState((): ParseContext => {
    const { settings, today, batches } = store.state;
    return {
      initialDraft,
      initialValues: createFormValues(initialDraft, settings),
      units: settings,
      today,
      knownTagNames: groupByTag(batches).map((group) => group.name),
    };
  });
  const form = useParsedForm(parseContext.initialValues, (values) =>
    parseBatchForm(values, { ...parseContext, today: store.state.today }),
  );
  const context = useMemo(
    () => ({ form, parseContext, storedBatch, sourceBatch, isGuided }),
    [form, parseContext, storedBatch, sourceBatch, isGuided],
  );

  async function saveBatch(fields: BatchFields): Promise<Batch> {
    const { today } = store.state;
    if (!storedBatch) return createBatch(store, applyBatchFields(initialDraft, fields, today));
    const milestones = await offerMilestoneShift(
      store,
      storedBatch,
      fields.brewDate,
      fields.milestones,
    );
    return updateBatch(store, storedBatch.id, (current) => {
      const schedule = mergeSchedule(storedBatch, { ...fields, milestones }, current);
      return applyBatchFields(current, { ...fields, ...schedule }, today);
    });
  }

  function showErrors(fieldNames: string[]): void {
    setStepIndex(Math.max(0, findFirstStepIndex(fieldNames)));
    // Status is not a text input, so focus cannot scroll its error into view.
    if (!isGuided && fieldNames.includes('status')) {
      store.services.toasts.showError('Check the brew date and status');
    }
  }

  function showSavedBatch({ id }: Batch): void {
    if (storedBatch) goBack();
    else router.replace({ pathname: '/batches/[id]', params: { id } });
  }

  function changeGuided(isOn: boolean): void {
    setIsGuided(isOn);
    if (!storedBatch) updateSettings({ isGuidedFormOn: isOn });
  }

  const stepProps = { stepIndex, onStepChange: setStepIndex };
  return (
    <BatchFormContext value={context}>
      <FormScreen
        title={title}
        form={form}
        save={saveBatch}
        savedMessage="Batch saved"
        onSaved={showSavedBatch}
        onInvalid={showErrors}
        headerAction={<GuidedSwitch isOn={isGuided} onChange={changeGuided} />}
        renderFooter={(submit) => <FormFooter {...stepProps} onSave={submit} />}
        pageKey={isGuided ? `step-${stepIndex}` : 'full'}
      >
        {isGuided ? <GuidedLayout {...stepProps} /> : <FullLayout />}
      </FormScreen>
    </BatchFormContext>
  );
});
