import fs from 'node:fs';

import { loadBackupStatus } from '@/store/backup/backup-state';
import { downloadBackup } from '@/store/backup/download-backup';
import { backUpAfter, listStoredBackups, openBackupPhone } from '@test/support/backup';
import { buildBatch } from '@test/support/builders';
import { buildStoredPhoto } from '@test/support/transfer';

import { testWithFaults } from './run-with-faults';

const batches = [buildBatch({ photos: [buildStoredPhoto('pale-1')] }), buildBatch()];

// Backups of 11, 12 and 13 January exist, so that the one of 14 January prunes the first.
testWithFaults('Backup', {
  async prepare(services) {
    const phone = await openBackupPhone({ batches }, services);
    for (const hourCount of [0, 24, 24]) await backUpAfter(phone, hourCount);
    return phone.store;
  },
  act: (store, services) => backUpAfter({ store, services }, 24),
  resolvesOnFailure: true,
  async verify(store, services) {
    const backups = listStoredBackups(services);
    expect([
      [13, 12, 11],
      [14, 13, 12, 11],
      [14, 13, 12],
    ]).toContainEqual(backups.map(({ createdAt }) => new Date(createdAt).getDate()));

    const { lastBackup } = await loadBackupStatus(store);
    expect(backups.map(({ name }) => name)).toContain(lastBackup?.name);
    for (const backup of backups) {
      expect(await downloadBackup(store, backup)).toMatchObject({ batchCount: 2, photoCount: 1 });
    }
    fs.rmSync(services.backupStorage.getDirectoryPath(), { recursive: true });
  },
});
