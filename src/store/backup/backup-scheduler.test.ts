import fs from 'node:fs';

import {
  advanceClock,
  backUpAfter,
  createNewPhoneServices,
  getBackupPath,
  listStoredBackups,
  openBackupPhone,
  truncateLatestBackup,
} from '@test/support/backup';
import { buildBatch } from '@test/support/builders';
import { openStore } from '@test/support/open-store';
import {
  addUnreadableRecord,
  buildStoredPhoto,
  exportText,
  importText,
  openPhone,
  type Phone,
} from '@test/support/transfer';

import { createBatch, deleteBatch, updateBatch } from '../batch-actions';
import { clearAllData } from '../clear-data';
import { undoImport } from '../replace-log';
import { updateSettings } from '../settings-actions';
import { runBackup, setBackupOn, startBackupScheduler } from './backup-scheduler';
import { getBackupState, loadBackupStatus } from './backup-state';
import { deleteBackup, findBackupToOffer, listBackups } from './destination';
import { downloadBackup } from './download-backup';

const pale = buildBatch({ photos: [buildStoredPhoto('pale-1')] });
const stout = buildBatch({ name: 'Stout' });

const editLog = ({ store }: Phone) =>
  updateBatch(store, stout.id, (batch) => ({ ...batch, observations: 'Edited' }));
const countBackups = ({ services }: Phone) => listStoredBackups(services).length;
const listBackupDays = ({ services }: Phone) =>
  listStoredBackups(services).map(({ createdAt }) => new Date(createdAt).getDate());

async function runAutomaticBackupAfter({ services, store }: Phone, hourCount: number) {
  advanceClock(services, hourCount);
  await runBackup(store, 'automatic');
}

/** One backup, written on 11 January at 10:00. */
async function openBackedUpPhone() {
  const phone = await openBackupPhone({ batches: [pale, stout] });
  await runBackup(phone.store, 'automatic');
  return phone;
}

/** Suspends the next call of `service[methodName]`. Resolves, once it is made, to `resume`. */
function suspendNextCall(service, methodName): Promise<() => void> {
  const method = service[methodName];
  return new Promise((resolve) => {
    service[methodName] = async (...args) => {
      service[methodName] = method;
      await new Promise<void>((resume) => resolve(resume));
      return method(...args);
    };
  });
}

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => undefined));
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('a backup', () => {
  test('is the export with its photos', async () => {
    const phone = await openBackedUpPhone();
    const backupPath = getBackupPath(phone.services, listStoredBackups(phone.services)[0].name);
    expect(fs.readFileSync(backupPath, 'utf8')).toBe(await exportText(phone));
  });

  test('records its time and counts across a restart', async () => {
    const { services } = await openBackedUpPhone();
    expect(await loadBackupStatus(await openStore(services))).toMatchObject({
      backupOn: true,
      lastBackup: { createdAt: services.system.now.toISOString(), batchCount: 2, photoCount: 1 },
    });
  });

  test('leaves no temporary file', async () => {
    const { services } = await openBackedUpPhone();
    expect(await services.fileStorage.listFileNames('temporary')).toEqual([]);
  });

  test('does not block an edit, which the next daily backup includes', async () => {
    const phone = await openBackupPhone({ batches: [pale, stout] });
    const suspension = suspendNextCall(phone.services.backupStorage, 'writeBackup');
    const run = runBackup(phone.store, 'manual');
    const resume = await suspension;
    await editLog(phone);
    resume();
    await run;
    await runAutomaticBackupAfter(phone, 24);
    expect(countBackups(phone)).toBe(2);
  });

  test('never overlaps another', async () => {
    const { services, store } = await openBackupPhone({ batches: [pale] });
    Object.assign(services.backupStorage, { behavior: 'delay', delayMs: 10 });
    const writeBackup = jest.spyOn(services.backupStorage, 'writeBackup');
    await Promise.all([runBackup(store, 'manual'), runBackup(store, 'automatic')]);
    expect(writeBackup).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['switching off', ({ store }) => setBackupOn(store, false)],
    ['Clear all data', ({ store }) => clearAllData(store)],
    ['a Replace', async (phone) => importText(phone, await exportText(phone), 'replace')],
  ])('is discarded without a failure after %s during its export', async (_name, interrupt) => {
    const phone = await openBackupPhone({ batches: [pale, stout] });
    const suspension = suspendNextCall(phone.services.fileStorage, 'readBase64');
    const run = runBackup(phone.store, 'manual');
    const resume = await suspension;
    await interrupt(phone);
    resume();
    await run;
    expect(countBackups(phone)).toBe(0);
    expect(phone.services.toasts.titles).toEqual([]);
  });
});

