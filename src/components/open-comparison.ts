import { router } from 'expo-router';

// An imported batch id can contain ',' or '%'. The router percent-decodes a parameter more than
// once, so percent-encoding cannot protect them; they are escaped as '~' and a hex code instead.

/** Returns the `ids` parameter of `/compare`. */
export function serializeBatchIds(batchIds: readonly string[]): string {
  return batchIds
    .map((id) => id.replace(/[,%~]/g, (character) => `~${character.charCodeAt(0).toString(16)}`))
    .join(',');
}

export function parseBatchIds(parameter: string): string[] {
  return parameter
    .split(',')
    .filter(Boolean)
    .map((id) =>
      id.replace(/~(2c|25|7e)/g, (_, code: string) => String.fromCharCode(parseInt(code, 16))),
    );
}

/** With one id, the screen offers batches to compare it with. */
export function openComparison(batchIds: readonly string[]): void {
  router.navigate({ pathname: '/compare', params: { ids: serializeBatchIds(batchIds) } });
}
