import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { ScreenFooter } from '@/components/screen';

import type { BackupDownload } from './use-backup-download';

interface RestoreFooterProps {
  download: BackupDownload;
  onRetry: () => void;
  /** Omitted for the oldest backup. */
  onSelectPrevious?: () => void;
}

/** The main button: the next step for the selected backup. */
export function RestoreFooter({
  download,
  onRetry,
  onSelectPrevious,
}: RestoreFooterProps): ReactNode {
  function openImport(): void {
    if (download.kind !== 'ready') return;
    router.navigate({ pathname: '/import', params: { fileName: download.file.name } });
  }

  function getButtonProps(): ComponentProps<typeof Button> {
    if (download.kind === 'failed') return { label: 'Try again', onPress: onRetry };
    if (download.kind === 'damaged' && onSelectPrevious) {
      return { label: 'Use the one before', onPress: onSelectPrevious };
    }
    const isDisabled = download.kind !== 'ready';
    return { label: 'Restore this backup', onPress: openImport, isDisabled };
  }

  return (
    <ScreenFooter>
      <Button {...getButtonProps()} style={styles.button} />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
