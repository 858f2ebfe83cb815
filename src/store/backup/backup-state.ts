import pLimit from 'p-limit';
import { proxy, ref } from 'valtio/vanilla';

import { type BackupStatus, backupStatusSchema } from '@/domain/backup-status';
import type { BackupDestination } from '@/services/backup-storage';
import { defineDeviceRecord } from '@/storage/device-records';

import { defineStoreSlice, type Store } from '../store';

interface BackupState {
  /** Null until it has been read from storage. */
  status: BackupStatus | null;
  /** Null until it has been queried. */
  destination: BackupDestination | null;
  /** Null while no backup runs. */
  progressPercent: number | null;
}

const INITIAL_STATUS: BackupStatus = { backupOn: false, lastBackup: null, failure: null };
const statusRecord = defineDeviceRecord('backupStatus', backupStatusSchema);
const getStatusQueue = defineStoreSlice(() => pLimit(1));

export const getBackupState = defineStoreSlice(() =>
  proxy<BackupState>({ status: null, destination: null, progressPercent: null }),
);

export async function loadBackupStatus(store: Store): Promise<BackupStatus> {
  const state = getBackupState(store);
  if (state.status) return state.status;
  const storedStatus = await statusRecord.read(store.services.keyValueStorage);
  // A concurrent call may have loaded and changed the status during the read.
  state.status ??= ref({ ...INITIAL_STATUS, ...storedStatus });
  return state.status;
}

/** Rejects, and changes nothing, when the write fails. */
export function saveBackupStatus(store: Store, changes: Partial<BackupStatus>): Promise<void> {
  return getStatusQueue(store)(async () => {
    const status = { ...(await loadBackupStatus(store)), ...changes };
    await statusRecord.write(store.services.keyValueStorage, status);
    getBackupState(store).status = ref(status);
  });
}

/** Publishes `changes` even when the write fails, because a full disk must still be reported. */
export function recordBackupOutcome(store: Store, changes: Partial<BackupStatus>): Promise<void> {
  return getStatusQueue(store)(async () => {
    const status = { ...(await loadBackupStatus(store)), ...changes };
    getBackupState(store).status = ref(status);
    await statusRecord.write(store.services.keyValueStorage, status).catch(console.warn);
  });
}

/** Call it when `backupName` is gone or damaged, so that the next automatic backup is not skipped. */
export async function invalidateLastBackup(store: Store, backupName: string): Promise<void> {
  const { lastBackup } = await loadBackupStatus(store);
  if (lastBackup?.name === backupName) await recordBackupOutcome(store, { lastBackup: null });
}
