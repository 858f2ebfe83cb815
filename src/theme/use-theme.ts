import { createContext, use } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { memoizeByIdentity } from '@/domain/memoize';

import { createTheme, type Theme } from './theme';

export const ThemeContext = createContext<Theme>(createTheme('light', 'amber'));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per theme. */
export function createThemedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(build: (theme: Theme) => Styles): () => Styles {
  const getStyles = memoizeByIdentity((theme: Theme) => StyleSheet.create(build(theme)) as Styles);
  return function useStyles() {
    return getStyles(useTheme());
  };
}
