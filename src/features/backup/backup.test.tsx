import { act, fireEvent, screen } from '@testing-library/react-native';

import { UserError } from '@/domain/user-error';
import { createBatch } from '@/store/batch-actions';
import { clearAllData } from '@/store/clear-data';
import { createFakeServices } from '@test/fakes/fake-services';
import {
  advanceClock,
  backUpAfter,
  createNewPhoneServices,
  listStoredBackups,
  openBackupPhone,
  truncateLatestBackup,
} from '@test/support/backup';
import { buildBatch } from '@test/support/builders';
import { flushUpdates, renderApp } from '@test/support/render-app';
import { buildStoredPhoto } from '@test/support/transfer';

const pale = buildBatch({ photos: [buildStoredPhoto('pale-1')] });
const stout = buildBatch({ name: 'Stout' });

/** Backups of one batch yesterday at 10:00, and of two today at 10:00. */
async function openBackedUpPhone() {
  jest.useRealTimers();
  const phone = await openBackupPhone({ batches: [pale] });
  await backUpAfter(phone, -24);
  await createBatch(phone.store, stout);
  await backUpAfter(phone, 24);
  return phone;
}

const createServicesWithOldBackups = async () =>
  createNewPhoneServices((await openBackedUpPhone()).services);

function requireDirectoryChoice({ backupStorage }, isChoiceMade = true) {
  const chosenDestination = backupStorage.destination;
  backupStorage.destination = { kind: 'notChosen' };
  backupStorage.chooseDestination = async () => {
    if (isChoiceMade) backupStorage.destination = chosenDestination;
    return isChoiceMade;
  };
}

async function switchBackupOn() {
  await fireEvent(screen.getByLabelText('Test backup'), 'valueChange', true);
  await flushUpdates();
}

describe('Settings', () => {
  const renderSettings = (services, batches?) =>
    renderApp({ initialUrl: '/settings', services, batches });

  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => undefined));
  afterEach(() => jest.mocked(console.warn).mockRestore());

  test('switching on backs up and shows the time and the destination', async () => {
    await renderSettings(createFakeServices(), [stout]);
    await switchBackupOn();
    expect(screen.getByText('Today, 10:00 · 1 batch')).toBeVisible();
    expect(screen.getByText(/^Backups are saved to Test directory once a day/)).toBeVisible();
  });

  test('the daily backup runs after launch', async () => {
    const { services } = await openBackupPhone({ batches: [stout] });
    await renderSettings(services);
    await act(() => jest.advanceTimersByTimeAsync(5000));
    expect(listStoredBackups(services)).toHaveLength(1);
  });

  test('a slow backup shows its progress', async () => {
    const { services } = await openBackedUpPhone();
    services.backupStorage.behavior = 'delay';
    const { press } = await renderSettings(services);
    await press('button', 'Back up now');
    expect(screen.getByRole('progressbar', { name: 'Backing up' })).toBeVisible();
  });

  test('a failure shows its time beside that of the last good backup', async () => {
    const { services } = await openBackedUpPhone();
    advanceClock(services, 2);
    services.backupStorage.behavior = 'throw';
    const { press } = await renderSettings(services);
    await press('button', 'Back up now');
    expect(screen.getByText('Backup failed · Today, 12:00')).toBeVisible();
    expect(screen.getByText('Today, 10:00 · 2 batches, 1 photo')).toBeVisible();
  });

  test('an unavailable destination shows its reason', async () => {
    const services = createFakeServices();
    services.backupStorage.destination = { kind: 'unavailable', reason: 'Sign in to iCloud.' };
    await renderSettings(services, [stout]);
    await switchBackupOn();
    expect(screen.getByRole('alert', { name: /Backup failed.*Sign in to iCloud/ })).toBeVisible();
  });

  test('warns about a destination on the phone', async () => {
    const { services } = await openBackupPhone({ batches: [stout] });
    services.backupStorage.destination = { kind: 'ready', name: 'Downloads', isOnDevice: true };
    await renderSettings(services);
    expect(screen.getByText('These backups are on this phone')).toBeVisible();
  });

  test('says what an incomplete backup leaves out', async () => {
    await renderSettings(createFakeServices(), [pale]);
    await switchBackupOn();
    expect(screen.getByText(/^It leaves out 1 missing photo\./)).toBeVisible();
  });

  test('stays off when the directory picker is cancelled', async () => {
    const services = createFakeServices();
    requireDirectoryChoice(services, false);
    await renderSettings(services, [stout]);
    await switchBackupOn();
    expect(screen.getByText(/^Off ·/)).toBeVisible();
  });

  test('after Clear all data, shows the remaining backup and nothing to back up', async () => {
    const { services, store } = await openBackedUpPhone();
    await clearAllData(store);
    await renderSettings(services);
    expect(screen.getByText('Today, 10:00 · 2 batches, 1 photo')).toBeVisible();
    expect(screen.getByText('Nothing to back up')).toBeVisible();
  });

  test('offers Restore first where another installation has backups', async () => {
    const services = await createServicesWithOldBackups();
    const { getPathname } = await renderSettings(services, [stout]);
    await switchBackupOn();
    expect(services.dialogs.confirmations).toMatchObject([{ title: 'Restore your backup first?' }]);
    expect(getPathname()).toBe('/restore');
    expect(listStoredBackups(services)).toHaveLength(2);
  });

  test('declining that offer backs up and keeps the other backups', async () => {
    const services = await createServicesWithOldBackups();
    services.dialogs.confirmResult = false;
    await renderSettings(services, [stout]);
    await switchBackupOn();
    expect(listStoredBackups(services)).toHaveLength(3);
  });
});

