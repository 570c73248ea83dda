import type { inbox as en } from '../en/inbox';

export const inbox: typeof en = {
  title: 'Notifications',
  buttonWithUnread_one: 'Notifications, {{count}} non lue',
  buttonWithUnread_other: 'Notifications, {{count}} non lues',
  unreadCount_one: '{{count}} non lue',
  unreadCount_other: '{{count}} non lues',
  eyebrow: 'Boîte de réception',
  unread: 'Non lue',
  markRead: 'Marquer comme lue',
  markAllRead: 'Tout marquer comme lu',
  markedAllRead: 'Tout est marqué comme lu',
  empty: {
    title: 'Aucune notification',
    professional: 'Les nouvelles offres et les réponses à vos candidatures apparaîtront ici.',
    manager: 'Les demandes, les candidatures et les annulations apparaîtront ici.',
    action: 'Voir les offres',
  },
  channels: { updates: 'Offres et vacations', reminders: 'Rappels de vacation' },
  reminder: {
    title: '{{day}} à {{time}} : votre vacation',
    body: '{{department}} · {{institution}}',
  },
};
