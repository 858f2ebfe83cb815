import { router } from 'expo-router';
import { useState } from 'react';

import { useAction } from '@/components/use-action';
import { useBackupTime } from '@/components/use-backup-time';
import { runBackup, setBackupOn } from '@/store/backup/backup-scheduler';
import {
  chooseDestination,
  findBackupToOffer,
  refreshDestination,
} from '@/store/backup/destination';
import { useStore } from '@/store/hooks';

interface BackupSetup {
  /** True from the tap on the switch until the setting is saved or the brewer cancels. */
  isSwitchingOn: boolean;
  switchBackup: (isOn: boolean) => void;
  changeDirectory: () => void;
}

export function useBackupSetup(): BackupSetup {
  const store = useStore();
  const runAction = useAction();
  const formatBackupTime = useBackupTime();
  const [isSwitchingOn, setIsSwitchingOn] = useState(false);

  async function offerRestore(): Promise<boolean> {
    const backup = await findBackupToOffer(store);
    if (!backup) return false;
    return store.services.dialogs.confirm({
      title: 'Restore your backup first?',
      message: `There’s a backup from another phone or an earlier log (${formatBackupTime(backup.createdAt)}). It’s kept whichever you choose.`,
      confirmLabel: 'Restore',
      cancelLabel: 'Not now',
    });
  }

  async function startBackingUp(): Promise<void> {
    // Asked before the setting is saved, so that no automatic backup precedes the answer.
    const shouldRestore = await offerRestore();
    await setBackupOn(store, true);
    if (shouldRestore) router.navigate('/restore');
    else void runBackup(store, 'manual');
  }

  async function pickDirectory(): Promise<void> {
    if (await chooseDestination(store)) await startBackingUp();
  }

  async function switchOn(): Promise<void> {
    setIsSwitchingOn(true);
    try {
      const destination = await refreshDestination(store);
      await (destination.kind === 'notChosen' ? pickDirectory() : startBackingUp());
    } finally {
      setIsSwitchingOn(false);
    }
  }

  return {
    isSwitchingOn,
    switchBackup: (isOn) => runAction(isOn ? switchOn : () => setBackupOn(store, false)),
    changeDirectory: () => runAction(pickDirectory, 'Couldn’t use that folder'),
  };
}
