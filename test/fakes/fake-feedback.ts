import type { ConfirmOptions, Dialogs, Haptics, Toasts } from '@/services/feedback';

export interface FakeDialogs extends Dialogs {
  /** The brewer's answer to every confirmation. */
  confirmResult: boolean;
  confirmations: ConfirmOptions[];
  alerts: { title: string; message: string }[];
}

export function createFakeDialogs(): FakeDialogs {
  const dialogs: FakeDialogs = {
    confirmResult: true,
    confirmations: [],
    alerts: [],
    async confirm(options) {
      dialogs.confirmations.push(options);
      return dialogs.confirmResult;
    },
    alert: async (title, message) => void dialogs.alerts.push({ title, message }),
  };
  return dialogs;
}

export function createFakeToasts(): Toasts & { titles: string[] } {
  const titles: string[] = [];
  const showToast = (title: string): void => void titles.push(title);
  return { titles, showSuccess: showToast, showError: showToast };
}

export function createFakeHaptics(): Haptics & { effects: string[] } {
  const effects: string[] = [];
  return { effects, play: (effect) => void effects.push(effect) };
}
