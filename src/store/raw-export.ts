import type { AppFile } from '@/services/file-storage';
import { splitIntoChunks } from '@/storage/chunks';

import type { Store } from './store';

type RawEntry = readonly [key: string, text: string | null];

/** Shares a JSON array of `[key, text]` pairs, with each text exactly as it is stored. */
async function shareRawEntries(
  { services }: Store,
  chunkLoaders: readonly (() => Promise<readonly RawEntry[]>)[],
): Promise<void> {
  const { fileStorage, sharing } = services;
  const file: AppFile = { directory: 'temporary', name: 'homebrew-raw-data.json' };
  await fileStorage.deleteFile(file);
  await fileStorage.appendText(file, '[\n');
  for (const [index, loadChunk] of chunkLoaders.entries()) {
    const lines = (await loadChunk()).map((entry) => JSON.stringify(entry)).join(',\n');
    await fileStorage.appendText(file, index === 0 ? lines : `,\n${lines}`);
  }
  await fileStorage.appendText(file, '\n]\n');
  await sharing.shareFile(file, 'application/json');
}

/** For the recovery screen: shares every stored value without interpreting it. */
export async function shareRawStorage(store: Store): Promise<void> {
  const { keyValueStorage } = store.services;
  const keyChunks = splitIntoChunks(await keyValueStorage.getAllKeys());
  await shareRawEntries(
    store,
    keyChunks.map((keys) => () => keyValueStorage.multiGet(keys)),
  );
}

export function shareUnreadableRecords(store: Store): Promise<void> {
  const entries = store.state.unreadableRecords.map(({ batchId, text }): RawEntry => [
    batchId,
    text,
  ]);
  return shareRawEntries(store, [() => Promise.resolve(entries)]);
}
