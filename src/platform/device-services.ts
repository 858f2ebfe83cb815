import { Platform } from 'react-native';

import type { Services } from '@/services/services';

import { createCommonServices } from './common-services';
import { createDirectoryBackupStorage } from './directory-backup-storage';
import { iCloudBackupStorage } from './icloud-backup-storage';
import { shareTextWithPhotos } from './share-text-with-photos';
import { createSharing } from './sharing';
import { toasts } from './toasts';

export function createDeviceServices(): Services {
  const commonServices = createCommonServices();
  return {
    ...commonServices,
    toasts,
    sharing: createSharing(commonServices.fileStorage, shareTextWithPhotos),
    backupStorage:
      Platform.OS === 'ios'
        ? iCloudBackupStorage
        : createDirectoryBackupStorage(commonServices.keyValueStorage),
  };
}
