import type { Services } from '@/services/services';

import { prepareLog } from '../seeding/prepare-log';
import { createBackupStorage } from './backup-storage';
import { DatePicker } from './date-picker';
import { dialogs } from './dialogs';
import { openFileStorage } from './file-storage';
import { createImageEncoder } from './image-encoder';
import { createKeyValueStorage } from './key-value-storage';
import { Menu } from './menu';
import { createNotifications } from './notifications';
import { createFilePicker, createPhotoPicker } from './pickers';
import { readQueryOptions } from './query-options';
import { createSharing } from './sharing';
import { injectStorageFault } from './storage-faults';
import { installStylesheet } from './stylesheet';
import { createSystem } from './system';
import { toasts } from './toasts';

function CrashingMenu(): never {
  throw new Error('Simulated failure: crash=menu');
}

/** Stand-ins for every service, in the state that the page's query parameters select. */
export async function createBrowserServices(): Promise<Services> {
  const options = readQueryOptions();
  installStylesheet();
  const fileStorage = await openFileStorage();
  const services: Services = {
    keyValueStorage: createKeyValueStorage(),
    fileStorage,
    filePicker: createFilePicker(fileStorage),
    photoPicker: createPhotoPicker(options),
    imageEncoder: createImageEncoder(fileStorage),
    notifications: createNotifications(options),
    sharing: createSharing(fileStorage),
    backupStorage: createBackupStorage(fileStorage, options),
    dialogs,
    toasts,
    haptics: { play: () => undefined },
    system: createSystem(options),
    views: {
      DatePicker,
      Menu: options.crash === 'menu' ? CrashingMenu : Menu,
      loadChartSurface: async () => (await import('./chart-surface')).chartSurface,
    },
  };

  // Storage faults are enabled afterwards, so that they can be combined with a seed.
  await prepareLog(services, options);
  fileStorage.isDiskFull = options.disk === 'full';
  return {
    ...services,
    keyValueStorage: injectStorageFault(services.keyValueStorage, options.storage),
  };
}