describe('the daily backup', () => {
  test('does not run while switched off', async () => {
    const phone = await openPhone({ batches: [pale] });
    await runBackup(phone.store, 'automatic');
    expect(countBackups(phone)).toBe(0);
  });

  test('runs after launch and after a return to the foreground', async () => {
    jest.useFakeTimers({ doNotFake: ['performance'] });
    const phone = await openBackupPhone({ batches: [pale, stout] });
    startBackupScheduler(phone.store);
    await jest.runAllTimersAsync();
    await editLog(phone);
    advanceClock(phone.services, 24);
    phone.services.system.emitForeground();
    await jest.runAllTimersAsync();
    expect(listBackupDays(phone)).toEqual([12, 11]);
  });

  test('waits 24 hours after the last backup', async () => {
    const phone = await openBackedUpPhone();
    await editLog(phone);
    await runAutomaticBackupAfter(phone, 23);
    expect(listBackupDays(phone)).toEqual([11]);
  });

  test('runs after the clock was set back', async () => {
    const phone = await openBackedUpPhone();
    await editLog(phone);
    await runAutomaticBackupAfter(phone, -48);
    expect(listBackupDays(phone)).toEqual([11, 9]);
  });

  test('is skipped when nothing changed, also after a restart', async () => {
    const { services } = await openBackedUpPhone();
    const phone = { services, store: await openStore(services) };
    await runAutomaticBackupAfter(phone, 48);
    expect(listBackupDays(phone)).toEqual([11]);
  });

  test.each([
    ['an edit', editLog],
    ['a new batch', ({ store }) => createBatch(store, stout)],
    ['a deletion', ({ store }) => deleteBatch(store, stout.id)],
    ['a changed setting', ({ store }) => updateSettings(store, { units: 'us' })],
    [
      'a merge that keeps updatedAt',
      async (phone) =>
        importText(phone, (await exportText(phone)).replace('"Stout"', '"Porter"'), 'merge'),
    ],
  ])('runs after %s', async (_name, changeLog) => {
    const phone = await openBackedUpPhone();
    await changeLog(phone);
    await runAutomaticBackupAfter(phone, 24);
    expect(listBackupDays(phone)).toEqual([12, 11]);
  });

  test('runs after an import is undone', async () => {
    const phone = await openBackupPhone({ batches: [pale, stout] });
    await importText(phone, (await exportText(phone)).replace('"Stout"', '"Porter"'), 'merge');
    await backUpAfter(phone, 0);
    await undoImport(phone.store);
    await runAutomaticBackupAfter(phone, 24);
    expect(listBackupDays(phone)).toEqual([12, 11]);
  });

  test.each([
    ['deleted in Restore', ({ store }, backup) => deleteBackup(store, backup)],
    [
      'no longer listed',
      ({ services, store }, { name }) => {
        fs.rmSync(getBackupPath(services, name));
        return listBackups(store);
      },
    ],
    [
      'found damaged',
      ({ services, store }, backup) => {
        truncateLatestBackup(services);
        return expect(downloadBackup(store, backup)).rejects.toThrow('stops before its end');
      },
    ],
  ])('runs for an unchanged log when the last backup was %s', async (_name, loseBackup) => {
    const phone = await openBackedUpPhone();
    await loseBackup(phone, listStoredBackups(phone.services)[0]);
    await runAutomaticBackupAfter(phone, 24);
    expect(listBackupDays(phone)[0]).toBe(12);
  });
});

