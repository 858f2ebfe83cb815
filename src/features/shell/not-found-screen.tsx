import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen, ScreenScrollView } from '@/components/screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState icon={Compass} title="Nothing here" message="That link doesn’t lead anywhere.">
          <Button label="Go to batches" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
