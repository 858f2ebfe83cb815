import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { useServices } from '@/services/services-context';

interface OtherSourcesProps {
  /** Omitted while no directory is chosen. */
  onChangeDirectory?: () => void;
}

/** The alternatives to the listed backups. */
export function OtherSources({ onChangeDirectory }: OtherSourcesProps): ReactNode {
  const { backupStorage } = useServices();
  return (
    <>
      <Button
        variant="link"
        label="Restore from a file"
        onPress={() => router.navigate('/import')}
      />
      {onChangeDirectory && backupStorage.chooseDestination ? (
        <Button variant="link" label="Change backup folder" onPress={onChangeDirectory} />
      ) : null}
    </>
  );
}
