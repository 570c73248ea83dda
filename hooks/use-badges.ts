import { useQuery } from '@tanstack/react-query';

import type { Badges } from '@/lib/api/generated';
import { getBadgesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

const noBadges: Badges = {
  unreadNotificationCount: 0,
  pendingMembershipCount: 0,
  pendingTimesheetCount: 0,
};

export function useBadges(): Badges {
  return useQuery(getBadgesOptions()).data ?? noBadges;
}
