import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio/react';

import { Chip } from '@/components/chip';
import { useAction } from '@/components/use-action';
import type { Batch } from '@/domain/batch';
import { MAX_PHOTOS_PER_BATCH } from '@/domain/limits';
import { useStore } from '@/store/hooks';
import { getPhotoProgress, getRemainingPhotoCount } from '@/store/photo-actions';
import { PHOTO_LIMIT_MESSAGE, type PhotoSource, pickPhotos } from '@/store/photo-picking';
import { spacing } from '@/theme/theme';
import { useTheme } from '@/theme/use-theme';

function ProgressChip({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.progress}>
      <Chip icon={Camera} label={label} />
      <ActivityIndicator aria-hidden color={colors.accent} />
    </View>
  );
}

export function AddPhotoButton({ batch }: { batch: Batch }): ReactNode {
  const store = useStore();
  const runAction = useAction();
  const progress = useSnapshot(getPhotoProgress(store)).current;
  const { dialogs, views } = store.services;

  function pickFrom(source: PhotoSource): void {
    runAction(() => pickPhotos(store, batch, source), 'Couldn’t add the photo');
  }

  function explainLimit(): void {
    const excessCount = batch.photos.length - MAX_PHOTOS_PER_BATCH;
    const advice = `Delete ${excessCount === 0 ? 'one' : excessCount + 1} to add another.`;
    void dialogs.alert('Photo limit reached', `${PHOTO_LIMIT_MESSAGE} ${advice}`);
  }

  if (progress?.batchId === batch.id) {
    const { photoNumber, photoCount } = progress;
    const label = photoCount === 1 ? 'Adding photo…' : `Adding ${photoNumber} of ${photoCount}…`;
    return <ProgressChip label={label} />;
  }
  if (getRemainingPhotoCount(batch) === 0) {
    const label = `${MAX_PHOTOS_PER_BATCH}-photo limit reached`;
    return <Chip icon={CameraOff} label={label} onPress={explainLimit} />;
  }
  return (
    <views.Menu
      accessibilityLabel="Add photo"
      items={[
        { title: 'Take photo', onSelect: () => pickFrom('camera') },
        { title: 'Choose from library', onSelect: () => pickFrom('library') },
      ]}
    >
      <Chip icon={Camera} label="Add photo" />
    </views.Menu>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
