import { Alert, Platform, Share, ToastAndroid } from 'react-native';

import { createCommonServices } from '@/platform/common-services';
import { createSharing } from '@/platform/sharing';
import type { Toasts } from '@/services/feedback';
import type { Services } from '@/services/services';

import { createLocalBackupStorage } from './local-backup-storage';

function showToast(title: string): void {
  if (Platform.OS === 'android') ToastAndroid.show(title, ToastAndroid.SHORT);
  else Alert.alert(title, 'Expo Go stand-in for a toast');
}

const toasts: Toasts = { showSuccess: showToast, showError: showToast };

async function shareTextWithoutPhotos(text: string): Promise<void> {
  await Share.share({ message: `${text}\n\n(Expo Go stand-in: photos are not attached.)` });
}

/** The real adapters, plus stand-ins for the native modules that Expo Go does not include. */
export function createExpoGoServices(): Services {
  const commonServices = createCommonServices();
  const { fileStorage } = commonServices;
  return {
    ...commonServices,
    toasts,
    sharing: createSharing(fileStorage, shareTextWithoutPhotos),
    backupStorage: createLocalBackupStorage(fileStorage),
  };
}
