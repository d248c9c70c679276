export interface NotificationText {
  title: string;
  body: string;
}

export interface Notifier {
  /** Resolves with true when notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Replaces the pending notification that has the same `id`. */
  schedule(id: string, atMs: number, text: NotificationText): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Resolves with an id that stays the same for this installation. */
  registerDevice(): Promise<string>;
}
