import { openLiveSocket } from '@/lib/notifications/live-socket';
import { getPushId } from '@/lib/notifications/push-id';
import type { PushService } from '@/lib/services/push-service';

/** Uses the real WebSocket. Alerts go to the console, and reminders never trigger. */
export function createBrowserPushService(apiUrl: string): PushService {
  return {
    register: getPushId,
    isPermissionDenied: async () => false,
    onMessage: (handler) => openLiveSocket(apiUrl, handler),
    showAlert: async ({ title, body }) => console.info(`Alert: ${title}. ${body}`),
    onAlertOpen: () => () => undefined,
    replaceReminders: async () => undefined,
    clear: async () => undefined,
  };
}
