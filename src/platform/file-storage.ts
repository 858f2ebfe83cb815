import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { AppDirectory, AppFile, FileStorage } from '@/services/file-storage';

function getDirectory(directory: AppDirectory): Directory {
  return new Directory(directory === 'photos' ? Paths.document : Paths.cache, directory);
}

export function getNativeFile({ directory, name }: AppFile): File {
  return new File(getDirectory(directory), name);
}

/** Creates the parent directory on every call, because the system can purge the cache at any time. */
export function prepareDestination(file: AppFile): File {
  getDirectory(file.directory).create({ idempotent: true, intermediates: true });
  return getNativeFile(file);
}

export const fileStorage: FileStorage = {
  getUri: (file) => getNativeFile(file).uri,

  async listFileNames(appDirectory) {
    const directory = getDirectory(appDirectory);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => file.name);
  },

  async getSizeBytes(appFile) {
    const file = getNativeFile(appFile);
    return file.exists ? file.size : null;
  },

  async readBytes(file, offset, byteCount) {
    const handle = getNativeFile(file).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return await handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  readBase64: async (file) => getNativeFile(file).base64(),

  writeBase64: async (file, base64) =>
    prepareDestination(file).write(base64, { encoding: 'base64' }),

  // On iOS, `File.write` with `append` raises an Objective-C exception when the disk is full,
  // whereas a handle rejects.
  async appendText(appFile, text) {
    const file = prepareDestination(appFile);
    if (!file.exists) file.create();
    const handle = file.open(FileMode.Append);
    try {
      await handle.writeBytes(new TextEncoder().encode(text));
    } finally {
      handle.close();
    }
  },

  copyFile: async (source, destination) =>
    getNativeFile(source).copy(prepareDestination(destination)),

  moveFile: async (source, destination) =>
    getNativeFile(source).move(prepareDestination(destination)),

  async deleteFile(appFile) {
    const file = getNativeFile(appFile);
    if (file.exists) file.delete();
  },

  getAvailableBytes: async () => Paths.availableDiskSpace,
};
