import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router, useSegments } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { markNotificationsRead, type Notification } from '@/lib/api/generated';
import { listNotificationsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { openTab } from '@/lib/navigation';
import { FEED_HREF } from '@/lib/notifications/notification-target';
import type { AlertTarget } from '@/lib/services/push-service';
import { useServices } from '@/lib/services/services-context';

import { useInfiniteList, type InfiniteList } from './use-infinite-list';

export function useNotifications(): InfiniteList<Notification> {
  return useInfiniteList(listNotificationsInfiniteOptions());
}

/** Marks one notification as read, or all of them without `notificationId`. */
export function useMarkNotificationsRead(): UseMutationResult<
  unknown,
  Error,
  { notificationId?: string }
> {
  return useMutation({
    mutationFn: (query) => markNotificationsRead({ query }),
    meta: { invalidates: ['notification'] },
  });
}

export function useOpenNotification(): (target: AlertTarget) => void {
  const { mutate: markRead } = useMarkNotificationsRead();
  return useCallback(
    ({ href, notificationId }) => {
      if (notificationId) markRead({ notificationId });
      if (href === FEED_HREF) openTab(href);
      else router.push(href);
    },
    [markRead],
  );
}

/** Opens the screen of a tapped alert, including the one that launched the app. */
export function useAlertNavigation(): void {
  const { pushService } = useServices();
  const openNotification = useOpenNotification();
  // The index route's redirect would replace a screen that opened before it.
  const [group] = useSegments();
  const isSignedInRoute = group !== undefined && group !== '(auth)';

  useEffect(() => {
    if (!isSignedInRoute) return undefined;
    return pushService.onAlertOpen(openNotification);
  }, [isSignedInRoute, pushService, openNotification]);
}
