import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppRoot } from '@/app-root';
import { createDeviceServices } from '@/platform/device-services';

// AppRoot hides the splash screen once the fonts and the saved theme are applied.
preventAutoHideAsync().catch(console.warn);

const services = createDeviceServices();

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
