import { Buffer } from 'node:buffer';

import type { AppFile, FileStorage } from '@/services/file-storage';

export interface MemoryFileStorage extends FileStorage {
  /** Keyed by `directory/name`. */
  files: Map<string, Buffer>;
  availableBytes: number;
  readFile(file: AppFile): Buffer;
  writeFile(file: AppFile, content: Uint8Array | string): void;
}

const getPath = ({ directory, name }: AppFile): string => `${directory}/${name}`;

export function createMemoryFileStorage(): MemoryFileStorage {
  const files = new Map<string, Buffer>();

  function readFile(file: AppFile): Buffer {
    const content = files.get(getPath(file));
    if (!content) throw new Error(`File ${getPath(file)} does not exist`);
    return content;
  }

  function writeFile(file: AppFile, content: Uint8Array | string): void {
    files.set(getPath(file), Buffer.from(content));
  }

  function copyFile(source: AppFile, destination: AppFile): void {
    if (files.has(getPath(destination))) throw new Error(`File ${getPath(destination)} exists`);
    writeFile(destination, readFile(source));
  }

  const storage: MemoryFileStorage = {
    files,
    availableBytes: 10_000_000_000,
    readFile,
    writeFile,
    getUri: (file) => `file:///app/${getPath(file)}`,
    listFileNames: async (directory) =>
      [...files.keys()]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1)),
    getSizeBytes: async (file) => files.get(getPath(file))?.length ?? null,
    readBytes: async (file, offset, byteCount) =>
      new Uint8Array(readFile(file).subarray(offset, offset + byteCount)),
    readBase64: async (file) => readFile(file).toString('base64'),
    writeBase64: async (file, base64) => writeFile(file, Buffer.from(base64, 'base64')),
    appendText: async (file, text) =>
      writeFile(file, Buffer.concat([files.get(getPath(file)) ?? Buffer.of(), Buffer.from(text)])),
    copyFile: async (source, destination) => copyFile(source, destination),
    moveFile: async (source, destination) => {
      copyFile(source, destination);
      files.delete(getPath(source));
    },
    deleteFile: async (file) => void files.delete(getPath(file)),
    getAvailableBytes: async () => storage.availableBytes,
  };
  return storage;
}
