/** `undetermined` means that the system will still show its prompt. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface NotificationTarget {
  batchId: string;
  /** Null for a planned brew day. */
  milestoneId: string | null;
}

export interface NotificationRequest extends NotificationTarget {
  /** Scheduling an existing identifier replaces that request. */
  identifier: string;
  title: string;
  body: string;
  fireAt: Date;
}

export interface NotificationResponse extends NotificationTarget {
  action: 'open' | 'markDone';
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Every request has a "Mark done" action. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(identifier: string): Promise<void>;
  getScheduledIdentifiers(): Promise<string[]>;
  /**
   * Delivers each response once, including the one that launched the app, and dismisses its
   * notification. Returns the unsubscribe function.
   */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
