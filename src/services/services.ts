import type { BackupStorage } from './backup-storage';
import type { Dialogs, Haptics, Toasts } from './feedback';
import type { FilePicker, FileStorage } from './file-storage';
import type { KeyValueStorage } from './key-value-storage';
import type { NativeViews } from './native-views';
import type { Notifications } from './notifications';
import type { ImageEncoder, PhotoPicker } from './photos';
import type { Sharing } from './sharing';
import type { System } from './system';

/** Everything that the app needs from the device. Each entry point supplies its own. */
export interface Services {
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  filePicker: FilePicker;
  photoPicker: PhotoPicker;
  imageEncoder: ImageEncoder;
  notifications: Notifications;
  sharing: Sharing;
  backupStorage: BackupStorage;
  dialogs: Dialogs;
  toasts: Toasts;
  haptics: Haptics;
  system: System;
  views: NativeViews;
}
