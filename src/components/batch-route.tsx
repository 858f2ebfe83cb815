import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import type { Batch } from '@/domain/batch';
import { useBatch } from '@/store/hooks';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Screen, ScreenScrollView } from './screen';

interface BatchRouteProps {
  batchId: string | undefined;
  children: (batch: Batch) => ReactNode;
}

/** Renders a screen for a batch, or an explanation when a link or reminder outlived the batch. */
export function BatchRoute({ batchId, children }: BatchRouteProps): ReactNode {
  const batch = useBatch(batchId);
  if (batch) return children(batch);
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon={SearchX}
          title="This batch no longer exists"
          message="It was deleted, or replaced by an import."
        >
          <Button label="Go to batches" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
