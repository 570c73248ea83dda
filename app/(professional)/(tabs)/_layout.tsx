import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Hospital from 'lucide-react-native/icons/hospital';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleTabs } from '@/components/shell/RoleTabs';

export default function ProfessionalTabsLayout(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoleTabs
      tabs={[
        { name: 'offers', label: t('navigation.offers'), icon: BriefcaseMedical },
        { name: 'schedule', label: t('navigation.schedule'), icon: CalendarDays },
        { name: 'networks', label: t('navigation.networks'), icon: Hospital },
        { name: 'profile', label: t('navigation.profile'), icon: CircleUserRound },
      ]}
    />
  );
}