describe('retention', () => {
  test('keeps one backup for each of the three latest days', async () => {
    const phone = await openBackedUpPhone();
    for (const hourCount of [24, 48, 24, 1]) await backUpAfter(phone, hourCount);
    expect(listBackupDays(phone)).toEqual([15, 14, 12]);
  });

  test('leaves the other files in the directory', async () => {
    const phone = await openBackedUpPhone();
    const ownFilePath = getBackupPath(phone.services, 'homebrew-2020-01-01.json');
    fs.writeFileSync(ownFilePath, '{}');
    for (const hourCount of [24, 24, 24]) await backUpAfter(phone, hourCount);
    expect(fs.existsSync(ownFilePath)).toBe(true);
  });

  test.each([
    ['a new phone', ({ services }) => openBackupPhone({}, createNewPhoneServices(services))],
    ['Clear all data', (phone) => clearAllData(phone.store).then(() => phone)],
  ])('the empty log after %s is not backed up', async (_name, emptyLog) => {
    const oldPhone = await openBackedUpPhone();
    await backUpAfter(await emptyLog(oldPhone), 24);
    expect(listBackupDays(oldPhone)).toEqual([11]);
  });

  test.each([
    ['a Clear', ({ store }) => clearAllData(store).then(() => createBatch(store, stout))],
    ['a Replace', async (phone) => importText(phone, await exportText(phone), 'replace')],
    [
      'a reinstall that restores the database',
      async ({ services: { fileStorage } }) => {
        const [name] = await fileStorage.listFileNames('installation');
        await fileStorage.deleteFile({ directory: 'installation', name });
      },
    ],
  ])('never prunes a backup written before %s', async (_name, endSeries) => {
    const phone = await openBackedUpPhone();
    await endSeries(phone);
    for (const hourCount of [1, 24, 24, 24]) await backUpAfter(phone, hourCount);
    expect(listBackupDays(phone)).toEqual([14, 13, 12, 11]);
  });

  test('prunes nothing when a photo file is missing, and says so', async () => {
    const phone = await openBackedUpPhone();
    await phone.services.fileStorage.deleteFile({ directory: 'photos', name: 'pale-1.jpg' });
    await backUpAfter(phone, 1);
    expect(countBackups(phone)).toBe(2);
    expect(phone.services.toasts.titles).toEqual(['Backup is incomplete']);
  });

  test('prunes nothing when a record is unreadable, and says so', async () => {
    const phone = await addUnreadableRecord(await openBackedUpPhone(), 'damaged');
    await backUpAfter(phone, 1);
    expect(countBackups(phone)).toBe(2);
    expect(phone.services.toasts.titles).toEqual(['Backup is incomplete']);
  });

  test('a failure to prune does not fail the backup', async () => {
    const phone = await openBackedUpPhone();
    jest.spyOn(phone.services.backupStorage, 'deleteBackup').mockRejectedValue(new Error('EIO'));
    await backUpAfter(phone, 1);
    expect(phone.services.toasts.titles).toEqual(['Saved to Test directory']);
  });
});

describe('a failure', () => {
  async function openFailingPhone() {
    const phone = await openBackedUpPhone();
    await editLog(phone);
    phone.services.backupStorage.behavior = 'throw';
    await runAutomaticBackupAfter(phone, 24);
    return phone;
  }

  test('keeps the last good backup and both times across a restart', async () => {
    const phone = await openFailingPhone();
    expect(listBackupDays(phone)).toEqual([11]);
    expect(await loadBackupStatus(await openStore(phone.services))).toMatchObject({
      lastBackup: { createdAt: new Date(2027, 0, 11, 10).toISOString() },
      failure: { failedAt: new Date(2027, 0, 12, 10).toISOString() },
    });
  });

  test('shows one toast a day', async () => {
    const phone = await openFailingPhone();
    for (const hourCount of [0, 2, 2, 24]) await runAutomaticBackupAfter(phone, hourCount);
    expect(phone.services.toasts.titles).toEqual(['Backup failed', 'Backup failed']);
  });

  test('is not retried within an hour', async () => {
    const phone = await openFailingPhone();
    phone.services.backupStorage.behavior = 'succeed';
    await runAutomaticBackupAfter(phone, 0);
    expect(listBackupDays(phone)).toEqual([11]);
  });

  test('of an unavailable destination is retried without waiting', async () => {
    const phone = await openBackupPhone({ batches: [pale] });
    jest
      .spyOn(phone.services.backupStorage, 'getDestination')
      .mockResolvedValueOnce({ kind: 'unavailable', reason: 'Signed out.' });
    await runAutomaticBackupAfter(phone, 0);
    await runAutomaticBackupAfter(phone, 0);
    expect(phone.services.toasts.titles).toEqual(['Backup failed']);
    expect(countBackups(phone)).toBe(1);
  });

  test('is cleared by a successful retry', async () => {
    const phone = await openFailingPhone();
    phone.services.backupStorage.behavior = 'succeed';
    await runAutomaticBackupAfter(phone, 1);
    expect(getBackupState(phone.store).status?.failure).toBeNull();
  });

  test('is published when the full phone cannot store it', async () => {
    const { services, store } = await openBackupPhone({ batches: [pale] });
    services.fileStorage.availableBytes = 0;
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
    await runBackup(store, 'automatic');
    expect(getBackupState(store).status?.failure?.reason).toMatch(/^This needs about/);
  });
});

test('a backup of this log is not offered for restore', async () => {
  const { store } = await openBackedUpPhone();
  expect(await findBackupToOffer(store)).toBeNull();
});
