// Reads and writes a directory that Android's Storage Access Framework granted to the app.
import { File, FileMode, type Directory } from 'expo-file-system';

/** Its document ids are paths, such as `primary:Documents/Beer`. Other providers' ids are opaque. */
const EXTERNAL_STORAGE_AUTHORITY = 'com.android.externalstorage.documents';
const DOWNLOADS_AUTHORITY = 'com.android.providers.downloads.documents';
const GOOGLE_DRIVE_AUTHORITY = 'com.google.android.apps.docs.storage';
const CHUNK_SIZE_BYTES = 1024 * 1024;

interface Document {
  displayName: string;
  file: File;
}

function hasAuthority(directory: Directory, authority: string): boolean {
  return directory.uri.startsWith(`content://${authority}/`);
}

export function describeDirectory(directory: Directory): { name: string; isOnDevice: boolean } {
  if (hasAuthority(directory, EXTERNAL_STORAGE_AUTHORITY)) {
    const nameWithoutVolume = directory.name.replace(/^[^:]*:/, '');
    return { name: nameWithoutVolume || 'phone storage', isOnDevice: true };
  }
  if (hasAuthority(directory, DOWNLOADS_AUTHORITY)) return { name: 'Downloads', isOnDevice: true };
  const isGoogleDrive = hasAuthority(directory, GOOGLE_DRIVE_AUTHORITY);
  return { name: isGoogleDrive ? 'Google Drive' : 'your chosen folder', isOnDevice: false };
}

/**
 * `File.name` is the last segment of the document id. Only `Directory.info` returns display names,
 * and it omits the URIs, so the two listings are paired by index. Reading the names before and after
 * the URIs detects a change in between, which would pair a name with the wrong file.
 */
function listWithDisplayNames(directory: Directory): [File | Directory, string | undefined][] {
  const namesBefore = directory.info().files ?? [];
  const entries = directory.list();
  const namesAfter = directory.info().files ?? [];
  if (entries.length !== namesBefore.length || namesBefore.join('/') !== namesAfter.join('/')) {
    throw new Error(`Directory ${directory.uri} changed while it was being listed`);
  }
  return entries.map((entry, index) => [entry, namesBefore[index]]);
}

export function listDocuments(directory: Directory): Document[] {
  const namedEntries = hasAuthority(directory, EXTERNAL_STORAGE_AUTHORITY)
    ? directory.list().map((entry) => [entry, entry.name] as const)
    : listWithDisplayNames(directory);
  return namedEntries.flatMap(([file, displayName]) =>
    file instanceof File && displayName ? [{ displayName, file }] : [],
  );
}

/** `File.copy` cannot do this: it deletes an existing destination document before writing to it. */
export async function writeDocument(source: File, document: File): Promise<void> {
  const reader = source.open(FileMode.ReadOnly);
  try {
    const writer = document.open(FileMode.WriteOnly);
    try {
      let chunk = await reader.readBytes(CHUNK_SIZE_BYTES);
      while (chunk.length > 0) {
        await writer.writeBytes(chunk);
        chunk = await reader.readBytes(CHUNK_SIZE_BYTES);
      }
    } finally {
      writer.close();
    }
  } finally {
    reader.close();
  }
}
