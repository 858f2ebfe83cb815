import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useLayoutEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '@/services/services-context';
import { useStoreState } from '@/store/hooks';
import { createTheme } from '@/theme/theme';
import { ThemeContext } from '@/theme/use-theme';

/** Provides the saved theme and applies it to native controls. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { system } = useServices();
  const preference = useStoreState((state) => state.settings.theme);
  const accent = useStoreState((state) => state.settings.accent);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = useMemo(() => createTheme(scheme, accent), [scheme, accent]);

  useLayoutEffect(() => {
    system.applyTheme(preference, theme.colors.background);
  }, [system, preference, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
