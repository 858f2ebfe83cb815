import { createStore, del, entries, set } from 'idb-keyval';

import type { AppFile, FileStorage } from '@/services/file-storage';

export interface BlobFileStorage extends FileStorage {
  /** While true, every write rejects. */
  isDiskFull: boolean;
  readBlob(file: AppFile): Blob;
  writeBlob(file: AppFile, blob: Blob): Promise<void>;
}

const AVAILABLE_BYTES = 10_000_000_000;
/** Not decodable as an image, like the URI of a missing file on a phone. */
const MISSING_FILE_URI = 'data:,';

function getPath({ directory, name }: AppFile): string {
  return `${directory}/${name}`;
}

/** Holds a handle to every blob in memory, because `getUri` is synchronous. */
export async function openFileStorage(): Promise<BlobFileStorage> {
  const database = createStore('homebrew-files', 'files');
  const blobs = new Map(await entries<string, Blob>(database));
  const objectUrls = new WeakMap<Blob, string>();

  function getUri(file: AppFile): string {
    const blob = blobs.get(getPath(file));
    if (!blob) return MISSING_FILE_URI;
    const objectUrl = objectUrls.get(blob) ?? URL.createObjectURL(blob);
    objectUrls.set(blob, objectUrl);
    return objectUrl;
  }

  function readBlob(file: AppFile): Blob {
    const blob = blobs.get(getPath(file));
    if (!blob) throw new Error(`File ${getPath(file)} does not exist`);
    return blob;
  }

  async function writeBlob(file: AppFile, blob: Blob): Promise<void> {
    if (storage.isDiskFull) throw new Error(`ENOSPC: no space left to write ${getPath(file)}`);
    // The app empties the temporary directory at launch, so it need not survive a reload.
    if (file.directory !== 'temporary') await set(getPath(file), blob, database);
    blobs.set(getPath(file), blob);
  }

  async function copyFile(source: AppFile, destination: AppFile): Promise<void> {
    if (blobs.has(getPath(destination))) throw new Error(`File ${getPath(destination)} exists`);
    await writeBlob(destination, readBlob(source));
  }

  async function deleteFile(file: AppFile): Promise<void> {
    await del(getPath(file), database);
    blobs.delete(getPath(file));
  }

  const storage: BlobFileStorage = {
    isDiskFull: false,
    getUri,
    readBlob,
    writeBlob,
    copyFile,
    deleteFile,
    listFileNames: async (directory) =>
      [...blobs.keys()]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1)),
    getSizeBytes: async (file) => blobs.get(getPath(file))?.size ?? null,
    readBytes: async (file, offset, byteCount) =>
      readBlob(file)
        .slice(offset, offset + byteCount)
        .bytes(),
    readBase64: async (file) => (await readBlob(file).bytes()).toBase64(),
    writeBase64: async (file, base64) => writeBlob(file, new Blob([Uint8Array.fromBase64(base64)])),
    appendText: (file, text) => writeBlob(file, new Blob([blobs.get(getPath(file)) ?? '', text])),
    async moveFile(source, destination) {
      await copyFile(source, destination);
      await deleteFile(source);
    },
    getAvailableBytes: async () => (storage.isDiskFull ? 0 : AVAILABLE_BYTES),
  };
  return storage;
}
