import { format } from 'date-fns/format';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDisplaySize } from '@/hooks/use-display-size';
import { useIsOnline } from '@/hooks/use-is-online';
import { useMe } from '@/hooks/use-me';
import { useMarkNotificationsRead, useOpenNotification } from '@/hooks/use-notifications';
import { useToast } from '@/hooks/use-toast';
import type { Notification } from '@/lib/api/generated';
import { getNotificationTarget } from '@/lib/notifications/notification-target';
import { createStyles, radius, sizes, spacing } from '@/lib/theme';

import { notificationIcons } from './notification-icons';

export function NotificationRow({ item: notification }: { item: Notification }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { hasLargeText } = useDisplaySize();
  const role = useMe().data?.role ?? 'professional';
  const openNotification = useOpenNotification();
  const markRead = useMarkNotificationsRead();

  const { id, type, title, body, createdAt, readAt } = notification;
  const isUnread = !readAt;
  const time = format(new Date(createdAt), 'HH:mm');

  return (
    <SwipeableRow
      // A recycled cell would otherwise keep another notification's open swipe.
      key={id}
      enabled={isUnread && isOnline}
      action={{
        label: t('inbox.markRead'),
        icon: Check,
        tone: 'accent',
        onPress: () => markRead.mutate({ notificationId: id }, { onError: toast.showError }),
      }}
    >
      <Touchable
        aria-label={[isUnread && t('inbox.unread'), title, body, time].filter(Boolean).join(', ')}
        onPress={() => openNotification(getNotificationTarget(notification, role))}
        style={styles.row}
      >
        {!hasLargeText && <IconTile {...notificationIcons[type]} />}
        <Column gap="xxs" fill>
          <Row align="flex-start" justify="space-between">
            <Text variant="label" weight={isUnread ? 'bold' : 'medium'}>
              {title}
            </Text>
            <Row gap="xs" style={styles.time}>
              {isUnread && <View style={styles.unreadDot} />}
              <Text variant="caption" color={isUnread ? 'accent' : 'onSurfaceMuted'} tabular>
                {time}
              </Text>
            </Row>
          </Row>
          <Text variant="bodySmall" color={isUnread ? 'onSurfaceVariant' : 'onSurfaceMuted'}>
            {body}
          </Text>
        </Column>
      </Touchable>
    </SwipeableRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  time: { paddingTop: spacing.xxs },
  unreadDot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colors.accent },
}));
