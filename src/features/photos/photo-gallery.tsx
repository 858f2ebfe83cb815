import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';

import { goBack } from '@/components/navigation';
import { PhotoImage } from '@/components/photo-image';
import type { Photo } from '@/domain/batch';
import { spacing } from '@/theme/theme';

const MAX_ZOOM_SCALE = 4;
/** The current photo and one on each side. Each holds a full-resolution bitmap. */
const MOUNTED_PHOTO_COUNT = 3;
const CLOSE_DISTANCE_POINTS = 140;
/** Lets a short, fast pull reach `CLOSE_DISTANCE_POINTS`. */
const FLICK_PROJECTION_SECONDS = 0.1;

/** The gallery takes the limits for panning from this view's size. */
function FittedPhoto({ photo }: { photo: Photo }): ReactNode {
  const size = fitContainer(photo.width / photo.height, useWindowDimensions());
  return (
    <View style={size}>
      <PhotoImage photo={photo} isZoomable />
    </View>
  );
}

function renderPhoto(photo: Photo): ReactElement {
  return <FittedPhoto photo={photo} />;
}

interface PhotoGalleryProps {
  /** `Gallery` tracks items by index, so change this component's `key` when their order changes. */
  photos: Photo[];
  index: number;
  /** Memoize it: on a phone, `Gallery` calls each new function, which would re-render endlessly. */
  onIndexChange: (index: number) => void;
  onTap: () => void;
}

/** Swipe for the next photo, pinch or double-tap to zoom, and swipe down to close. */
export function PhotoGallery({
  photos,
  index,
  onIndexChange,
  onTap,
}: PhotoGalleryProps): ReactNode {
  const galleryRef = useRef<GalleryRefType>(null);
  const displayedIndex = useRef(index);

  useEffect(() => {
    if (index !== displayedIndex.current) galleryRef.current?.setIndex(index);
  }, [index]);

  const reportIndex = useCallback(
    (nextIndex: number) => {
      displayedIndex.current = nextIndex;
      onIndexChange(nextIndex);
    },
    [onIndexChange],
  );

  // Runs on the UI thread for every frame of the pull, and of the return animation after it.
  const isClosing = useSharedValue(false);
  const closeOnPullDown = useCallback(
    ({ released, translateY, velocityY }: VerticalPullOptions) => {
      'worklet';
      const projectedDistance = translateY + velocityY * FLICK_PROJECTION_SECONDS;
      if (!released || projectedDistance < CLOSE_DISTANCE_POINTS || isClosing.get()) return;
      isClosing.set(true);
      scheduleOnRN(goBack);
    },
    [isClosing],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Photo ${index + 1} of ${photos.length}`}
      style={[StyleSheet.absoluteFill, styles.stackingContext]}
    >
      <Gallery
        ref={galleryRef}
        data={photos}
        renderItem={renderPhoto}
        initialIndex={index}
        windowSize={MOUNTED_PHOTO_COUNT}
        maxScale={MAX_ZOOM_SCALE}
        gap={spacing.lg}
        tapOnEdgeToItem={false}
        onIndexChange={reportIndex}
        onTap={onTap}
        onVerticalPull={closeOnPullDown}
      />
    </View>
  );
}

// Contains the maximal zIndex of the gallery's gesture view, which would cover the toolbars.
const styles = StyleSheet.create({ stackingContext: { zIndex: 0, overflow: 'hidden' } });
