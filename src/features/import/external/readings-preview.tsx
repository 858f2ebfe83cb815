import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';

import { BatchPickerSheet } from '@/components/batch-picker-sheet';
import { RowCard } from '@/components/card';
import { Notice } from '@/components/notice';
import { Row } from '@/components/row';
import { formatCount } from '@/domain/format-figures';
import { MAX_READINGS_PER_BATCH } from '@/domain/limits';
import type { ReadingsPreview as Preview } from '@/formats/external/import-types';
import { type ReadingSelection, selectReadings } from '@/formats/readings/select-readings';
import { importReadings } from '@/store/external-import';
import { useBatch, useBatches, useStore } from '@/store/hooks';

import { createNoticeTabs } from './preview-items';
import { PreviewLayout } from './preview-layout';
import type { PreviewSession } from './preview-session';
import { ReadingsSummary } from './readings-summary';

interface ReadingsPreviewProps {
  preview: Preview;
  session: PreviewSession;
  batchId: string | null;
  onBatchChange: (batchId: string) => void;
}

function SelectionNotices({
  readings,
  duplicateCount,
  downsampledCount,
}: ReadingSelection): ReactNode {
  const limit = `A batch holds up to ${formatCount(MAX_READINGS_PER_BATCH, 'reading')}`;
  return (
    <>
      {duplicateCount > 0 ? (
        <Notice>{`This batch already has ${formatCount(duplicateCount, 'reading')} from this file.`}</Notice>
      ) : null}
      {downsampledCount > 0 ? (
        <Notice>
          {readings.length > 0
            ? `${limit}, so the log is thinned evenly, by ${formatCount(downsampledCount, 'reading')}. Your own readings are kept.`
            : `${limit}, and this one is full.`}
        </Notice>
      ) : null}
    </>
  );
}

export function ReadingsPreview({
  preview,
  session,
  batchId,
  onBatchChange,
}: ReadingsPreviewProps): ReactNode {
  const store = useStore();
  const batches = useBatches();
  const batch = useBatch(batchId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selection = useMemo(
    () => selectReadings(preview.readings, batch?.readings ?? []),
    [preview.readings, batch],
  );
  const tabs = useMemo(() => createNoticeTabs(preview.notices), [preview.notices]);
  const countText = formatCount(selection.readings.length, 'reading');
  const hasReadings = selection.readings.length > 0;
  const hasOpenQuestion = preview.questions.some(({ answer }) => answer === null);
  const openPicker = (): void => setIsPickerOpen(true);

  function getAction(): { label: string; onPress: () => void } {
    if (batches.length === 0)
      return {
        label: 'Log a batch for these readings',
        onPress: () => router.navigate('/batches/new'),
      };
    if (!batch) return { label: 'Choose a batch', onPress: openPicker };
    const onPress = (): void =>
      session.startImport(async (options) => {
        const addedCount = await importReadings(store, batch.id, preview.readings, options);
        return `Added ${formatCount(addedCount, 'reading')} to “${batch.name}”.`;
      });
    return { label: `Import ${countText}`, onPress };
  }

  const emptyHeading = hasOpenQuestion ? 'One thing to check' : 'Nothing to add';
  return (
    <>
      <PreviewLayout
        preview={preview}
        session={session}
        heading={hasReadings ? `${countText} to add` : emptyHeading}
        tabs={tabs}
        action={hasReadings ? getAction() : null}
      >
        <ReadingsSummary readings={selection.readings} />
        {preview.readings.length > 0 && batches.length > 0 ? (
          <RowCard>
            <Row title="Add to" value={batch?.name ?? 'Not chosen'} onPress={openPicker} />
          </RowCard>
        ) : null}
        <SelectionNotices {...selection} />
      </PreviewLayout>
      <BatchPickerSheet
        title="Add the readings to"
        batches={batches}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={({ id }) => {
          onBatchChange(id);
          setIsPickerOpen(false);
        }}
      />
    </>
  );
}
