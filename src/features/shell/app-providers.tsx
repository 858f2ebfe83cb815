import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { useFonts } from 'expo-font';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Services } from '@/services/services';
import { ServicesContext, useServices } from '@/services/services-context';
import { startClock } from '@/store/clock';
import { StoreContext, useStoreState } from '@/store/hooks';
import { loadLog } from '@/store/load-log';
import { createStore } from '@/store/store';
import { DISPLAY_FONT_FAMILY } from '@/theme/theme';

import { AppThemeProvider } from './app-theme-provider';

/** Keeps the splash screen up until the first screen can be drawn in the saved theme and font. */
function SplashGate({ children }: { children: ReactNode }): ReactNode {
  const { system } = useServices();
  const [isFontLoaded, fontError] = useFonts({ [DISPLAY_FONT_FAMILY]: Fraunces_600SemiBold });
  const isLogLoading = useStoreState((state) => state.loadStatus === 'loading');
  const isReady = !isLogLoading && (isFontLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) system.hideSplashScreen();
  }, [isReady, system]);

  return isReady ? <AppThemeProvider>{children}</AppThemeProvider> : null;
}

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    void loadLog(store);
    return startClock(store);
  }, [store]);

  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <SplashGate>{children}</SplashGate>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </StoreContext>
    </ServicesContext>
  );
}
