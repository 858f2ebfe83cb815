import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { PhotoImage } from '@/components/photo-image';
import { Touchable } from '@/components/touchable';
import type { Photo } from '@/domain/batch';
import { radius, spacing } from '@/theme/theme';
import { createThemedStyles } from '@/theme/use-theme';

const THUMBNAIL_SIZE = 56;

interface ThumbnailStripProps {
  photos: readonly Photo[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Reaches any photo without a gesture, and keeps the selected one centred. */
export function ThumbnailStrip({
  photos,
  selectedIndex,
  onSelect,
}: ThumbnailStripProps): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const selectedCenter = spacing.lg + (selectedIndex + 0.5) * THUMBNAIL_SIZE;
  const scrollOffset = Math.max(0, selectedCenter - useWindowDimensions().width / 2);

  useEffect(() => {
    if (isLaidOut) scrollRef.current?.scrollTo({ x: scrollOffset });
  }, [isLaidOut, scrollOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => setIsLaidOut(true)}
    >
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          role="radio"
          aria-label={`Photo ${index + 1}`}
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.target, index === selectedIndex && styles.selected]}
        >
          <View style={styles.thumbnail}>
            <PhotoImage photo={photo} isThumbnail />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
  target: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  selected: { borderColor: colors.accent },
  thumbnail: { flex: 1, borderRadius: radius.control - 4, overflow: 'hidden' },
}));
