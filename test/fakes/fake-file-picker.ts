import type { FilePicker } from '@/services/file-storage';

import type { MemoryFileStorage } from './memory-file-storage';

export interface FakeFilePicker extends FilePicker {
  /** The file that the brewer picks; null cancels. */
  nextFile: { displayName: string; content: Uint8Array | string } | null;
}

export function createFakeFilePicker(fileStorage: MemoryFileStorage): FakeFilePicker {
  const picker: FakeFilePicker = {
    nextFile: null,
    async pickFile(destination) {
      if (!picker.nextFile) return null;
      fileStorage.writeFile(destination, picker.nextFile.content);
      return { displayName: picker.nextFile.displayName };
    },
  };
  return picker;
}
