import type { ReactNode } from 'react';

import { TopBar } from '@/components/headers';
import { Screen, ScreenScrollView } from '@/components/screen';
import { useAction } from '@/components/use-action';
import { useBackupTime } from '@/components/use-backup-time';
import type { BackupFile } from '@/domain/backup-files';
import { getUserMessage } from '@/domain/user-error';
import { chooseDestination, deleteBackup } from '@/store/backup/destination';
import { useStore } from '@/store/hooks';

import { BackupBrowser } from './backup-browser';
import { NoBackups } from './no-backups';
import { useBackupListing } from './use-backup-listing';

export function RestoreScreen(): ReactNode {
  const store = useStore();
  const { dialogs, toasts } = store.services;
  const runAction = useAction();
  const formatBackupTime = useBackupTime();
  const { listing, reload, removeBackup } = useBackupListing();

  function chooseDirectory(): void {
    runAction(async () => {
      if (await chooseDestination(store)) reload();
    }, 'Couldn’t use that folder');
  }

  async function confirmDelete(backup: BackupFile): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this backup?',
      message: `${formatBackupTime(backup.createdAt)}. This can’t be undone. The log on this phone stays as it is.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteBackup(store, backup);
      removeBackup(backup);
      toasts.showSuccess('Backup deleted');
    } catch (error) {
      const message = getUserMessage(error, 'Check your connection and try again.');
      await dialogs.alert('Couldn’t delete the backup', message);
    }
  }

  return (
    <Screen>
      <TopBar title="Restore" />
      {listing?.kind === 'ready' && listing.backups[0] ? (
        <BackupBrowser
          listing={listing}
          latestBackup={listing.backups[0]}
          onDelete={(backup) => void confirmDelete(backup)}
          onChangeDirectory={chooseDirectory}
        />
      ) : (
        <ScreenScrollView>
          <NoBackups listing={listing} onReload={reload} onChooseDirectory={chooseDirectory} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
