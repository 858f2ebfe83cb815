import { compareStrings } from '@/domain/text';
import type { Store } from '@/store/store';
import type { FakeServices } from '@test/fakes/fake-services';

/**
 * The log in a form that `toEqual` can compare across an import or a restart: batches are ordered
 * by id, and each photo has its bytes in place of its file name. Throws when a file is missing.
 */
export function snapshotLog({ state }: Store, { fileStorage }: FakeServices) {
  const batches = state.batches
    .toSorted((first, second) => compareStrings(first.id, second.id))
    .map((batch) => ({
      ...batch,
      photos: batch.photos.map(({ fileName, ...photo }) => ({
        ...photo,
        base64: fileStorage.readFile({ directory: 'photos', name: fileName }).toString('base64'),
      })),
    }));
  return { batches, settings: state.settings, unreadableRecords: state.unreadableRecords };
}
