import { Image, type ImageContentFit } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Photo } from '@/domain/batch';
import { getThumbnailFileName } from '@/domain/photo-files';
import { useServices } from '@/services/services-context';

interface PhotoImageProps {
  photo: Photo;
  /** Loads the thumbnail, and the full photo only if that fails. */
  isThumbnail?: boolean;
  contentFit?: ImageContentFit;
  /** Displayed when the photo's file is missing or damaged. */
  fallback: ReactNode;
}

/** Fills its parent. Decorative: the parent provides the accessibility label. */
export function PhotoImage({
  photo,
  isThumbnail = false,
  contentFit = 'cover',
  fallback,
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
      contentFit={contentFit}
      accessible={false}
      accessibilityLabel=""
      onError={() => setFailedNames((names) => [...names, name])}
      style={StyleSheet.absoluteFill}
    />
  );
}
