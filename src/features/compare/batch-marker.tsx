import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import type { Theme } from '@/theme/theme';
import { useTheme } from '@/theme/use-theme';

/** Blue, amber and green in the chart palette. */
const PALETTE_INDEXES = [3, 0, 2];

/** Compared batches often share a name, so each also has a letter and a colour. */
export function getMarkerLetter(batchIndex: number): string {
  return 'ABC'.charAt(batchIndex);
}

export function getMarkerColor(batchIndex: number, { colors }: Theme): string {
  return colors.chart[PALETTE_INDEXES[batchIndex] ?? 0] ?? colors.accent;
}

export function BatchMarker({ batchIndex }: { batchIndex: number }): ReactNode {
  const theme = useTheme();
  const color = getMarkerColor(batchIndex, theme);
  return (
    <View style={[styles.marker, { borderColor: color, backgroundColor: theme.getTint(color) }]}>
      <Text variant="caption" isBold maxFontSizeMultiplier={1.3}>
        {getMarkerLetter(batchIndex)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: 24,
    minHeight: 24,
    borderRadius: 12,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
