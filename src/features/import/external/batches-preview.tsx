import { type ReactNode, useMemo, useState } from 'react';

import { Notice } from '@/components/notice';
import { formatBatchCount } from '@/domain/format-figures';
import type { BatchesPreview as Preview } from '@/formats/external/import-types';
import { assignColumn, type BatchField } from '@/formats/spreadsheet/batch-fields';
import { importBatches, selectNewBatches } from '@/store/external-import';
import { useBatches, useStore } from '@/store/hooks';

import { FieldPickerSheet } from './field-picker-sheet';
import { createNoticeTabs, type PreviewItem, type PreviewTab } from './preview-items';
import { PreviewLayout } from './preview-layout';
import type { PreviewSession } from './preview-session';

interface BatchesPreviewProps {
  preview: Preview;
  session: PreviewSession;
}

function describeEmptyPreview({ notices, table }: Preview): string {
  if (notices.length === 0) return 'This file holds no batches or recipes.';
  return table ? 'Check that one of the columns is imported as Name.' : 'The reasons are below.';
}

export function BatchesPreview({ preview, session }: BatchesPreviewProps): ReactNode {
  const store = useStore();
  const existingBatches = useBatches();
  // The index outlasts `isOpen`, so that the sheet keeps its title while it closes.
  const [picker, setPicker] = useState({ columnIndex: 0, isOpen: false });
  const { batches, notices, table } = preview;
  const mapping = session.choices.columnMapping ?? table?.mapping ?? [];
  const pickedColumn = table?.columns[picker.columnIndex];

  const newBatches = useMemo(
    () => selectNewBatches(batches, existingBatches),
    [batches, existingBatches],
  );
  const batchItems = useMemo(() => {
    const newBatchSet = new Set(newBatches);
    return [...newBatches, ...batches.filter((batch) => !newBatchSet.has(batch))].map(
      (batch): PreviewItem => ({ kind: 'batch', batch, isInLog: !newBatchSet.has(batch) }),
    );
  }, [batches, newBatches]);
  const noticeTabs = useMemo(() => createNoticeTabs(notices), [notices]);
  const columnItems = (table?.columns ?? []).map((column, columnIndex): PreviewItem => ({
    kind: 'column',
    column,
    field: mapping[columnIndex] ?? 'observations',
    onPress: () => setPicker({ columnIndex, isOpen: true }),
  }));
  const tabs: PreviewTab[] = [
    { label: 'Batches', items: batchItems },
    { label: 'Columns', caption: 'Tap a column to change what it becomes.', items: columnItems },
    ...noticeTabs,
  ].filter(({ items }) => items.length > 0);

  const closePicker = (): void => setPicker({ ...picker, isOpen: false });

  function selectField(field: BatchField): void {
    const columnMapping = assignColumn(mapping, picker.columnIndex, field);
    session.onChoicesChange({ ...session.choices, columnMapping });
    closePicker();
  }

  function startImport(): void {
    session.startImport(
      async (options) => `Added ${formatBatchCount(await importBatches(store, batches, options))}.`,
    );
  }

  const newCountText = formatBatchCount(newBatches.length);
  const inLogCount = batches.length - newBatches.length;
  return (
    <>
      <PreviewLayout
        preview={preview}
        session={session}
        heading={newBatches.length > 0 ? `${newCountText} to add` : 'Nothing to add'}
        tabs={tabs}
        action={
          newBatches.length > 0 ? { label: `Import ${newCountText}`, onPress: startImport } : null
        }
      >
        {inLogCount > 0 ? (
          <Notice>{`Your log already has ${formatBatchCount(inLogCount)} from this file. Nothing is overwritten.`}</Notice>
        ) : null}
        {batches.length === 0 ? (
          <Notice tone="warning">{describeEmptyPreview(preview)}</Notice>
        ) : null}
      </PreviewLayout>
      {pickedColumn ? (
        <FieldPickerSheet
          column={pickedColumn}
          field={mapping[picker.columnIndex]}
          isOpen={picker.isOpen}
          onSelect={selectField}
          onClose={closePicker}
        />
      ) : null}
    </>
  );
}
