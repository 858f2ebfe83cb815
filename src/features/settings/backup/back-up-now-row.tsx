import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio/react';

import { ProgressBar } from '@/components/progress-bar';
import { Row } from '@/components/row';
import { Touchable } from '@/components/touchable';
import { runBackup } from '@/store/backup/backup-scheduler';
import { getBackupState } from '@/store/backup/backup-state';
import { useStore, useStoreState } from '@/store/hooks';

const TITLE = 'Back up now';

/** Starts a backup, or displays the progress of the one that is running. */
export function BackUpNowRow(): ReactNode {
  const store = useStore();
  const { progressPercent } = useSnapshot(getBackupState(store));
  const hasBatches = useStoreState((state) => state.batches.length > 0);

  if (progressPercent !== null) {
    return (
      <Row icon={CloudUpload} title="Backing up…">
        <View style={styles.progress}>
          <ProgressBar label="Backing up" fraction={progressPercent / 100} />
        </View>
      </Row>
    );
  }
  if (!hasBatches) {
    return (
      <Row icon={CloudUpload} title="Nothing to back up" subtitle="Backups start with a batch" />
    );
  }
  // Not `Row`'s own `onPress`, whose chevron would promise another screen.
  return (
    <Touchable aria-label={TITLE} onPress={() => void runBackup(store, 'manual')}>
      <Row icon={CloudUpload} title={TITLE} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ progress: { width: '30%' } });
