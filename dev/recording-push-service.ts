import type { Notification, SocketMessage } from '@/lib/api/generated';
import type { AlertTarget, PushAlert, PushService, Reminder } from '@/lib/services/push-service';

declare global {
  var pushRecorder: RecordingPushService;
}

/** Records what passes through another PushService, and can replay it to the app. */
export class RecordingPushService implements PushService {
  notifications: Notification[] = [];
  alerts: PushAlert[] = [];
  reminders: Reminder[] = [];
  /** True once the server has accepted the WebSocket. */
  isReady = false;

  private readonly messageHandlers = new Set<(message: SocketMessage) => void>();
  private readonly openHandlers = new Set<(target: AlertTarget) => void>();

  constructor(private readonly delegate: PushService) {}

  /** Delivers a recorded notification again, by default the latest. */
  replayNotification(index = -1): void {
    const notification = this.notifications.at(index);
    if (!notification) throw new RangeError(`No recorded notification at index ${index}`);
    this.emitMessage({ type: 'notification', notification });
  }

  emitMessage(message: SocketMessage): void {
    for (const handler of this.messageHandlers) handler(message);
  }

  /** Acts as a tap on a recorded alert, by default the latest. */
  openAlert(index = -1): void {
    const alert = this.alerts.at(index);
    if (!alert) throw new RangeError(`No recorded alert at index ${index}`);
    for (const handler of this.openHandlers) handler(alert.target);
  }

  register(): Promise<string> {
    return this.delegate.register();
  }

  isPermissionDenied(): Promise<boolean> {
    return this.delegate.isPermissionDenied();
  }

  onMessage(handler: (message: SocketMessage) => void): () => void {
    this.messageHandlers.add(handler);
    const unsubscribe = this.delegate.onMessage((message) => {
      if (message.type === 'ready') this.isReady = true;
      if (message.notification) this.notifications.push(message.notification);
      handler(message);
    });
    return () => {
      this.messageHandlers.delete(handler);
      unsubscribe();
    };
  }

  showAlert(alert: PushAlert): Promise<void> {
    this.alerts.push(alert);
    return this.delegate.showAlert(alert);
  }

  onAlertOpen(handler: (target: AlertTarget) => void): () => void {
    this.openHandlers.add(handler);
    const unsubscribe = this.delegate.onAlertOpen(handler);
    return () => {
      this.openHandlers.delete(handler);
      unsubscribe();
    };
  }

  replaceReminders(reminders: Reminder[]): Promise<void> {
    this.reminders = reminders;
    return this.delegate.replaceReminders(reminders);
  }

  clear(): Promise<void> {
    this.notifications = [];
    this.alerts = [];
    this.reminders = [];
    this.isReady = false;
    return this.delegate.clear();
  }
}

/** Makes the recorder available to the debugger's console as `pushRecorder`. */
export function exposePushRecorder(delegate: PushService): PushService {
  globalThis.pushRecorder = new RecordingPushService(delegate);
  return globalThis.pushRecorder;
}
