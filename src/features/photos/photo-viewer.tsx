import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { TopBar } from '@/components/headers';
import { IconButton } from '@/components/icon-button';
import { goBack } from '@/components/navigation';
import { useAction } from '@/components/use-action';
import type { Batch } from '@/domain/batch';
import { useStore } from '@/store/hooks';
import { deletePhoto, setCoverPhoto } from '@/store/photo-actions';
import { spacing } from '@/theme/theme';
import { createThemedStyles } from '@/theme/use-theme';

import { PhotoGallery } from './photo-gallery';
import { ThumbnailStrip } from './thumbnail-strip';
import { usePhotoSelection } from './use-photo-selection';

interface PhotoViewerProps {
  /** Must have at least one photo. */
  batch: Batch;
  initialPhotoId: string | undefined;
}

export function PhotoViewer({ batch, initialPhotoId }: PhotoViewerProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const store = useStore();
  const runAction = useAction();
  const { photos } = batch;
  const { photo, index, selectIndex } = usePhotoSelection(photos, initialPhotoId);
  const [hasToolbars, setHasToolbars] = useState(true);
  const toggleToolbars = useCallback(() => setHasToolbars((value) => !value), []);
  const { dialogs, haptics, toasts } = store.services;

  async function makeCover(): Promise<void> {
    await setCoverPhoto(store, batch.id, photo.id);
    haptics.play('success');
    toasts.showSuccess('Cover changed');
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this photo?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const updatedBatch = await deletePhoto(store, batch.id, photo.id);
    if (updatedBatch.photos.length === 0) goBack();
  }

  return (
    <View style={styles.screen}>
      <PhotoGallery
        key={photos.map(({ id }) => id).join()}
        photos={photos}
        index={index}
        onIndexChange={selectIndex}
        onTap={toggleToolbars}
      />
      {hasToolbars ? (
        <>
          <View style={[styles.toolbar, { paddingTop: insets.top }]}>
            <TopBar
              title={`${index + 1} of ${photos.length}`}
              leading={<IconButton icon={X} label="Close" onPress={goBack} />}
              trailing={
                <IconButton
                  icon={Trash}
                  label="Delete photo"
                  onPress={() => runAction(confirmDeletion, 'Couldn’t delete the photo')}
                />
              }
            />
          </View>
          <View
            style={[styles.toolbar, styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          >
            {photos.length > 1 ? (
              <ThumbnailStrip photos={photos} selectedIndex={index} onSelect={selectIndex} />
            ) : null}
            <View style={styles.coverAction}>
              {index === 0 ? (
                <Chip icon={Check} label="Cover photo" />
              ) : (
                <Button
                  label="Make cover"
                  icon={Star}
                  isCompact
                  onPress={() => runAction(makeCover)}
                />
              )}
            </View>
          </View>
        </>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.background },
  toolbar: { backgroundColor: `${colors.background}CC` },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  coverAction: { alignSelf: 'center' },
}));
