export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to 'Cancel'. */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to false on cancel or dismissal. */
  confirm(options: ConfirmOptions): Promise<boolean>;
  alert(title: string, message: string): Promise<void>;
}

/** A toast shows one short line and has no action; display errors inline as well. */
export interface Toasts {
  showSuccess(title: string): void;
  showError(title: string): void;
}

export interface Haptics {
  play(effect: 'selection' | 'success' | 'error'): void;
}
