import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Batch } from '@/domain/batch';
import { getEffectiveStatus } from '@/domain/status';
import { getDisplaySrm } from '@/domain/styles';
import { useToday } from '@/store/hooks';
import { getBeerColor, mixColors } from '@/theme/color';
import { useTheme } from '@/theme/use-theme';

import { BeerGlass } from './beer-glass';
import { PhotoImage } from './photo-image';

/** Darker beers would give a grey backdrop. */
const MAX_BACKDROP_SRM = 9;

/** The colour with which backgrounds behind the batch's glass are tinted. */
export function getBackdropColor(batch: Batch): string {
  return getBeerColor(Math.max(4, Math.min(getDisplaySrm(batch), MAX_BACKDROP_SRM)));
}

/** The batch's cover photo, or a glass in its colour. */
export function BatchThumbnail({ batch, size }: { batch: Batch; size: number }): ReactNode {
  const { colors } = useTheme();
  const isPlanned = getEffectiveStatus(batch, useToday()) === 'planned';
  const backgroundColor = isPlanned
    ? colors.surfaceMuted
    : mixColors(colors.surface, getBackdropColor(batch), 0.18);
  const glass = (
    <BeerGlass colorSrm={getDisplaySrm(batch)} height={size * 0.74} isEmpty={isPlanned} />
  );
  const [cover] = batch.photos;
  return (
    <View
      style={[styles.frame, { width: size, height: size, borderRadius: size / 5, backgroundColor }]}
    >
      {cover ? <PhotoImage photo={cover} isThumbnail fallback={glass} /> : glass}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
