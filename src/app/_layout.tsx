import type { ReactNode } from 'react';

import { BackupTasks } from '@/features/backup/backup-tasks';
import { PendingPhotoTask } from '@/features/photos/pending-photo-task';
import { ReminderTasks } from '@/features/reminders/reminder-tasks';
import { RootNavigator } from '@/features/shell/root-navigator';

export { ErrorScreen as ErrorBoundary } from '@/features/shell/error-screen';

/** Puts the tabs beneath a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <RootNavigator
      backgroundTasks={
        <>
          <ReminderTasks />
          <BackupTasks />
          <PendingPhotoTask />
        </>
      }
    />
  );
}
