import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Range } from '@/domain/styles';
import { mixColors } from '@/theme/color';
import { createThemedStyles } from '@/theme/use-theme';

const MARKER_SIZE = 16;

/** The style's range fills the middle half of the bar. Decorative: the row states the values. */
export function RangeBar({ value, range }: { value: number; range: Range }): ReactNode {
  const styles = useStyles();
  const fraction = (value - range.min) / (range.max - range.min || 1);
  const leftPercent = Math.max(2, Math.min(98, 25 + fraction * 50));
  return (
    <View style={styles.track}>
      <View style={styles.range} />
      <View style={[styles.marker, { left: `${leftPercent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 8,
    justifyContent: 'center',
    marginVertical: 4,
    borderRadius: 4,
    backgroundColor: colors.surfaceMuted,
  },
  range: {
    width: '50%',
    height: 8,
    alignSelf: 'center',
    borderRadius: 4,
    backgroundColor: mixColors(colors.surface, colors.success, 0.45),
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2.5,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
