import { type ReactNode, useState } from 'react';

import { goBack } from '@/components/navigation';
import { TaskProgress } from '@/components/task-progress';
import { useCancelableTask } from '@/components/use-cancelable-task';
import { DEFAULT_CHOICES, type PreviewBuilder } from '@/formats/external/import-types';

import { ImportFailure } from '../import-failure';
import { BatchesPreview } from './batches-preview';
import type { PreviewSession } from './preview-session';
import { ReadingsPreview } from './readings-preview';
import { usePreview } from './use-preview';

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
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const [batchId, setBatchId] = useState<string | null>(null);
  const { status, start, cancel, failure, dismissFailure } = useCancelableTask();
  const builtPreview = usePreview(buildPreview, choices);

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
  if (!builtPreview) {
    return (
      <TaskProgress title="Reading the file" fraction={0} message={displayName} onCancel={goBack} />
    );
  }

  const { preview } = builtPreview;
  const session: PreviewSession = {
    displayName,
    choices,
    isUpdating: builtPreview.choices !== choices,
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
