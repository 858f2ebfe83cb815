import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';

import { TaskProgress } from '@/components/task-progress';
import { useCancelableTask } from '@/components/use-cancelable-task';
import { DEFAULT_CHOICES, type PreviewBuilder } from '@/formats/external/import-types';
import { useSettings, useToday } from '@/store/hooks';

import { ImportFailure } from '../import-failure';
import { BatchesPreview } from './batches-preview';
import type { PreviewSession } from './preview-session';
import { ReadingsPreview } from './readings-preview';

interface FilePreviewProps {
  buildPreview: PreviewBuilder;
  displayName: string;
  onImported: (summary: string) => void;
  onChooseAnother: () => void;
}

/** Holds the brewer's choices, which outlive a cancelled or failed write. */
export function FilePreview({
  buildPreview,
  displayName,
  onImported,
  onChooseAnother,
}: FilePreviewProps): ReactNode {
  const settings = useSettings();
  const today = useToday();
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const [batchId, setBatchId] = useState<string | null>(null);
  const { status, start, cancel, failure, dismissFailure } = useCancelableTask();
  // A tap is drawn at once; the preview of a large file follows.
  const previewChoices = useDeferredValue(choices);
  const preview = useMemo(
    () => buildPreview(previewChoices, { today, settings }),
    [buildPreview, previewChoices, today, settings],
  );

  if (failure) {
    return (
      <ImportFailure
        error={failure.error}
        onRetry={dismissFailure}
        onChooseAnother={onChooseAnother}
      />
    );
  }
  if (status) {
    const message = 'Your log doesn’t change until the import finishes.';
    return <TaskProgress {...status} message={message} onCancel={cancel} />;
  }

  const session: PreviewSession = {
    displayName,
    choices,
    isUpdating: previewChoices !== choices,
    onChoicesChange: setChoices,
    onChooseAnother,
    startImport: (write) => start('Importing', async (options) => onImported(await write(options))),
  };
  return preview.kind === 'batches' ? (
    <BatchesPreview preview={preview} session={session} />
  ) : (
    <ReadingsPreview
      preview={preview}
      session={session}
      batchId={batchId}
      onBatchChange={setBatchId}
    />
  );
}
