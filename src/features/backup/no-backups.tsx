import CloudOff from 'lucide-react-native/icons/cloud-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useTheme } from '@/theme/use-theme';

import { OtherSources } from './other-sources';
import type { BackupListing } from './use-backup-listing';

interface NoBackupsProps {
  /** Null while it loads. */
  listing: BackupListing | null;
  onReload: () => void;
  onChooseDirectory: () => void;
}

/** Every state of Restore that has no backup to list. */
export function NoBackups({ listing, onReload, onChooseDirectory }: NoBackupsProps): ReactNode {
  const { colors } = useTheme();
  switch (listing?.kind) {
    case undefined:
      return (
        <EmptyState
          illustration={<ActivityIndicator aria-hidden size="large" color={colors.accent} />}
          title="Looking for backups"
        >
          <OtherSources />
        </EmptyState>
      );
    case 'notChosen':
      return (
        <EmptyState
          icon={FolderOpen}
          title="Where are your backups?"
          message="Choose the folder that this app was backing up to."
        >
          <Button label="Choose folder" onPress={onChooseDirectory} />
          <OtherSources />
        </EmptyState>
      );
    case 'unavailable':
      return (
        <EmptyState icon={CloudOff} title="Can’t reach your backups" message={listing.reason}>
          <Button label="Try again" onPress={onReload} />
          <OtherSources onChangeDirectory={onChooseDirectory} />
        </EmptyState>
      );
    case 'ready':
      return (
        <EmptyState
          icon={SearchX}
          title="No backup found"
          message={`There’s none in ${listing.destinationName}. On a new phone, backups can take a few minutes to appear.`}
        >
          <Button label="Look again" onPress={onReload} />
          <OtherSources onChangeDirectory={onChooseDirectory} />
        </EmptyState>
      );
  }
}
