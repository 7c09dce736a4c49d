export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  /** Scheduling an id again replaces the pending notification. */
  id: string;
  channel: 'reminders' | 'restTimer';
  title: string;
  body: string;
  /** Milliseconds since the epoch. */
  timestamp: number;
  /** The route that a tap opens, such as `/check-in`. */
  url: string;
}

export interface Notifier {
  /** Shows the system dialog, if the system still allows it. */
  requestPermission(): Promise<NotificationPermission>;
  getPermission(): Promise<NotificationPermission>;
  /** Does nothing when the timestamp has passed. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Without this Android permission, the rest timer's notification can be late. Always true on iOS. */
  canScheduleExactAlarms(): Promise<boolean>;
  /** Opens the system screen that grants exact alarms. */
  requestExactAlarms(): Promise<void>;
  /** Reports each tapped notification once, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToOpenedUrls(listener: (url: string) => void): () => void;
}
