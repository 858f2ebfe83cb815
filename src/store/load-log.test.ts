import { createFakeServices } from '@test/fakes/fake-services';
import { buildBatch } from '@test/support/builders';
import { openStore } from '@test/support/open-store';

import { ROOT_KEY } from '@/storage/keys';

import { updateBatch } from './batch-actions';
import { recoverLog } from './load-log';
import { shareUnreadableRecords } from './raw-export';
import { getBackupSeriesId } from './transfer/backup-series';

const batches = [buildBatch({ id: 'first' }), buildBatch({ id: 'second' })];

async function createSeededServices() {
  const services = createFakeServices();
  await openStore(services, { batches });
  return services;
}

function damageBatch({ keyValueStorage }, batchId) {
  const key = [...keyValueStorage.values.keys()].find((name) => name.endsWith(batchId));
  keyValueStorage.values.set(key, '{"name":"Half a rec');
  return key;
}

const FAULTS = {
  readFailed: (services) =>
    jest.spyOn(services.keyValueStorage, 'multiGet').mockRejectedValue(new Error('I/O error')),
  newerFormat: (services) => services.keyValueStorage.values.set('homebrew:v2:root', '{}'),
  rootUnreadable: (services) => services.keyValueStorage.values.delete(ROOT_KEY),
};

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));

describe.each(Object.entries(FAULTS))('%s', (loadStatus, injectFault) => {
  test('is reported instead of an empty log', async () => {
    const services = await createSeededServices();
    injectFault(services);
    expect((await openStore(services)).state.loadStatus).toBe(loadStatus);
  });

  test('leaves storage unchanged', async () => {
    const services = await createSeededServices();
    injectFault(services);
    const valuesBefore = new Map(services.keyValueStorage.values);
    await openStore(services);
    expect(services.keyValueStorage.values).toEqual(valuesBefore);
  });
});

test('photos beside an empty database are not a first launch', async () => {
  const services = createFakeServices();
  services.fileStorage.writeFile({ directory: 'photos', name: 'photo.jpg' }, 'bytes');
  expect((await openStore(services)).state.loadStatus).toBe('rootUnreadable');
});

test('recovering from a missing root loads the stored batches', async () => {
  const services = await createSeededServices();
  FAULTS.rootUnreadable(services);
  const store = await openStore(services);
  await recoverLog(store);
  expect(store.state.batches).toEqual(batches);
});

test('recovering starts a new backup series', async () => {
  const services = await createSeededServices();
  FAULTS.rootUnreadable(services);
  const store = await openStore(services);
  const seriesId = await getBackupSeriesId(store);
  await recoverLog(store);
  expect(await getBackupSeriesId(store)).not.toBe(seriesId);
});

test('a database that the system has reset starts a new backup series', async () => {
  const services = await createSeededServices();
  const seriesId = await getBackupSeriesId(await openStore(services));
  services.keyValueStorage.values.clear();
  expect(await getBackupSeriesId(await openStore(services))).not.toBe(seriesId);
});

test.each([
  ['lack a field', { theme: 'dark' }],
  ['have an invalid field', { theme: 'dark', reminderHour: 24 }],
])('stored settings that %s keep their other fields', async (_name, storedSettings) => {
  const services = await createSeededServices();
  const { values } = services.keyValueStorage;
  const key = [...values.keys()].find((name) => name.endsWith(':settings'));
  values.set(key, JSON.stringify(storedSettings));
  const { settings } = (await openStore(services)).state;
  expect(settings).toMatchObject({ theme: 'dark', reminderHour: 9 });
});

test('the other batches load beside a damaged record', async () => {
  const services = await createSeededServices();
  damageBatch(services, 'first');
  expect((await openStore(services)).state.batches).toEqual([batches[1]]);
});

test('a damaged record stays in storage after an edit', async () => {
  const services = await createSeededServices();
  const key = damageBatch(services, 'first');
  await updateBatch(await openStore(services), 'second', (batch) => ({ ...batch, ibu: 20 }));
  expect(services.keyValueStorage.values.get(key)).toBe('{"name":"Half a rec');
});

test('a damaged record can be exported verbatim', async () => {
  const services = await createSeededServices();
  damageBatch(services, 'first');
  await shareUnreadableRecords(await openStore(services));
  const [{ content }] = services.sharing.sharedFiles;
  expect(JSON.parse(content.toString())).toEqual([['first', '{"name":"Half a rec']]);
});

test('a US locale defaults to US units', async () => {
  const services = createFakeServices();
  services.system.locale = { languageTag: 'en-US', units: 'us', firstWeekday: 0 };
  expect((await openStore(services)).state.settings.units).toBe('us');
});
