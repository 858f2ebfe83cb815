import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useEffect, useState } from 'react';

import { Button } from '@/components/button';
import { goBack } from '@/components/navigation';
import { TaskFailure } from '@/components/task-failure';
import { TaskProgress } from '@/components/task-progress';
import { useCancelableTask } from '@/components/use-cancelable-task';
import { getUserMessage } from '@/domain/user-error';
import { ImportError } from '@/formats/external/import-error';
import type { PreviewBuilder } from '@/formats/external/import-types';
import type { AppFile } from '@/services/file-storage';
import { readExternalFile } from '@/store/external-import';
import { useStore } from '@/store/hooks';

import { FilePreview } from './file-preview';

interface ExternalImportProps {
  file: AppFile;
  displayName: string;
  onImported: (summary: string) => void;
  onChooseAnother: () => void;
}

/** Reads a file from another app, previews it and imports it. */
export function ExternalImport({ file, ...previewProps }: ExternalImportProps): ReactNode {
  const store = useStore();
  const [buildPreview, setBuildPreview] = useState<PreviewBuilder | null>(null);
  const { status, start, failure } = useCancelableTask();
  const { displayName, onChooseAnother } = previewProps;

  useEffect(() => {
    start('Reading the file', async ({ signal }) => {
      const previewBuilder = await readExternalFile(store, file, signal);
      setBuildPreview(() => previewBuilder);
    });
  }, [start, store, file]);

  if (failure) {
    const { error } = failure;
    return (
      <TaskFailure
        icon={FileX}
        title={error instanceof ImportError ? error.heading : 'Couldn’t read this file'}
        message={getUserMessage(error, 'Export it again, or choose another.')}
      >
        <Button label="Choose another file" onPress={onChooseAnother} />
      </TaskFailure>
    );
  }
  if (buildPreview) return <FilePreview buildPreview={buildPreview} {...previewProps} />;
  return status && <TaskProgress {...status} message={displayName} onCancel={goBack} />;
}
