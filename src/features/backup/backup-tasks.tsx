import { type ReactNode, useEffect } from 'react';

import { startBackupScheduler } from '@/store/backup/backup-scheduler';
import { useStore } from '@/store/hooks';

/** Runs the daily backup. Needs the log ready and the launch cleanup finished. */
export function BackupTasks(): ReactNode {
  const store = useStore();
  useEffect(() => startBackupScheduler(store), [store]);
  return null;
}
