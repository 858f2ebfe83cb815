import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { PhotoImage } from '@/components/photo-image';
import { Section } from '@/components/section';
import { Touchable } from '@/components/touchable';
import type { Photo } from '@/domain/batch';
import { radius, spacing } from '@/theme/theme';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

const THUMBNAIL_SIZE = 96;

interface PhotoSelectorProps {
  photos: readonly Photo[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

export function PhotoSelector({ photos, selectedIds, onChange }: PhotoSelectorProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const action = photos.every(({ id }) => selectedIds.includes(id))
    ? { label: 'Select none', onPress: () => onChange([]) }
    : { label: 'Select all', onPress: () => onChange(photos.map(({ id }) => id)) };

  return (
    <Section title="Photos" action={action}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.fullBleed}
        contentContainerStyle={styles.content}
      >
        {photos.map((photo, index) => {
          const isSelected = selectedIds.includes(photo.id);
          const otherIds = selectedIds.filter((id) => id !== photo.id);
          return (
            <Touchable
              key={photo.id}
              role="checkbox"
              aria-label={`Photo ${index + 1}`}
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? otherIds : [...otherIds, photo.id])}
              style={styles.thumbnail}
            >
              <PhotoImage photo={photo} isThumbnail />
              <View style={[styles.mark, isSelected && styles.selectedMark]}>
                {isSelected ? <Check size={15} strokeWidth={3} color={colors.onAccent} /> : null}
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fullBleed: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'flex-end',
    padding: 6,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  // The mark is drawn over a photo, so its outline is the same in both themes.
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    borderWidth: 2,
    borderColor: '#FFFFFF',
    backgroundColor: 'rgba(0, 0, 0, 0.35)',
  },
  selectedMark: { backgroundColor: colors.accent },
}));
