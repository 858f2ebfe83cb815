import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services/services';

import { loadChartSurface } from './chart-surface';
import { DatePicker } from './date-picker';
import { dialogs } from './dialogs';
import { filePicker } from './file-picker';
import { fileStorage } from './file-storage';
import { haptics } from './haptics';
import { imageEncoder } from './image-encoder';
import { Menu } from './menu';
import { createNotifications } from './notifications';
import { photoPicker } from './photo-picker';
import { system } from './system';

/** The services whose native modules are also part of Expo Go. */
export function createCommonServices(): Omit<Services, 'toasts' | 'sharing' | 'backupStorage'> {
  return {
    keyValueStorage: AsyncStorage,
    fileStorage,
    filePicker,
    photoPicker,
    imageEncoder,
    notifications: createNotifications(),
    dialogs,
    haptics,
    system,
    views: { DatePicker, Menu, loadChartSurface },
  };
}
