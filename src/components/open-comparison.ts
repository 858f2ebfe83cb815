import { router } from 'expo-router';

/** The `ids` parameter of `/compare`. An imported batch id can contain a comma. */
export function serializeBatchIds(batchIds: readonly string[]): string {
  return batchIds.map(encodeURIComponent).join(',');
}

/** With one id, the screen offers batches to compare it with. */
export function openComparison(batchIds: readonly string[]): void {
  router.push({ pathname: '/compare', params: { ids: serializeBatchIds(batchIds) } });
}
