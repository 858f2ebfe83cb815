import type { Toasts } from '@/services/feedback';

import { createElement } from './dom';

const TOAST_DURATION_MS = 3000;

function showToast(kind: 'success' | 'error', textContent: string): void {
  document.querySelector('.stand-in-toast')?.remove();
  const className = `stand-in-toast ${kind}`;
  const toast = createElement('div', { role: 'status', popover: 'manual', className, textContent });
  document.body.append(toast);
  toast.showPopover();
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}

export const toasts: Toasts = {
  showSuccess: (title) => showToast('success', title),
  showError: (title) => showToast('error', title),
};
