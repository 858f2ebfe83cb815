import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { useAction } from '@/components/use-action';
import { useStore } from '@/store/hooks';
import { shareRawStorage } from '@/store/raw-export';

export function RawExportButton(): ReactNode {
  const store = useStore();
  const runAction = useAction();
  return (
    <Button
      variant="link"
      label="Export the raw data"
      onPress={() => runAction(() => shareRawStorage(store), 'Couldn’t export the data')}
    />
  );
}
