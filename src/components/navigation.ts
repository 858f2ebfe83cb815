import { router } from 'expo-router';

/** A screen opened by a link can have nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Unlike `push`, `navigate` does not open the same batch again after a double tap. */
export function openBatch(batchId: string): void {
  router.navigate({ pathname: '/batches/[id]', params: { id: batchId } });
}

/** Opens the route `app/sheets/<name>`. */
export function openSheet(name: string, params: Record<string, string> = {}): void {
  router.navigate({ pathname: `/sheets/${name}`, params });
}
