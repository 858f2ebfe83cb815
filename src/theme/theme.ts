import type { Accent } from '@/domain/settings';

import { mixColors } from './color';
import tokens from './tokens.json';

export type ColorScheme = 'light' | 'dark';

export const { spacing, radius } = tokens;
export const DISPLAY_FONT_FAMILY = 'Fraunces_600SemiBold';
export const MIN_TOUCH_SIZE = 44;

const TINT_FRACTION = 0.11;

export interface Theme {
  scheme: ColorScheme;
  colors: typeof tokens.light & { accent: string; success: string };
  /** A background on which text in `color` keeps a contrast of 4.5:1. */
  getTint(color: string): string;
}

export function getAccentColor(accent: Accent, scheme: ColorScheme): string {
  return tokens.accents[accent][scheme];
}

export function createTheme(scheme: ColorScheme, accent: Accent): Theme {
  const palette = tokens[scheme];
  return {
    scheme,
    colors: {
      ...palette,
      accent: getAccentColor(accent, scheme),
      success: palette.status.complete,
    },
    getTint: (color) => mixColors(palette.surface, color, TINT_FRACTION),
  };
}
