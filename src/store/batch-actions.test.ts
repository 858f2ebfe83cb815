import { createFakeServices } from '@test/fakes/fake-services';
import { buildBatch } from '@test/support/builders';
import { openStore } from '@test/support/open-store';

import { createBatchDraft } from '@/domain/batch-draft';

import { createBatch, deleteBatch, updateBatch } from './batch-actions';

async function openStoreWithBatch(fields) {
  const services = createFakeServices();
  const batch = buildBatch(fields);
  return { services, batch, store: await openStore(services, { batches: [batch] }) };
}

test('a created batch is loaded after a restart', async () => {
  const services = createFakeServices();
  const batch = await createBatch(await openStore(services), createBatchDraft({ name: 'Mild' }));
  expect((await openStore(services)).state.batches).toEqual([batch]);
});

test('concurrent updates each apply to the latest record', async () => {
  const { store, batch } = await openStoreWithBatch();
  await Promise.all([
    updateBatch(store, batch.id, (current) => ({ ...current, og: 1.05 })),
    updateBatch(store, batch.id, (current) => ({ ...current, ibu: 30 })),
  ]);
  expect(store.state.batches[0]).toMatchObject({ og: 1.05, ibu: 30 });
});

test('an update advances updatedAt even when the clock is behind it', async () => {
  const { store, batch } = await openStoreWithBatch({ updatedAt: '2030-01-01T00:00:00.000Z' });
  const updated = await updateBatch(store, batch.id, (current) => ({ ...current, ibu: 30 }));
  expect(updated.updatedAt).toBe('2030-01-01T00:00:00.001Z');
});

test('an update is one write', async () => {
  const { store, services, batch } = await openStoreWithBatch();
  const setItem = jest.spyOn(services.keyValueStorage, 'setItem');
  await updateBatch(store, batch.id, (current) => ({ ...current, ibu: 30 }));
  expect(setItem).toHaveBeenCalledTimes(1);
});

test('a failed write leaves the state unchanged', async () => {
  const { store, services, batch } = await openStoreWithBatch();
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk full'));
  await expect(updateBatch(store, batch.id, () => ({ ...batch, ibu: 30 }))).rejects.toThrow();
  expect(store.state.batches).toEqual([batch]);
});

test('a batch that fails validation is never written', async () => {
  const { store, batch } = await openStoreWithBatch();
  await expect(updateBatch(store, batch.id, () => ({ ...batch, ibu: 380 }))).rejects.toThrow('ibu');
});

test('a record above 1 MB is refused with a message that names the limit', async () => {
  const { store, batch } = await openStoreWithBatch();
  const milestones = Array.from({ length: 7 }, (_, index) => ({
    id: `milestone-${index}`,
    kind: 'custom',
    label: '酒'.repeat(50_000),
    dueDate: '2027-01-20',
    done: false,
    doneDate: null,
  }));
  await expect(updateBatch(store, batch.id, () => ({ ...batch, milestones }))).rejects.toThrow(
    '1 MB',
  );
});

test('every stored value is longer than the iOS manifest threshold', async () => {
  const { services } = await openStoreWithBatch();
  const lengths = [...services.keyValueStorage.values.values()].map((value) => value.length);
  expect(Math.min(...lengths)).toBeGreaterThan(1024);
});

test('a deleted batch is absent after a restart', async () => {
  const { store, services, batch } = await openStoreWithBatch();
  await deleteBatch(store, batch.id);
  expect((await openStore(services)).state.batches).toEqual([]);
});
