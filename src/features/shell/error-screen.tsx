import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen, ScreenScrollView } from '@/components/screen';
import { useAction } from '@/components/use-action';
import { useStore } from '@/store/hooks';
import { shareRawStorage } from '@/store/raw-export';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const store = useStore();
  const runAction = useAction();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="This screen couldn’t be shown. Everything you saved is still on your phone."
        >
          <Button label="Try again" onPress={() => void retry()} />
          <Button
            variant="link"
            label="Export the raw data"
            onPress={() => runAction(() => shareRawStorage(store), 'Couldn’t export the data')}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