describe('Restore', () => {
  const renderRestore = (services) => renderApp({ initialUrl: '/restore', services });

  test('shows the date and counts of the latest backup', async () => {
    await renderRestore(await createServicesWithOldBackups());
    expect(screen.getByRole('heading', { name: 'Today, 10:00' })).toBeVisible();
    expect(screen.getByLabelText('Batches, 2')).toBeVisible();
    expect(screen.getByLabelText('Photos, 1')).toBeVisible();
  });

  test('restores the log on a new phone while backup is off', async () => {
    const { press, readStoredBatches } = await renderRestore(await createServicesWithOldBackups());
    await press('button', 'Restore this backup');
    await press('button', 'Replace my log');
    expect(await readStoredBatches()).toMatchObject([
      { name: 'Test Pale', photos: [{ id: 'pale-1' }] },
      { name: 'Stout' },
    ]);
  });

  test('shows the counts of a selected earlier backup', async () => {
    const { press } = await renderRestore(await createServicesWithOldBackups());
    await press('radio', /^Yesterday, 10:00/);
    expect(screen.getByLabelText('Batches, 1')).toBeVisible();
  });

  test('says that the latest backup is damaged and offers the one before', async () => {
    const services = await createServicesWithOldBackups();
    truncateLatestBackup(services);
    const { press } = await renderRestore(services);
    expect(screen.getByText('The latest backup is damaged')).toBeVisible();
    await press('button', 'Use the one before');
    expect(screen.getByLabelText('Batches, 1')).toBeVisible();
  });

  test('a backup that is still downloading can be tried again', async () => {
    const services = await createServicesWithOldBackups();
    const error = new UserError('Still downloading.');
    jest.spyOn(services.backupStorage, 'readBackup').mockRejectedValueOnce(error);
    const { press } = await renderRestore(services);
    expect(screen.getByRole('alert', { name: /Couldn’t open.*Still downloading/ })).toBeVisible();
    await press('button', 'Try again');
    expect(screen.getByLabelText('Batches, 2')).toBeVisible();
  });

  test('deletes a backup after confirmation', async () => {
    const services = await createServicesWithOldBackups();
    const [, earlierBackup] = listStoredBackups(services);
    const { press } = await renderRestore(services);
    await press('button', 'Delete backup, Today, 10:00');
    expect(listStoredBackups(services)).toEqual([earlierBackup]);
    expect(screen.getByRole('heading', { name: 'Yesterday, 10:00' })).toBeVisible();
  });

  test('keeps a backup when the deletion is cancelled', async () => {
    const services = await createServicesWithOldBackups();
    services.dialogs.confirmResult = false;
    const { press } = await renderRestore(services);
    await press('button', 'Delete backup, Today, 10:00');
    expect(listStoredBackups(services)).toHaveLength(2);
  });

  test('deletes its copy of the backup when it closes', async () => {
    const services = await createServicesWithOldBackups();
    const { press } = await renderRestore(services);
    await press('button', 'Back');
    expect(await services.fileStorage.listFileNames('temporary')).toEqual([]);
  });

  test('asks for the directory where the platform needs one', async () => {
    const services = await createServicesWithOldBackups();
    requireDirectoryChoice(services);
    const { press } = await renderRestore(services);
    await press('button', 'Choose folder');
    expect(screen.getByLabelText('Batches, 2')).toBeVisible();
  });

  test.each([
    ['succeed', 'No backup found'],
    ['throw', 'Can’t reach your backups'],
  ] as const)('offers a file when listing is set to %s', async (behavior, title) => {
    const services = createFakeServices();
    services.backupStorage.behavior = behavior;
    const { press, getPathname } = await renderRestore(services);
    expect(screen.getByText(title)).toBeVisible();
    await press('button', 'Restore from a file');
    expect(getPathname()).toBe('/import');
  });
});
