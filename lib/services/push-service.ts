import type { SocketMessage } from '@/lib/api/generated';

/** What tapping an alert or a reminder opens. */
export type AlertTarget = { href: string; notificationId?: string };

export interface PushAlert {
  id: string;
  title: string;
  body: string;
  target: AlertTarget;
}

export interface Reminder extends PushAlert {
  /** Epoch milliseconds. */
  triggerAt: number;
}

/** Delivers notifications without a push vendor. Each `on…` method returns its unsubscribe. */
export interface PushService {
  /** Asks for permission to show alerts and returns this installation's push id. */
  register(): Promise<string>;
  /** Whether the operating system blocks this app's alerts and reminders. */
  isPermissionDenied(): Promise<boolean>;
  /** Receives the current session's notifications and live updates. */
  onMessage(handler: (message: SocketMessage) => void): () => void;
  showAlert(alert: PushAlert): Promise<void>;
  /** Also reports the alert that launched the app. */
  onAlertOpen(handler: (target: AlertTarget) => void): () => void;
  /** Schedules the future `reminders` and cancels every reminder that is not among them. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Cancels every reminder and dismisses every alert. */
  clear(): Promise<void>;
}
