import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileStorage } from '@/services/file-storage';
import type { Sharing } from '@/services/sharing';

const UNIFORM_TYPE_IDENTIFIERS = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

/** `shareTextWithPhotos` is a parameter because its library throws at import in Expo Go. */
export function createSharing(
  fileStorage: FileStorage,
  shareTextWithPhotos: (text: string, photoUris: string[]) => Promise<void>,
): Sharing {
  return {
    async shareText(text, photos) {
      const photoUris = photos.map((photo) => fileStorage.getUri(photo));
      if (photoUris.length > 0) await shareTextWithPhotos(text, photoUris);
      else await Share.share({ message: text });
    },

    shareFile: async (file, mimeType) =>
      shareAsync(fileStorage.getUri(file), { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),

    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
