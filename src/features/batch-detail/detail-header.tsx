import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { getBackdropColor } from '@/components/batch-thumbnail';
import { BeerGlass } from '@/components/beer-glass';
import { Chip, ChipGroup } from '@/components/chip';
import { StatusChip } from '@/components/status-chip';
import { Text } from '@/components/text';
import { type Batch, type Status, STATUSES } from '@/domain/batch';
import { formatVolume } from '@/domain/format-figures';
import { METHOD_LABELS, STATUS_LABELS } from '@/domain/labels';
import { getDisplaySrm } from '@/domain/styles';
import { useServices } from '@/services/services-context';
import { useSettings } from '@/store/hooks';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/theme';

import { AddPhotoButton } from './photos/add-photo-button';
import { PhotoCarousel } from './photos/photo-carousel';
import { useChangeStatus } from './use-change-status';

const TOP_BAR_HEIGHT = 56;
const MAX_LARGE_TITLE_LENGTH = 28;

function Glow({ color }: { color: string }): ReactNode {
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg aria-hidden width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={0.36} />
            <Stop offset="0.85" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface DetailHeaderProps {
  batch: Batch;
  status: Status;
}

function StatusMenu({ batch, status }: DetailHeaderProps): ReactNode {
  const { Menu } = useServices().views;
  const changeStatus = useChangeStatus(batch);
  const items = STATUSES.map((option) => ({
    title: STATUS_LABELS[option],
    isSelected: option === status,
    onSelect: () => changeStatus(option),
  }));
  return (
    <View style={styles.statusLine}>
      <Menu accessibilityLabel={`Status, ${STATUS_LABELS[status]}`} items={items}>
        <View style={styles.statusTarget}>
          <StatusChip status={status} hasMenu />
        </View>
      </Menu>
    </View>
  );
}

export function DetailHeader({ batch, status }: DetailHeaderProps): ReactNode {
  const { units } = useSettings();
  const insets = useSafeAreaInsets();
  const hasPhotos = batch.photos.length > 0;
  const volumeText = formatVolume(batch.batchSize, batch.sizeUnit, units);
  const subtitle = [batch.style, volumeText, METHOD_LABELS[batch.method]].filter(Boolean);
  return (
    <View>
      {hasPhotos ? <PhotoCarousel batch={batch} /> : <Glow color={getBackdropColor(batch)} />}
      <View
        style={[styles.block, { paddingTop: hasPhotos ? spacing.xs : insets.top + TOP_BAR_HEIGHT }]}
      >
        <View style={styles.text}>
          <StatusMenu batch={batch} status={status} />
          <Text
            variant={batch.name.length > MAX_LARGE_TITLE_LENGTH ? 'metric' : 'largeTitle'}
            role="heading"
          >
            {batch.name}
          </Text>
          <Text variant="secondary" color="textMuted" style={styles.subtitle}>
            {subtitle.join(' · ')}
          </Text>
        </View>
        {hasPhotos ? null : (
          <View style={styles.glass}>
            <BeerGlass
              colorSrm={getDisplaySrm(batch)}
              height={104}
              isEmpty={status === 'planned'}
            />
          </View>
        )}
      </View>
      <View style={styles.chips}>
        <ChipGroup>
          {batch.tagNames.map((tagName) => (
            <Chip key={tagName} label={tagName} />
          ))}
          <AddPhotoButton batch={batch} />
        </ChipGroup>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  chips: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  text: { flex: 1 },
  statusLine: { flexDirection: 'row' },
  statusTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  subtitle: { marginBottom: spacing.xs },
  glass: { paddingTop: spacing.sm, paddingRight: spacing.sm },
});
