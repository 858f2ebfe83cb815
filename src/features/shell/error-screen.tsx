import { type ErrorBoundaryProps, router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen, ScreenScrollView } from '@/components/screen';

import { RawExportButton } from './raw-export-button';

/** Replaces the whole app when the root layout throws. */
export function ErrorScreen({
  retry,
  children,
}: ErrorBoundaryProps & { children?: ReactNode }): ReactNode {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="This screen couldn’t be shown. Everything you saved is still on your phone."
        >
          <Button label="Try again" onPress={() => void retry()} />
          {children}
          <RawExportButton />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

/** Replaces one screen that throws. The navigator is still mounted, so the brewer can leave. */
export function RouteErrorScreen(props: ErrorBoundaryProps): ReactNode {
  return (
    <ErrorScreen {...props}>
      <Button variant="secondary" label="Go to batches" onPress={() => router.dismissTo('/')} />
    </ErrorScreen>
  );
}
