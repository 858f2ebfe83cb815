import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from '@/features/shell/app-providers';
import type { Services } from '@/services/services';

const routeContext = require.context('./app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
