import { useEffect } from 'react';

import type { Resource, Role, SocketMessage } from '@/lib/api/generated';
import { zResource } from '@/lib/api/generated/zod.gen';
import { invalidateResources } from '@/lib/api/query-client';
import { logError } from '@/lib/log-error';
import {
  receiveMissedNotifications,
  receiveNotification,
} from '@/lib/notifications/receive-notifications';
import { useServices } from '@/lib/services/services-context';

/** A burst of messages, such as many applications to one offer, causes one refetch per window. */
const REFETCH_WINDOW_MS = 300;

function getChangedResources({ type, resource, notification }: SocketMessage): Resource[] {
  if (type === 'ready') return zResource.options;
  if (!notification) return resource ? [resource] : [];
  const resources: Resource[] = ['notification'];
  if (notification.offerId) resources.push('offer');
  if (notification.membershipId) resources.push('membership');
  if (notification.documentId) resources.push('document');
  if (notification.type === 'timesheet_decided') resources.push('timesheet');
  return resources;
}

/** Refetches what the server reports as changed, and raises an alert for each notification. */
export function useLiveUpdates(role: Role): void {
  const { pushService } = useServices();

  useEffect(() => {
    const changedResources = new Set<Resource>();
    let refetchTimer: ReturnType<typeof setTimeout> | undefined;

    function refetchChangedResources(): void {
      void invalidateResources([...changedResources]);
      changedResources.clear();
      refetchTimer = undefined;
    }

    const unsubscribe = pushService.onMessage((message) => {
      for (const resource of getChangedResources(message)) changedResources.add(resource);
      refetchTimer ??= setTimeout(refetchChangedResources, REFETCH_WINDOW_MS);

      if (message.type === 'ready') receiveMissedNotifications(pushService, role).catch(logError);
      if (message.notification)
        receiveNotification(pushService, message.notification, role).catch(logError);
    });

    return () => {
      unsubscribe();
      clearTimeout(refetchTimer);
    };
  }, [pushService, role]);
}
