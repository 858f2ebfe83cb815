import { type Settings, settingsSchema } from '@/domain/settings';

import { publishLog, type Store } from './store';

export function updateSettings(store: Store, changes: Partial<Settings>): Promise<void> {
  return store.enqueueWrite(async () => {
    const settings = settingsSchema.assert({ ...store.state.settings, ...changes });
    await store.repository.saveSettings(settings);
    publishLog(store, { settings });
  });
}
