import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { BackupDestination, BackupStorage } from '@/services/backup-storage';

import type { MemoryFileStorage } from './memory-file-storage';

export interface DirectoryBackupStorage extends BackupStorage {
  behavior: 'succeed' | 'delay' | 'throw';
  delayMs: number;
  destination: BackupDestination;
  /** Creates the temporary directory on first use. */
  getDirectoryPath(): string;
}

/** Jest defines it. The benchmarks also import this module, but write no backups through it. */
declare const afterAll: ((cleanUp: () => void) => void) | undefined;

const directoryPaths: string[] = [];

function createTemporaryDirectory(): string {
  const directoryPath = fs.mkdtempSync(path.join(os.tmpdir(), 'homebrew-backup-'));
  directoryPaths.push(directoryPath);
  return directoryPath;
}

function removeTemporaryDirectories(): void {
  for (const directoryPath of directoryPaths) {
    fs.rmSync(directoryPath, { recursive: true, force: true });
  }
}

if (typeof afterAll === 'function') afterAll(removeTemporaryDirectories);

/** Writes backups to a real temporary directory, which is removed after the test file. */
export function createDirectoryBackupStorage(
  fileStorage: MemoryFileStorage,
): DirectoryBackupStorage {
  let directoryPath: string | undefined;

  async function resolvePath(backupName: string): Promise<string> {
    if (storage.behavior === 'throw') throw new Error("behavior is 'throw'");
    if (storage.behavior === 'delay') {
      await new Promise((resolve) => setTimeout(resolve, storage.delayMs));
    }
    return path.join(storage.getDirectoryPath(), backupName);
  }

  const storage: DirectoryBackupStorage = {
    title: 'Test backup',
    behavior: 'succeed',
    delayMs: 5000,
    destination: { kind: 'ready', name: 'Test directory', isOnDevice: false },
    getDirectoryPath: () => (directoryPath ??= createTemporaryDirectory()),
    getDestination: async () => storage.destination,
    writeBackup: async (source, backupName) =>
      fs.writeFileSync(await resolvePath(backupName), fileStorage.readFile(source), { flag: 'wx' }),
    listBackupNames: async () => fs.readdirSync(await resolvePath('.')),
    readBackup: async (backupName, destination) =>
      fileStorage.writeFile(destination, fs.readFileSync(await resolvePath(backupName))),
    deleteBackup: async (backupName) => fs.rmSync(await resolvePath(backupName)),
  };
  return storage;
}
