import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import History from 'lucide-react-native/icons/history';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';

import type { Tone } from '@/lib/theme';

export interface StatusAppearance {
  labelKey: ParseKeys;
  tone: Tone;
  icon: LucideIcon;
}

/** How every status looks, by resource and API value. */
export const statuses = {
  offer: {
    draft: { labelKey: 'common.offerStatus.draft', tone: 'neutral', icon: Pencil },
    open: { labelKey: 'common.offerStatus.open', tone: 'accent', icon: CircleDot },
    filled: { labelKey: 'common.offerStatus.filled', tone: 'success', icon: CircleCheck },
    cancelled: { labelKey: 'common.offerStatus.cancelled', tone: 'danger', icon: Ban },
    past: { labelKey: 'common.offerStatus.past', tone: 'neutral', icon: History },
  },
  application: {
    applied: { labelKey: 'common.applicationStatus.applied', tone: 'accent', icon: Clock },
    selected: { labelKey: 'common.applicationStatus.selected', tone: 'success', icon: CircleCheck },
    not_selected: {
      labelKey: 'common.applicationStatus.not_selected',
      tone: 'neutral',
      icon: CircleMinus,
    },
    withdrawn: { labelKey: 'common.applicationStatus.withdrawn', tone: 'neutral', icon: Undo2 },
    cancelled: { labelKey: 'common.applicationStatus.cancelled', tone: 'danger', icon: Ban },
  },
  membership: {
    pending: { labelKey: 'common.membershipStatus.pending', tone: 'warning', icon: Clock },
    accepted: { labelKey: 'common.membershipStatus.accepted', tone: 'success', icon: CircleCheck },
    refused: { labelKey: 'common.membershipStatus.refused', tone: 'danger', icon: CircleX },
    left: { labelKey: 'common.membershipStatus.left', tone: 'neutral', icon: LogOut },
  },
  document: {
    uploaded: { labelKey: 'common.documentStatus.uploaded', tone: 'success', icon: CircleCheck },
    expiring: { labelKey: 'common.documentStatus.expiring', tone: 'warning', icon: Clock },
    expired: { labelKey: 'common.documentStatus.expired', tone: 'danger', icon: CircleAlert },
  },
  timesheet: {
    pending: { labelKey: 'common.timesheetStatus.pending', tone: 'warning', icon: Clock },
    approved: { labelKey: 'common.timesheetStatus.approved', tone: 'success', icon: CircleCheck },
    no_show: { labelKey: 'common.timesheetStatus.no_show', tone: 'danger', icon: UserX },
  },
} satisfies Record<string, Record<string, StatusAppearance>>;
