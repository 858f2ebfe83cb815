import {
  DarkTheme,
  DefaultTheme,
  type NativeStackNavigationOptions,
  Stack,
  ThemeProvider,
} from 'expo-router';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';

import { cleanUpAfterLaunch } from '@/store/cleanup';
import { useStore, useStoreState } from '@/store/hooks';
import { radius } from '@/theme/theme';
import { useTheme } from '@/theme/use-theme';

import { RouteErrorScreen } from './error-screen';
import { RecoveryScreen } from './recovery-screen';

const MODAL_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'modal',
  animation: Platform.OS === 'android' ? 'slide_from_bottom' : 'default',
};

// Only iOS can block the swipe that dismisses a form sheet, so Android gets a full-screen dialog.
const SHEET_OPTIONS: NativeStackNavigationOptions =
  Platform.OS === 'ios'
    ? {
        presentation: 'formSheet',
        sheetAllowedDetents: [1],
        sheetGrabberVisible: true,
        sheetCornerRadius: radius.sheet,
      }
    : MODAL_OPTIONS;

function getPresentationOptions(routeName: string): NativeStackNavigationOptions {
  if (routeName.startsWith('sheets/')) return SHEET_OPTIONS;
  if (routeName === 'batches/new' || routeName === 'batches/[id]/edit') return MODAL_OPTIONS;
  return routeName === 'photos' ? { presentation: 'fullScreenModal', animation: 'fade' } : {};
}

/** Mounts `children` after the launch cleanup, which would delete the files that they create. */
function AfterLaunchCleanup({ children }: { children: ReactNode }): ReactNode {
  const store = useStore();
  const [isDone, setIsDone] = useState(false);
  useEffect(() => {
    void cleanUpAfterLaunch(store).then(() => setIsDone(true));
  }, [store]);
  return isDone ? children : null;
}

/** `backgroundTasks` run only while the log is readable. */
export function RootNavigator({ backgroundTasks }: { backgroundTasks: ReactNode }): ReactNode {
  const loadStatus = useStoreState((state) => state.loadStatus);
  const { colors, scheme } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { background, border, text, surface: card, accent: primary } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background, border, text, card, primary },
    };
  }, [colors, scheme]);

  if (loadStatus === 'loading') return null;
  if (loadStatus !== 'ready') return <RecoveryScreen loadStatus={loadStatus} />;
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        unstable_screenErrorBoundary={RouteErrorScreen}
        screenOptions={({ route }) => ({
          headerShown: false,
          ...getPresentationOptions(route.name),
        })}
      />
      <AfterLaunchCleanup>{backgroundTasks}</AfterLaunchCleanup>
    </ThemeProvider>
  );
}
