import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { MetricStrip } from '@/components/metric-strip';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { useBackupTime } from '@/components/use-backup-time';
import type { BackupFile } from '@/domain/backup-files';
import { spacing } from '@/theme/theme';
import { useTheme } from '@/theme/use-theme';

import type { BackupDownload } from './use-backup-download';

interface BackupSummaryProps {
  backup: BackupFile;
  isLatest: boolean;
  download: BackupDownload;
}

/** `percent` is omitted while the progress is unknown. */
function DownloadProgress({ label, percent }: { label: string; percent?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={styles.progress}>
      <View style={styles.progressLabel}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="secondary" color="textMuted" style={styles.progressText}>
          {label}…
        </Text>
      </View>
      {percent === undefined ? null : <ProgressBar label={label} fraction={percent / 100} />}
    </Card>
  );
}

function BackupContents({ isLatest, download }: Omit<BackupSummaryProps, 'backup'>): ReactNode {
  switch (download.kind) {
    case 'downloading':
      return <DownloadProgress label="Fetching the backup" />;
    case 'validating':
      return <DownloadProgress label="Checking the backup" percent={download.percent} />;
    case 'damaged':
      return (
        <Notice tone="error" title={`${isLatest ? 'The latest' : 'This'} backup is damaged`}>
          {download.reason}
        </Notice>
      );
    case 'failed':
      return (
        <Notice tone="error" title="Couldn’t open this backup">
          {download.reason}
        </Notice>
      );
    case 'ready':
      return (
        <MetricStrip
          metrics={[
            { label: 'Batches', value: String(download.batchCount) },
            { label: 'Tasting notes', value: String(download.tastingNoteCount) },
            { label: 'Photos', value: String(download.photoCount) },
          ]}
        />
      );
  }
}

/** The date of the selected backup, and its counts or the reason why it cannot be restored. */
export function BackupSummary({ backup, isLatest, download }: BackupSummaryProps): ReactNode {
  const formatBackupTime = useBackupTime();
  return (
    <View style={styles.summary}>
      <View>
        <Text variant="secondary" color="textMuted">
          {isLatest ? 'Latest backup' : 'Earlier backup'}
        </Text>
        <Text variant="metric" role="heading">
          {formatBackupTime(backup.createdAt)}
        </Text>
      </View>
      <BackupContents isLatest={isLatest} download={download} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingVertical: spacing.sm },
  // As tall as the `MetricStrip` that replaces it, so that the list does not move.
  progress: { minHeight: 68, justifyContent: 'center', gap: spacing.xs },
  progressLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progressText: { flex: 1 },
});
