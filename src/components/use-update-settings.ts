import type { Settings } from '@/domain/settings';
import { useStore } from '@/store/hooks';
import { updateSettings } from '@/store/settings-actions';

import { useAction } from './use-action';

/** Returns a function that saves changed settings and alerts if that fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const store = useStore();
  const runAction = useAction();
  return (changes) => runAction(() => updateSettings(store, changes));
}
