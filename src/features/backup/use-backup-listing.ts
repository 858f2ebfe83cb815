import { useEffect, useState } from 'react';

import type { BackupFile } from '@/domain/backup-files';
import { getUserMessage } from '@/domain/user-error';
import type { BackupDestination } from '@/services/backup-storage';
import { listBackups, refreshDestination } from '@/store/backup/destination';
import { useStore } from '@/store/hooks';
import type { Store } from '@/store/store';
import { getBackupSeriesId } from '@/store/transfer/backup-series';

export interface ReadyListing {
  kind: 'ready';
  destinationName: string;
  /** Newest first. */
  backups: readonly BackupFile[];
  currentSeriesId: string;
}

export type BackupListing = ReadyListing | Exclude<BackupDestination, { kind: 'ready' }>;

async function loadListing(store: Store): Promise<BackupListing> {
  const destination = await refreshDestination(store);
  if (destination.kind !== 'ready') return destination;
  try {
    const backups = await listBackups(store);
    const currentSeriesId = await getBackupSeriesId(store);
    return { kind: 'ready', destinationName: destination.name, backups, currentSeriesId };
  } catch (error) {
    const reason = getUserMessage(error, 'Check your connection and try again.');
    return { kind: 'unavailable', reason };
  }
}

interface BackupListingResult {
  /** Null while it loads. */
  listing: BackupListing | null;
  reload: () => void;
  /** Removes a deleted backup without listing the destination again. */
  removeBackup: (backup: BackupFile) => void;
}

export function useBackupListing(): BackupListingResult {
  const store = useStore();
  const [listing, setListing] = useState<BackupListing | null>(null);
  const isLoading = listing === null;

  useEffect(() => {
    if (isLoading) void loadListing(store).then(setListing);
  }, [store, isLoading]);

  function removeBackup(deletedBackup: BackupFile): void {
    setListing((current) =>
      current?.kind === 'ready'
        ? { ...current, backups: current.backups.filter((backup) => backup !== deletedBackup) }
        : current,
    );
  }

  return { listing, reload: () => setListing(null), removeBackup };
}
