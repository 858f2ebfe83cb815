import { router } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { FlatList, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoImage } from '@/components/photo-image';
import { Text } from '@/components/text';
import type { Batch, Photo } from '@/domain/batch';
import { radius, spacing } from '@/theme/theme';
import { createThemedStyles } from '@/theme/use-theme';

import { StatusBarScrim } from './status-bar-scrim';

const MAX_HEIGHT = 300;
/** Leaves room for the batch's name on a small phone. */
const MAX_WINDOW_FRACTION = 0.4;
const SCRIM_HEIGHT = 48;
/** The current page and one on each side. */
const MOUNTED_PAGE_COUNT = 3;

function PhotoPager({ batch: { id: batchId, photos } }: { batch: Batch }): ReactNode {
  const styles = useStyles();
  const { width, height: windowHeight } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top;
  const height = Math.min(MAX_HEIGHT, windowHeight * MAX_WINDOW_FRACTION) + topInset;
  const listRef = useRef<FlatList<Photo>>(null);
  const laidOutPhotoCount = useRef(photos.length);
  const [pageIndex, setPageIndex] = useState(0);

  function scrollToAddedPhoto(): void {
    if (photos.length > laidOutPhotoCount.current) listRef.current?.scrollToEnd();
    laidOutPhotoCount.current = photos.length;
  }

  return (
    <View style={[styles.frame, { height }]}>
      <FlatList
        ref={listRef}
        data={photos}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        initialNumToRender={1}
        windowSize={MOUNTED_PAGE_COUNT}
        getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
        onContentSizeChange={scrollToAddedPhoto}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item: photo, index }) => (
          <View style={{ width, height }}>
            <PhotoImage photo={photo} />
            {/* A sibling, because a button's label would hide the missing-file text from screen readers. */}
            <Pressable
              role="button"
              aria-label={`Open photo ${index + 1} of ${photos.length}`}
              onPress={() =>
                router.navigate({ pathname: '/photos', params: { batchId, photoId: photo.id } })
              }
              style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
            />
          </View>
        )}
      />
      <StatusBarScrim height={topInset + SCRIM_HEIGHT} />
      {photos.length > 1 ? (
        <View aria-hidden style={styles.pageIndicator}>
          <Text variant="caption" isBold style={styles.pageNumber}>
            {`${Math.min(pageIndex + 1, photos.length)} / ${photos.length}`}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

/** The full-bleed header of a batch that has photos. A new cover returns it to the first page. */
export function PhotoCarousel({ batch }: { batch: Batch }): ReactNode {
  return <PhotoPager key={batch.photos[0]?.id} batch={batch} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.surfaceMuted,
  },
  pressed: { backgroundColor: `${colors.background}33` },
  pageIndicator: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: 99,
    backgroundColor: `${colors.background}E0`,
    pointerEvents: 'none',
  },
  pageNumber: { fontVariant: ['tabular-nums'] },
}));
