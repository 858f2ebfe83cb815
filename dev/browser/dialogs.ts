import type { Dialogs } from '@/services/feedback';

import { createDialogButton, createElement, showModal } from './dom';

function showDialog(title: string, message: string, buttons: readonly Node[]): Promise<string> {
  const properties = { role: 'alertdialog', ariaLabel: title, className: 'stand-in-dialog' };
  return showModal(
    createElement('dialog', { ...properties, tabIndex: -1, autofocus: true }, [
      createElement('h2', { textContent: title }),
      createElement('p', { textContent: message }),
      createElement('div', {}, buttons),
    ]),
  );
}

export const dialogs: Dialogs = {
  async confirm({ title, message = '', confirmLabel, cancelLabel = 'Cancel', isDestructive }) {
    const result = await showDialog(title, message, [
      createDialogButton(cancelLabel, 'cancel'),
      createDialogButton(confirmLabel, 'confirm', isDestructive),
    ]);
    return result === 'confirm';
  },
  async alert(title, message) {
    await showDialog(title, message, [createDialogButton('OK', 'confirm')]);
  },
};
