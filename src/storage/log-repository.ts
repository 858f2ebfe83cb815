import { type } from 'arktype';

import type { Batch } from '@/domain/batch';
import type { TaskOptions } from '@/domain/checkpoint';
import type { Settings } from '@/domain/settings';
import type { KeyValueStorage } from '@/services/key-value-storage';

import { splitIntoChunks } from './chunks';
import { type Log, readGeneration, writeGeneration } from './generation';
import {
  getBatchKey,
  getGenerationId,
  getSettingsKey,
  isBatchKey,
  isNewerFormatKey,
  ROOT_KEY,
} from './keys';
import { decodeRecord, encodeBatch, encodeRecord } from './record-codec';

const rootSchema = type({ activeGenerationId: 'string', previousGenerationId: 'string | null' });
type Root = typeof rootSchema.infer;

export type OpenResult =
  | { kind: 'opened'; log: Log }
  /** No root and no batch. The caller decides whether this is a first launch. */
  | { kind: 'empty' }
  | { kind: 'rootUnreadable' }
  | { kind: 'newerFormat' };

/**
 * Stores the log as one key per batch inside a generation that the root record names. Each method
 * commits with a single-key write. Callers must serialize calls.
 */
export class LogRepository {
  private root: Root | null = null;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly createId: () => string,
  ) {}

  /** Writes nothing. Rejects when a read fails. */
  async open(defaultSettings: Settings): Promise<OpenResult> {
    const allKeys = await this.storage.getAllKeys();
    if (allKeys.some(isNewerFormatKey)) return { kind: 'newerFormat' };
    if (!allKeys.includes(ROOT_KEY) && !allKeys.some(isBatchKey)) return { kind: 'empty' };

    const root = decodeRecord((await this.storage.getItem(ROOT_KEY)) ?? '', rootSchema);
    if (!root || !allKeys.some((key) => getGenerationId(key) === root.activeGenerationId)) {
      return { kind: 'rootUnreadable' };
    }
    const log = await readGeneration(
      this.storage,
      root.activeGenerationId,
      allKeys,
      defaultSettings,
    );
    this.root = root;
    return { kind: 'opened', log };
  }

  hasPreviousGeneration(): boolean {
    return Boolean(this.root?.previousGenerationId);
  }

  async saveBatch(batch: Batch): Promise<void> {
    const text = encodeBatch(batch);
    await this.discardPreviousGeneration();
    await this.storage.setItem(getBatchKey(this.getRoot().activeGenerationId, batch.id), text);
  }

  async deleteBatch(batchId: string): Promise<void> {
    await this.discardPreviousGeneration();
    await this.storage.multiRemove([getBatchKey(this.getRoot().activeGenerationId, batchId)]);
  }

  async saveSettings(settings: Settings): Promise<void> {
    const key = getSettingsKey(this.getRoot().activeGenerationId);
    await this.storage.setItem(key, encodeRecord(settings));
  }

  /** Writes `log` as a new generation and activates it: all or nothing. */
  async replaceLog(log: Log, options: TaskOptions & { isUndoable: boolean }): Promise<void> {
    const activeGenerationId = this.createId();
    await writeGeneration(this.storage, activeGenerationId, log, options);
    const previousGenerationId = options.isUndoable ? this.getRoot().activeGenerationId : null;
    await this.writeRoot({ activeGenerationId, previousGenerationId });
  }

  /** Activates the generation that the last undoable `replaceLog` replaced. */
  async restorePreviousGeneration(defaultSettings: Settings): Promise<Log> {
    const { previousGenerationId } = this.getRoot();
    if (previousGenerationId === null) throw new Error('root.previousGenerationId is null');
    const allKeys = await this.storage.getAllKeys();
    const log = await readGeneration(this.storage, previousGenerationId, allKeys, defaultSettings);
    await this.writeRoot({ activeGenerationId: previousGenerationId, previousGenerationId: null });
    return log;
  }

  /**
   * Writes a root for the generation with the most batches, retaining the next largest as the
   * previous one. Resolves to false, without writing, when no batch is stored.
   */
  async rebuildRoot(): Promise<boolean> {
    const batchCounts = new Map<string, number>();
    for (const key of (await this.storage.getAllKeys()).filter(isBatchKey)) {
      const generationId = getGenerationId(key) ?? '';
      batchCounts.set(generationId, (batchCounts.get(generationId) ?? 0) + 1);
    }
    const [largest, nextLargest] = [...batchCounts].sort((first, second) => second[1] - first[1]);
    if (!largest) return false;
    await this.writeRoot({
      activeGenerationId: largest[0],
      previousGenerationId: nextLargest?.[0] ?? null,
    });
    return true;
  }

  /** Removes the keys of every generation that the root does not name. */
  async removeUnreferencedGenerations(): Promise<void> {
    const { activeGenerationId, previousGenerationId } = this.getRoot();
    const retainedIds = [null, activeGenerationId, previousGenerationId];
    const allKeys = await this.storage.getAllKeys();
    const staleKeys = allKeys.filter((key) => !retainedIds.includes(getGenerationId(key)));
    for (const keys of splitIntoChunks(staleKeys)) await this.storage.multiRemove(keys);
  }

  /** Precedes an edit, so that undoing an import can never revert that edit. */
  private async discardPreviousGeneration(): Promise<void> {
    if (!this.hasPreviousGeneration()) return;
    await this.writeRoot({ ...this.getRoot(), previousGenerationId: null });
  }

  private async writeRoot(root: Root): Promise<void> {
    await this.storage.setItem(ROOT_KEY, encodeRecord(root));
    this.root = root;
  }

  private getRoot(): Root {
    if (!this.root) throw new Error('LogRepository has no root: call open() first');
    return this.root;
  }
}
