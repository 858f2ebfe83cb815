import { ACCENTS } from '@/domain/settings';

import { createTheme } from './theme';

/** Relative luminance and contrast ratio as WCAG 2.2 defines them. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findLowContrastPairs(pairs) {
  return pairs.filter((pair) => {
    const [darker, lighter] = pair.map(getLuminance).sort((first, second) => first - second);
    return (lighter + 0.05) / (darker + 0.05) < 4.5;
  });
}

describe.each(['light', 'dark'])('%s theme', (scheme) => {
  test.each(ACCENTS)('text has a contrast of 4.5 on every surface with the %s accent', (accent) => {
    const { colors } = createTheme(scheme, accent);
    const textColors = [
      colors.text,
      colors.textMuted,
      colors.accent,
      colors.danger,
      colors.success,
    ];
    const surfaces = [colors.background, colors.surface, colors.surfaceMuted];
    const pairs = textColors.flatMap((color) => surfaces.map((surface) => [color, surface]));
    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  test.each(ACCENTS)('button labels have a contrast of 4.5 with the %s accent', (accent) => {
    const { colors } = createTheme(scheme, accent);
    const pairs = [colors.accent, colors.danger].map((fill) => [colors.onAccent, fill]);
    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  test('status chips have a contrast of 4.5', () => {
    const { colors, getTint } = createTheme(scheme, 'amber');
    const pairs = Object.values(colors.status).map((color) => [color, getTint(color)]);
    expect(findLowContrastPairs(pairs)).toEqual([]);
  });
});
