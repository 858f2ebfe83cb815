import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/theme/theme';
import { createThemedStyles } from '@/theme/use-theme';

import { BeerGlass } from './beer-glass';

const CIRCLE_SIZE = 196;

export function GlassIllustration(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.circle} />
      <View style={styles.glasses}>
        <BeerGlass colorSrm={32} height={94} />
        <BeerGlass colorSrm={4.5} height={134} />
        <BeerGlass colorSrm={13} height={94} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
  },
  circle: {
    position: 'absolute',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    backgroundColor: colors.surfaceMuted,
  },
  glasses: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg, marginTop: spacing.sm },
}));
