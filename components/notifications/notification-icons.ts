import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileX from 'lucide-react-native/icons/file-x';
import Hand from 'lucide-react-native/icons/hand';
import Hospital from 'lucide-react-native/icons/hospital';
import Repeat from 'lucide-react-native/icons/repeat';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Zap from 'lucide-react-native/icons/zap';

import type { NotificationType } from '@/lib/api/generated';
import type { Tone } from '@/lib/theme';

export const notificationIcons: Record<NotificationType, { icon: LucideIcon; tone: Tone }> = {
  offer_published: { icon: BriefcaseMedical, tone: 'accent' },
  series_published: { icon: Repeat, tone: 'accent' },
  seat_reopened: { icon: BriefcaseMedical, tone: 'accent' },
  offer_updated: { icon: CalendarClock, tone: 'warning' },
  offer_cancelled: { icon: CalendarX, tone: 'danger' },
  offer_unfilled: { icon: AlarmClock, tone: 'warning' },
  application_received: { icon: Hand, tone: 'accent' },
  application_selected: { icon: CalendarCheck, tone: 'success' },
  application_not_selected: { icon: CircleMinus, tone: 'neutral' },
  application_cancelled: { icon: CalendarX, tone: 'danger' },
  seat_booked: { icon: Zap, tone: 'success' },
  seat_released: { icon: CalendarX, tone: 'danger' },
  membership_requested: { icon: UserPlus, tone: 'accent' },
  membership_decided: { icon: Hospital, tone: 'accent' },
  membership_removed: { icon: UserMinus, tone: 'neutral' },
  document_expiring: { icon: FileClock, tone: 'warning' },
  document_expired: { icon: FileX, tone: 'danger' },
  timesheet_decided: { icon: ClipboardCheck, tone: 'accent' },
};
