import { useCallback, useState } from 'react';

import type { Photo } from '@/domain/batch';

interface PhotoSelection {
  photo: Photo;
  index: number;
  selectIndex: (index: number) => void;
}

/** Follows the selected photo when it moves, and selects its neighbour when it is deleted. */
export function usePhotoSelection(
  photos: readonly Photo[],
  initialPhotoId: string | undefined,
): PhotoSelection {
  const findIndex = (photoId: string | undefined): number =>
    photos.findIndex(({ id }) => id === photoId);
  const [selection, setSelection] = useState({
    photoId: initialPhotoId,
    index: Math.max(0, findIndex(initialPhotoId)),
  });

  const selectIndex = useCallback(
    (nextIndex: number) => setSelection({ photoId: photos[nextIndex]?.id, index: nextIndex }),
    [photos],
  );

  const foundIndex = findIndex(selection.photoId);
  const index = foundIndex === -1 ? Math.min(selection.index, photos.length - 1) : foundIndex;
  const photo = photos[index];
  if (!photo) throw new RangeError('photos must not be empty');
  return { photo, index, selectIndex };
}
