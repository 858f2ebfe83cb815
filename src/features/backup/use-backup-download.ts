import { useEffect, useState } from 'react';

import type { BackupFile } from '@/domain/backup-files';
import { getUserMessage } from '@/domain/user-error';
import { InvalidBackupError } from '@/formats/export-file/errors';
import { downloadBackup, type DownloadedBackup } from '@/store/backup/download-backup';
import { runCleanup } from '@/store/cleanup';
import { useStore } from '@/store/hooks';

export type BackupDownload =
  | { kind: 'downloading' }
  | { kind: 'validating'; percent: number }
  | ({ kind: 'ready' } & DownloadedBackup)
  | { kind: 'damaged' | 'failed'; reason: string };

const FAILURE_REASON = 'Check your connection and the free space on your phone.';

/** Downloads and validates `backup`. The copy is deleted when `backup` changes, and on unmount. */
export function useBackupDownload(backup: BackupFile): {
  download: BackupDownload;
  retry: () => void;
} {
  const store = useStore();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ backup: BackupFile; download: BackupDownload }>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    let displayedPercent: number | undefined;

    function publish(download: BackupDownload): void {
      if (!signal.aborted) setResult({ backup, download });
    }

    function onProgress(fraction: number): void {
      const percent = Math.floor(fraction * 100);
      if (percent !== displayedPercent) publish({ kind: 'validating', percent });
      displayedPercent = percent;
    }

    const pendingFile = downloadBackup(store, backup, { signal, onProgress }).then(
      (downloadedBackup) => {
        publish({ kind: 'ready', ...downloadedBackup });
        return downloadedBackup.file;
      },
      (error: unknown) => {
        const kind = error instanceof InvalidBackupError ? 'damaged' : 'failed';
        publish({ kind, reason: getUserMessage(error, FAILURE_REASON) });
        return null;
      },
    );

    return () => {
      controller.abort();
      setResult(undefined);
      void runCleanup(async () => {
        const file = await pendingFile;
        if (file) await store.services.fileStorage.deleteFile(file);
      });
    };
  }, [store, backup, retryCount]);

  return {
    download: result?.backup === backup ? result.download : { kind: 'downloading' },
    retry: () => setRetryCount((count) => count + 1),
  };
}
