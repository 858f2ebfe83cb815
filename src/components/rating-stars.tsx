import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { mixColors } from '@/theme/color';
import { useTheme } from '@/theme/use-theme';

const STAR_BOX = 24;
const STAR_COUNT = 5;
const LEFT_HALF = 'l-2.9 6.1-6.6.9 4.8 4.6-1.2 6.6 5.9-3.2';
const RIGHT_HALF = 'l5.9 3.2-1.2-6.6 4.8-4.6-6.6-.9';

function buildStarsPath(starCount: number, stride: number): string {
  return Array.from({ length: Math.ceil(starCount) }, (_, index) => {
    const isHalf = starCount - index < 1;
    return `M${index * stride + 12} 2.8${LEFT_HALF}${isHalf ? '' : RIGHT_HALF}z`;
  }).join('');
}

interface RatingStarsProps {
  /** Drawn to the nearest half star. */
  rating: number;
  starSize?: number;
  gap?: number;
}

/** Decorative: the caller provides the rating as text or as a label. */
export const RatingStars = memo(function RatingStars({
  rating,
  starSize = 15,
  gap = 0,
}: RatingStarsProps): ReactNode {
  const { colors } = useTheme();
  const scale = starSize / STAR_BOX;
  const stride = STAR_BOX + gap / scale;
  const boxWidth = stride * (STAR_COUNT - 1) + STAR_BOX;
  const layers = [
    { starCount: STAR_COUNT, color: mixColors(colors.border, colors.textMuted, 0.25) },
    { starCount: Math.round(rating * 2) / 2, color: colors.star },
  ];
  return (
    <Svg aria-hidden width={boxWidth * scale} height={starSize} viewBox={`0 0 ${boxWidth} 24`}>
      {layers.map(({ starCount, color }) => (
        <Path
          key={color}
          d={buildStarsPath(starCount, stride)}
          fill={color}
          stroke={color}
          strokeWidth={1.8}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});
