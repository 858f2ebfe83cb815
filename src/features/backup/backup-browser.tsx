import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';

import { useContentInsets } from '@/components/screen';
import { Section } from '@/components/section';
import { useBackupTime } from '@/components/use-backup-time';
import type { BackupFile } from '@/domain/backup-files';

import { BackupRow } from './backup-row';
import { BackupSummary } from './backup-summary';
import { OtherSources } from './other-sources';
import { RestoreFooter } from './restore-footer';
import { useBackupDownload } from './use-backup-download';
import type { ReadyListing } from './use-backup-listing';

const NO_SCROLL_ANCHORING = { disabled: true };

interface BackupBrowserProps {
  listing: ReadyListing;
  latestBackup: BackupFile;
  onDelete: (backup: BackupFile) => void;
  onChangeDirectory: () => void;
}

/** Lists the backups, previews the selected one, and opens it in the import flow. */
export function BackupBrowser({
  listing: { backups, currentSeriesId, destinationName },
  latestBackup,
  onDelete,
  onChangeDirectory,
}: BackupBrowserProps): ReactNode {
  const listRef = useRef<FlashListRef<BackupFile>>(null);
  const contentInsets = useContentInsets();
  const formatBackupTime = useBackupTime();
  const [selectedName, setSelectedName] = useState(latestBackup.name);
  const selectedBackup = backups.find(({ name }) => name === selectedName) ?? latestBackup;
  const previousBackup = backups[backups.indexOf(selectedBackup) + 1];
  const { download, retry } = useBackupDownload(selectedBackup);

  function selectBackup({ name }: BackupFile): void {
    setSelectedName(name);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={backups}
        extraData={selectedBackup}
        keyExtractor={({ name }) => name}
        contentContainerStyle={contentInsets}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        ListHeaderComponent={
          <>
            <BackupSummary
              backup={selectedBackup}
              isLatest={selectedBackup === latestBackup}
              download={download}
            />
            <Section title={`In ${destinationName}`} />
          </>
        }
        renderItem={({ item: backup }) => (
          <BackupRow
            time={formatBackupTime(backup.createdAt)}
            isCurrentSeries={backup.seriesId === currentSeriesId}
            isSelected={backup === selectedBackup}
            onSelect={() => selectBackup(backup)}
            onDelete={() => onDelete(backup)}
          />
        )}
        ListFooterComponent={<OtherSources onChangeDirectory={onChangeDirectory} />}
      />
      <RestoreFooter
        download={download}
        onRetry={retry}
        onSelectPrevious={previousBackup && (() => selectBackup(previousBackup))}
      />
    </>
  );
}
