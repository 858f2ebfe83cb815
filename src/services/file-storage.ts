/**
 * - `photos`: permanent, in the documents directory.
 * - `temporary`: in the cache directory; the app empties it at launch.
 * - `installation`: in the cache directory, so a device backup does not restore it and the system
 *   may purge it.
 */
export type AppDirectory = 'photos' | 'temporary' | 'installation';

/** A file is addressed by name because the container's absolute path can change on iOS. */
export interface AppFile {
  directory: AppDirectory;
  name: string;
}

/** Directories are created on demand. Writes are not atomic. */
export interface FileStorage {
  /** A URI for display or sharing. Never store it. */
  getUri(file: AppFile): string;
  listFileNames(directory: AppDirectory): Promise<string[]>;
  /** Resolves to null when the file does not exist. */
  getSizeBytes(file: AppFile): Promise<number | null>;
  /** Resolves to fewer than `byteCount` bytes only at the end of the file. */
  readBytes(file: AppFile, offset: number, byteCount: number): Promise<Uint8Array>;
  readBase64(file: AppFile): Promise<string>;
  /** Creates or replaces the file. */
  writeBase64(file: AppFile, base64: string): Promise<void>;
  /** Appends UTF-8 text, creating the file if necessary. */
  appendText(file: AppFile, text: string): Promise<void>;
  /** `destination` must not exist. */
  copyFile(source: AppFile, destination: AppFile): Promise<void>;
  /** `destination` must not exist. */
  moveFile(source: AppFile, destination: AppFile): Promise<void>;
  /** Resolves also when the file does not exist. */
  deleteFile(file: AppFile): Promise<void>;
  getAvailableBytes(): Promise<number>;
}

export interface FilePicker {
  /** Copies the file that the brewer picks to `destination`. Resolves to null on cancel. */
  pickFile(destination: AppFile): Promise<{ displayName: string } | null>;
}
