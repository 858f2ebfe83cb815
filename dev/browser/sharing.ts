import type { Sharing } from '@/services/sharing';

import { dialogs } from './dialogs';
import { createElement } from './dom';
import type { BlobFileStorage } from './file-storage';

export function createSharing(fileStorage: BlobFileStorage): Sharing {
  return {
    shareText: (text, photos) =>
      dialogs.alert('Share sheet stand-in', `${text}\n\nPhotos attached: ${photos.length}`),
    async shareFile(file, mimeType) {
      const blob = new Blob([fileStorage.readBlob(file)], { type: mimeType });
      createElement('a', { href: URL.createObjectURL(blob), download: file.name }).click();
    },
    copyText: (text) => navigator.clipboard.writeText(text),
  };
}
