import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { MetricStrip } from '@/components/metric-strip';
import { Notice } from '@/components/notice';
import { ScreenFooter, ScreenScrollView } from '@/components/screen';
import { Text } from '@/components/text';
import { toCalendarDate } from '@/domain/calendar-date';
import { formatCount } from '@/domain/format-figures';
import { type ImportMode, planImport } from '@/domain/merge';
import { useServices } from '@/services/services-context';
import { useBatches, useDateFormatter, useStoreState } from '@/store/hooks';
import type { ValidatedExport } from '@/store/transfer/read-export';
import { spacing } from '@/theme/theme';

import { describeLosses } from './describe-plan';
import { PlanCard } from './plan-card';

const MODES: readonly ImportMode[] = ['merge', 'replace'];

function BackupSummary({ backup }: { backup: ValidatedExport }): ReactNode {
  const { formatDate, formatTime } = useDateFormatter();
  const exportedAt = new Date(backup.exportedAt);
  return (
    <>
      <Text variant="title" role="heading">
        Backup of {formatDate(toCalendarDate(exportedAt), 'shortWithYear')},{' '}
        {formatTime(exportedAt)}
      </Text>
      <MetricStrip
        metrics={[
          { label: 'Batches', value: String(backup.counts.batches) },
          { label: 'Tasting notes', value: String(backup.counts.tastingNotes) },
          { label: 'Photos', value: String(backup.embeddedPhotos.length) },
        ]}
      />
    </>
  );
}

interface BackupPreviewProps {
  backup: ValidatedExport;
  onImport: (mode: ImportMode) => void;
}

export function BackupPreview({ backup, onImport }: BackupPreviewProps): ReactNode {
  const { dialogs } = useServices();
  const batches = useBatches();
  const unreadableRecordCount = useStoreState((state) => state.unreadableRecords.length);
  // In an empty log, Replace discards nothing and also restores the settings.
  const isLogEmpty = batches.length + unreadableRecordCount === 0;
  const [selectedMode, setSelectedMode] = useState<ImportMode>(isLogEmpty ? 'replace' : 'merge');
  const plans = useMemo(
    () => ({
      merge: planImport('merge', batches, backup),
      replace: planImport('replace', batches, backup),
    }),
    [batches, backup],
  );
  const { missingPhotoCount } = plans[selectedMode];
  const losses =
    selectedMode === 'replace' ? describeLosses(plans.replace, unreadableRecordCount) : '';

  async function confirmImport(): Promise<void> {
    const options = { title: 'Replace your log?', confirmLabel: 'Replace', isDestructive: true };
    if (losses && !(await dialogs.confirm({ ...options, message: losses }))) return;
    onImport(selectedMode);
  }

  return (
    <>
      <ScreenScrollView>
        <BackupSummary backup={backup} />
        <View role="radiogroup" aria-label="How to import" style={styles.modes}>
          {MODES.map((mode) => (
            <PlanCard
              key={mode}
              mode={mode}
              plan={plans[mode]}
              isSelected={mode === selectedMode}
              onSelect={() => setSelectedMode(mode)}
            />
          ))}
        </View>
        {losses ? <Notice tone="warning">{losses}</Notice> : null}
        {missingPhotoCount > 0 ? (
          <Notice tone="warning">
            {`This backup lists ${formatCount(missingPhotoCount, 'photo')} that it doesn’t contain.`}
          </Notice>
        ) : null}
        {backup.includesPhotos || isLogEmpty ? null : (
          <Notice>This backup has no photos. Batches that stay keep the ones on this phone.</Notice>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          variant={losses ? 'danger' : 'primary'}
          label={selectedMode === 'merge' ? 'Merge into my log' : 'Replace my log'}
          onPress={() => void confirmImport()}
          style={styles.button}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ modes: { gap: spacing.md }, button: { flex: 1 } });
