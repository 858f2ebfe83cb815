import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { getBeerColor, mixColors } from '@/theme/color';
import { useTheme } from '@/theme/use-theme';

const BOX_WIDTH = 64;
const BOX_HEIGHT = 112;
const OUTLINE =
  'M6 2H58C60 16 61 28 58.5 44C56 60 51 76 50.5 92L51 104Q51 110 45 110H19Q13 110 13 104L13.5 92C13 76 8 60 5.5 44C3 28 4 16 6 2Z';
const HEAD = 'M6 2H58C59.2 10 60 18 60 27H4C4 18 4.8 10 6 2Z';
const BEER =
  'M4.1 21C13 16 22 24 33 21S52 16.5 59.9 21C60.1 28 59.8 36 58.5 44C56 60 51 76 50.5 92L50.8 100Q32 104 13.2 100L13.5 92C13 76 8 60 5.5 44C4.2 36 3.9 28 4.1 21Z';
const SHADE =
  'M49 19Q55 18.8 59.9 21C60.1 28 59.8 36 58.5 44C56 60 51 76 50.5 92L50.8 100Q46 101 42 101.5C42 76 52 50 49 19Z';
const HIGHLIGHT = 'M12.5 32C13 50 19 68 19.5 86';
const BUBBLES = 'M38 44h.01M44 58h.01M33 68h.01M39 82h.01';
const DARKEST_SRM = 40;

interface BeerGlassProps {
  colorSrm: number;
  height: number;
  /** A planned batch's glass is a dashed outline. */
  isEmpty?: boolean;
}

export const BeerGlass = memo(function BeerGlass({
  colorSrm,
  height,
  isEmpty = false,
}: BeerGlassProps): ReactNode {
  const { colors } = useTheme();
  const headColor = mixColors('#FFFBEE', '#D9B98C', Math.min(1, colorSrm / DARKEST_SRM) ** 2);
  const outlineWidth = Math.max(1.3, BOX_HEIGHT / height);
  return (
    <Svg
      aria-hidden
      width={(height * BOX_WIDTH) / BOX_HEIGHT}
      height={height}
      viewBox={`0 0 ${BOX_WIDTH} ${BOX_HEIGHT}`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {isEmpty ? null : (
        <>
          <Path d={OUTLINE} fill="#FFFFFF" fillOpacity={0.4} />
          <Path d={HEAD} fill={headColor} />
          <Path d={BEER} fill={getBeerColor(colorSrm)} />
          <Path d={SHADE} fill="#5A2400" fillOpacity={0.13} />
          <Path d={HIGHLIGHT} stroke="#FFFFFF" strokeOpacity={0.4} strokeWidth={3.4} />
          <Path d={BUBBLES} stroke="#FFFFFF" strokeOpacity={0.55} strokeWidth={2.4} />
        </>
      )}
      <Path
        d={OUTLINE}
        stroke={colors.textMuted}
        strokeOpacity={0.7}
        strokeWidth={outlineWidth}
        strokeDasharray={isEmpty ? [4, 5] : undefined}
      />
    </Svg>
  );
});
