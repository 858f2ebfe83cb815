import { ref } from 'valtio/vanilla';

import { type BackupFile, parseBackupNames } from '@/domain/backup-files';
import type { BackupDestination } from '@/services/backup-storage';

import type { Store } from '../store';
import { getBackupSeriesId } from '../transfer/backup-series';
import { getBackupState, invalidateLastBackup, loadBackupStatus } from './backup-state';

/** Queries and publishes the destination. Never rejects: an error makes it 'unavailable'. */
export async function refreshDestination(store: Store): Promise<BackupDestination> {
  let destination: BackupDestination;
  try {
    destination = await store.services.backupStorage.getDestination();
  } catch (error) {
    console.warn('getDestination failed', error);
    destination = { kind: 'unavailable', reason: 'Your backups can’t be reached right now.' };
  }
  getBackupState(store).destination = ref({ ...destination });
  return destination;
}

/** Opens the directory picker. Resolves to false on cancel, and where the platform has none. */
export async function chooseDestination(store: Store): Promise<boolean> {
  if (!(await store.services.backupStorage.chooseDestination?.())) return false;
  await refreshDestination(store);
  return true;
}

/** Resolves to the backups, newest first. Invalidates the last backup if it is not among them. */
export async function listBackups(store: Store): Promise<BackupFile[]> {
  const { lastBackup } = await loadBackupStatus(store);
  const fileNames = await store.services.backupStorage.listBackupNames();
  if (lastBackup && !fileNames.includes(lastBackup.name)) {
    await invalidateLastBackup(store, lastBackup.name);
  }
  return parseBackupNames(fileNames);
}

/** Resolves to the latest backup if it belongs to another series. Never rejects. */
export async function findBackupToOffer(store: Store): Promise<BackupFile | null> {
  try {
    const [latestBackup] = await listBackups(store);
    const seriesId = await getBackupSeriesId(store);
    return latestBackup && latestBackup.seriesId !== seriesId ? latestBackup : null;
  } catch (error) {
    // Backing up without the offer loses nothing, and reports a destination that keeps failing.
    console.warn('findBackupToOffer failed', error);
    return null;
  }
}

export async function deleteBackup(store: Store, { name }: BackupFile): Promise<void> {
  await store.services.backupStorage.deleteBackup(name);
  await invalidateLastBackup(store, name);
}
