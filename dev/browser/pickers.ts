import type { FilePicker } from '@/services/file-storage';
import type { PhotoPicker, PhotoPickResult } from '@/services/photos';

import type { BlobFileStorage } from './file-storage';
import type { QueryOptions } from './query-options';

/** Opens the browser's file chooser. Resolves to an empty array on cancel. */
function chooseFiles(accept: string, maxCount: number): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple: maxCount > 1, hidden: true });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].slice(0, maxCount));
      input.remove();
    };
    input.click();
  });
}

async function choosePhotos(maxCount: number): Promise<PhotoPickResult> {
  const files = await chooseFiles('image/*', maxCount);
  if (files.length === 0) return { kind: 'canceled' };
  return { kind: 'picked', uris: files.map((file) => URL.createObjectURL(file)) };
}

export function createFilePicker(fileStorage: BlobFileStorage): FilePicker {
  return {
    async pickFile(destination) {
      const [file] = await chooseFiles('', 1);
      if (!file) return null;
      await fileStorage.writeBlob(destination, file);
      return { displayName: file.name };
    },
  };
}

export function createPhotoPicker({ camera }: QueryOptions): PhotoPicker {
  return {
    async takePhoto() {
      if (camera === 'denied') return { kind: 'permissionDenied' };
      if (camera === 'unavailable') return { kind: 'cameraUnavailable' };
      return choosePhotos(1);
    },
    pickFromLibrary: choosePhotos,
    takePendingUris: async () => [],
    deletePickedFiles: async (uris) => uris.forEach((uri) => URL.revokeObjectURL(uri)),
  };
}
