import pLimit from 'p-limit';

import { isBackupComplete, isBackupDue } from '@/domain/backup-status';
import { toCalendarDate } from '@/domain/calendar-date';
import { getUserMessage, UserError } from '@/domain/user-error';

import { runCleanup } from '../cleanup';
import { defineStoreSlice, type Store } from '../store';
import { getBackupSeriesId } from '../transfer/backup-series';
import {
  getBackupState,
  loadBackupStatus,
  recordBackupOutcome,
  saveBackupStatus,
} from './backup-state';
import { refreshDestination } from './destination';
import { getLogFingerprint } from './log-fingerprint';

type BackupTrigger = 'automatic' | 'manual';
type BackupWriter = typeof import('./write-backup');

/** Lets the screen that the brewer opened render first. */
const START_DELAY_MS = 3000;
const FAILURE_REASON = 'Check that there’s free space on your phone and where your backups go.';

/** The queue is separate from the write queue, so that edits continue during a backup. */
const getScheduler = defineStoreSlice(() => ({
  enqueueRun: pLimit(1),
  controller: new AbortController(),
}));

/** Keeps the export code out of the launch. */
function loadBackupWriter(): BackupWriter {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro evaluates it on first use.
  return require('./write-backup') as BackupWriter;
}

async function shouldBackUp(store: Store, trigger: BackupTrigger): Promise<boolean> {
  const status = await loadBackupStatus(store);
  if (!status.backupOn || store.state.batches.length === 0) return false;
  if (trigger === 'manual') return true;
  const seriesId = await getBackupSeriesId(store);
  if (!isBackupDue(status, seriesId, store.services.system.getNow())) return false;
  return status.lastBackup?.logFingerprint !== (await getLogFingerprint(store));
}

async function getDestinationName(store: Store): Promise<string> {
  const destination = await refreshDestination(store);
  if (destination.kind === 'ready') return destination.name;
  throw new UserError(
    destination.kind === 'unavailable' ? destination.reason : 'The backup folder can’t be opened.',
  );
}

async function backUpLog(store: Store, trigger: BackupTrigger, signal: AbortSignal): Promise<void> {
  const state = getBackupState(store);
  state.progressPercent = 0;
  const destinationName = await getDestinationName(store);
  const { writeBackup, pruneBackups } = loadBackupWriter();
  const backup = await writeBackup(store, {
    signal,
    onProgress: (fraction) => (state.progressPercent = Math.floor(fraction * 100)),
  });
  if (!backup) return;

  await recordBackupOutcome(store, { lastBackup: backup, failure: null });
  await runCleanup(() => pruneBackups(store, backup));
  const { toasts } = store.services;
  if (!isBackupComplete(backup)) toasts.showError('Backup is incomplete');
  else if (trigger === 'manual') toasts.showSuccess(`Saved to ${destinationName}`);
}

/** An automatic backup shows a toast only for the first failure of the day. */
async function reportFailure(store: Store, trigger: BackupTrigger, error: unknown): Promise<void> {
  const { system, toasts } = store.services;
  const now = system.getNow();
  const { failure } = await loadBackupStatus(store);
  const hasFailedToday =
    failure !== null && toCalendarDate(new Date(failure.failedAt)) === toCalendarDate(now);
  if (trigger === 'manual' || !hasFailedToday) toasts.showError('Backup failed');
  await recordBackupOutcome(store, {
    failure: {
      failedAt: now.toISOString(),
      reason: getUserMessage(error, FAILURE_REASON),
      wasDestinationReady: getBackupState(store).destination?.kind === 'ready',
    },
  });
}

/**
 * Queues a backup behind the current one; an 'automatic' one runs only when it is due and the log has
 * changed. Never rejects: the outcome is `status` in `getBackupState`.
 */
export function runBackup(store: Store, trigger: BackupTrigger): Promise<void> {
  const scheduler = getScheduler(store);
  return scheduler.enqueueRun(async () => {
    scheduler.controller = new AbortController();
    const { signal } = scheduler.controller;
    try {
      if (await shouldBackUp(store, trigger)) await backUpLog(store, trigger, signal);
    } catch (error) {
      // Clear all data deletes the files of a running export.
      if (signal.aborted || store.state.batches.length === 0) return;
      console.warn('runBackup failed', error);
      await reportFailure(store, trigger, error).catch(console.warn);
    } finally {
      getBackupState(store).progressPercent = null;
    }
  });
}

/** Switching off also aborts a backup that is still being exported. */
export async function setBackupOn(store: Store, backupOn: boolean): Promise<void> {
  await saveBackupStatus(store, { backupOn, failure: null });
  if (!backupOn) getScheduler(store).controller.abort();
}

/** Runs an automatic backup shortly after launch and after each foreground event. Returns `stop`. */
export function startBackupScheduler(store: Store): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function scheduleRun(): void {
    clearTimeout(timer);
    timer = setTimeout(() => void runBackup(store, 'automatic'), START_DELAY_MS);
  }

  scheduleRun();
  const unsubscribe = store.services.system.subscribeToForeground(scheduleRun);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
