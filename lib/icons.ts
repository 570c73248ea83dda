import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import FileBadge from 'lucide-react-native/icons/file-badge';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hospital from 'lucide-react-native/icons/hospital';
import HouseHeart from 'lucide-react-native/icons/house-heart';
import IdCard from 'lucide-react-native/icons/id-card';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Syringe from 'lucide-react-native/icons/syringe';

import type { DocumentType, InstitutionKind } from '@/lib/api/generated';
import type { DayPeriod } from '@/lib/format/wall-clock';

export const institutionKindIcons: Record<InstitutionKind, LucideIcon> = {
  hospital: Hospital,
  clinic: Hospital,
  nursing_home: HouseHeart,
  other: Building2,
};

export const documentTypeIcons: Record<DocumentType, LucideIcon> = {
  id_card: IdCard,
  diploma: GraduationCap,
  licence: FileBadge,
  vaccination: Syringe,
  other: FileText,
};

export const dayPeriodIcons: Record<DayPeriod, LucideIcon> = {
  morning: Sunrise,
  day: Sun,
  night: Moon,
};
