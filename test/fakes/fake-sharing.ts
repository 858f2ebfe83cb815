import type { Buffer } from 'node:buffer';

import type { Sharing } from '@/services/sharing';

import type { MemoryFileStorage } from './memory-file-storage';

export interface FakeSharing extends Sharing {
  sharedTexts: { text: string; photos: Buffer[] }[];
  sharedFiles: { name: string; mimeType: string; content: Buffer }[];
  copiedTexts: string[];
}

export function createFakeSharing({ readFile }: MemoryFileStorage): FakeSharing {
  const sharing: FakeSharing = {
    sharedTexts: [],
    sharedFiles: [],
    copiedTexts: [],
    shareText: async (text, photos) =>
      void sharing.sharedTexts.push({ text, photos: photos.map(readFile) }),
    shareFile: async (file, mimeType) =>
      void sharing.sharedFiles.push({ name: file.name, mimeType, content: readFile(file) }),
    copyText: async (text) => void sharing.copiedTexts.push(text),
  };
  return sharing;
}
