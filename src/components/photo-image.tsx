import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '@/domain/batch';
import { getThumbnailFileName } from '@/domain/photo-files';
import { useServices } from '@/services/services-context';
import { spacing } from '@/theme/theme';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { Text } from './text';

/** Fills its parent. A thumbnail has room for the icon only. */
function MissingPhoto({ isThumbnail }: { isThumbnail: boolean }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      <ImageOff size={isThumbnail ? 22 : 40} strokeWidth={1.6} color={colors.textMuted} />
      {isThumbnail ? null : (
        <Text variant="secondary" color="textMuted" isCentered style={styles.message}>
          {'This photo’s file is missing.\nA backup may still have it.'}
        </Text>
      )}
    </View>
  );
}

interface PhotoImageProps {
  photo: Photo;
  /** Loads the thumbnail, and the full photo only if that fails. */
  isThumbnail?: boolean;
  /** Decodes every pixel instead of as many as the view's size needs. */
  isZoomable?: boolean;
  /** Displayed when the photo's file is missing or damaged. Defaults to a placeholder. */
  fallback?: ReactNode;
}

/** Fills its parent. Decorative: the parent provides the accessibility label. */
export function PhotoImage({
  photo,
  isThumbnail = false,
  isZoomable = false,
  fallback = <MissingPhoto isThumbnail={isThumbnail} />,
}: PhotoImageProps): ReactNode {
  const { fileStorage } = useServices();
  const [failedNames, setFailedNames] = useState<readonly string[]>([]);
  const fileNames = isThumbnail ? [getThumbnailFileName(photo), photo.fileName] : [photo.fileName];
  const name = fileNames.find((fileName) => !failedNames.includes(fileName));
  if (name === undefined) return fallback;
  return (
    <Image
      source={{ uri: fileStorage.getUri({ directory: 'photos', name }) }}
      recyclingKey={name}
      // A disk cache would keep a copy of a photo after the brewer deletes it.
      cachePolicy="memory"
      contentFit="cover"
      allowDownscaling={!isZoomable}
      accessible={false}
      accessibilityLabel=""
      onError={() => setFailedNames((names) => [...names, name])}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.surfaceMuted,
  },
  message: { maxWidth: 240 },
}));
