import { router } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio/react';

import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { Switch } from '@/components/switch';
import { Text } from '@/components/text';
import { useBackupTime } from '@/components/use-backup-time';
import { describeContents } from '@/domain/backup-text';
import { getBackupState, loadBackupStatus } from '@/store/backup/backup-state';
import { refreshDestination } from '@/store/backup/destination';
import { useStore } from '@/store/hooks';
import { spacing } from '@/theme/theme';

import { SettingsGroup } from '../settings-group';
import { BackUpNowRow } from './back-up-now-row';
import { BackupNotices } from './backup-notices';
import { useBackupSetup } from './use-backup-setup';

/** Says where backups go. The brewer can change that in system settings, so it is queried again. */
function DestinationCaption(): ReactNode {
  const store = useStore();
  const { destination } = useSnapshot(getBackupState(store));
  useEffect(() => {
    const refresh = (): void => void refreshDestination(store);
    refresh();
    return store.services.system.subscribeToForeground(refresh);
  }, [store]);

  if (destination?.kind !== 'ready') return null;
  return (
    <Text variant="caption" color="textMuted" style={styles.caption}>
      {`Backups are saved to ${destination.name} once a day, when you open the app and your log has changed. The latest three are kept.`}
    </Text>
  );
}

export function BackupSection(): ReactNode {
  const store = useStore();
  const { backupStorage } = store.services;
  const { status } = useSnapshot(getBackupState(store));
  const { isSwitchingOn, switchBackup, changeDirectory } = useBackupSetup();
  const formatBackupTime = useBackupTime();
  const isOn = status?.backupOn ?? false;
  const lastBackup = status?.lastBackup;

  useEffect(() => void loadBackupStatus(store).catch(console.warn), [store]);

  function describeStatus(): string {
    if (!lastBackup)
      return isOn ? 'Your log isn’t backed up yet' : 'Off · Saves your log and photos daily';
    const time = formatBackupTime(lastBackup.createdAt);
    return isOn ? `${time} · ${describeContents(lastBackup)}` : `Off · Last backup: ${time}`;
  }

  return (
    <SettingsGroup title="Backup">
      <RowCard>
        <Row
          icon={isOn && lastBackup && !status?.failure ? CloudCheck : Cloud}
          title={backupStorage.title}
          subtitle={describeStatus()}
        >
          <Switch
            label={backupStorage.title}
            isOn={isOn || isSwitchingOn}
            isDisabled={isSwitchingOn}
            onChange={switchBackup}
          />
        </Row>
        {isOn ? <BackUpNowRow /> : null}
        {isOn && backupStorage.chooseDestination ? (
          <Row icon={FolderOpen} title="Change folder" onPress={changeDirectory} />
        ) : null}
        <Row icon={RotateCcwClock} title="Restore" onPress={() => router.navigate('/restore')} />
      </RowCard>
      {isOn ? (
        <>
          <BackupNotices onChooseDirectory={changeDirectory} />
          <DestinationCaption />
        </>
      ) : null}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({ caption: { marginHorizontal: spacing.xs } });
