import { type ReactNode, useEffect, useState } from 'react';

import { TaskProgress } from '@/components/task-progress';
import { useCancelableTask } from '@/components/use-cancelable-task';
import type { ImportMode } from '@/domain/merge';
import type { AppFile } from '@/services/file-storage';
import { useStore } from '@/store/hooks';
import { importBackup } from '@/store/transfer/import-backup';
import { type ValidatedExport, validateExport } from '@/store/transfer/read-export';

import { BackupPreview } from './backup-preview';
import { describeOutcome } from './describe-plan';
import { ImportFailure } from './import-failure';

interface BackupImportProps {
  file: AppFile;
  onImported: (summary: string) => void;
  onChooseAnother: () => void;
  /** Called when the brewer cancels the validation. */
  onCancel: () => void;
}

/** Validates an export file, previews it and imports it. */
export function BackupImport({
  file,
  onImported,
  onChooseAnother,
  onCancel,
}: BackupImportProps): ReactNode {
  const store = useStore();
  const [backup, setBackup] = useState<ValidatedExport | null>(null);
  const { status, start, cancel, failure, dismissFailure } = useCancelableTask();

  useEffect(() => {
    start('Checking the backup', async (options) =>
      setBackup(await validateExport(store, file, options)),
    );
  }, [start, store, file]);

  function startImport(validatedBackup: ValidatedExport, mode: ImportMode): void {
    start('Importing', async (options) =>
      onImported(describeOutcome(await importBackup(store, validatedBackup, mode, options))),
    );
  }

  if (failure) {
    return (
      <ImportFailure
        error={failure.error}
        onRetry={backup ? dismissFailure : undefined}
        onChooseAnother={onChooseAnother}
      />
    );
  }
  if (status) {
    return (
      <TaskProgress
        {...status}
        message="Your log doesn’t change until the import finishes."
        onCancel={backup ? cancel : onCancel}
      />
    );
  }
  return backup && <BackupPreview backup={backup} onImport={(mode) => startImport(backup, mode)} />;
}
