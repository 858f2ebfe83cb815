import { Alert } from 'react-native';

import type { Dialogs } from '@/services/feedback';

// On Android, `cancelable` lets the back button or a tap outside close a dialog, calling `onDismiss`.
export const dialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),

  alert: (title, message) =>
    new Promise((resolve) => {
      Alert.alert(title, message, [{ text: 'OK', onPress: () => resolve() }], {
        cancelable: true,
        onDismiss: () => resolve(),
      });
    }),
};
