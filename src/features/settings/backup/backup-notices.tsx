import CloudOff from 'lucide-react-native/icons/cloud-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio/react';

import { Notice } from '@/components/notice';
import { useBackupTime } from '@/components/use-backup-time';
import { isBackupComplete } from '@/domain/backup-status';
import { describeOmissions } from '@/domain/backup-text';
import { getBackupState } from '@/store/backup/backup-state';
import { useStore, useStoreState } from '@/store/hooks';

interface BackupNoticesProps {
  onChooseDirectory: () => void;
}

/** The reason why backups are not being written, with the time of the last failure. */
function FailureNotice({ onChooseDirectory }: BackupNoticesProps): ReactNode {
  const { status, destination } = useSnapshot(getBackupState(useStore()));
  const formatBackupTime = useBackupTime();
  const hasBatches = useStoreState((state) => state.batches.length > 0);
  const failure = hasBatches ? status?.failure : null;
  const failureTitle = failure && `Backup failed · ${formatBackupTime(failure.failedAt)}`;

  if (destination?.kind === 'notChosen') {
    return (
      <Notice
        tone="error"
        icon={FolderOpen}
        title={failureTitle ?? 'Backups are paused'}
        action={{ label: 'Choose folder', onPress: onChooseDirectory }}
      >
        The backup folder can’t be opened. Choose it again, or pick another.
      </Notice>
    );
  }
  if (destination?.kind === 'unavailable') {
    return (
      <Notice tone="error" icon={CloudOff} title={failureTitle ?? 'Backups are paused'}>
        {destination.reason}
      </Notice>
    );
  }
  if (!failure || !failureTitle) return null;
  const unaffectedData = status?.lastBackup ? 'Your log and last backup are' : 'Your log is';
  return (
    <Notice tone="error" title={failureTitle}>
      {`${failure.reason} ${unaffectedData} unchanged.`}
    </Notice>
  );
}

export function BackupNotices({ onChooseDirectory }: BackupNoticesProps): ReactNode {
  const { status, destination } = useSnapshot(getBackupState(useStore()));
  const lastBackup = status?.lastBackup;
  return (
    <>
      <FailureNotice onChooseDirectory={onChooseDirectory} />
      {lastBackup && !isBackupComplete(lastBackup) ? (
        <Notice tone="warning" title="The last backup is incomplete">
          {`It leaves out ${describeOmissions(lastBackup)}. Earlier backups are being kept, and may have what’s missing.`}
        </Notice>
      ) : null}
      {destination?.kind === 'ready' && destination.isOnDevice ? (
        <Notice tone="warning" title="These backups are on this phone">
          If you lose the phone, you lose them too. Choose a cloud folder if you have one, or export
          a copy now and then.
        </Notice>
      ) : null}
    </>
  );
}
