import type { NativeViews } from '@/services/native-views';
import type { Services } from '@/services/services';

import { createDirectoryBackupStorage } from './directory-backup-storage';
import { createFakeDialogs, createFakeHaptics, createFakeToasts } from './fake-feedback';
import { createFakeFilePicker } from './fake-file-picker';
import { createFakeNotifications } from './fake-notifications';
import { createFakeImageEncoder, createFakePhotoPicker } from './fake-photos';
import { createFakeSharing } from './fake-sharing';
import { createFakeSystem } from './fake-system';
import { createMemoryFileStorage } from './memory-file-storage';
import { createMemoryKeyValueStorage } from './memory-key-value-storage';

/** Runs in plain Node. `renderApp` replaces these views with ones that render. */
const headlessViews: NativeViews = {
  DatePicker: () => null,
  Menu: () => null,
  loadChartSurface: () => Promise.reject(new Error('headlessViews has no chart surface')),
};

export function createFakeServices() {
  const fileStorage = createMemoryFileStorage();
  return {
    keyValueStorage: createMemoryKeyValueStorage(),
    fileStorage,
    filePicker: createFakeFilePicker(fileStorage),
    photoPicker: createFakePhotoPicker(),
    imageEncoder: createFakeImageEncoder(fileStorage),
    notifications: createFakeNotifications(),
    sharing: createFakeSharing(fileStorage),
    backupStorage: createDirectoryBackupStorage(fileStorage),
    dialogs: createFakeDialogs(),
    toasts: createFakeToasts(),
    haptics: createFakeHaptics(),
    system: createFakeSystem(),
    views: headlessViews,
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
