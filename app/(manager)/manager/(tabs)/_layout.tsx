import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Hospital from 'lucide-react-native/icons/hospital';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleTabs } from '@/components/shell/RoleTabs';
import { useBadges } from '@/hooks/use-badges';

export default function ManagerTabsLayout(): ReactElement {
  const { t } = useTranslation();
  const { pendingMembershipCount, pendingTimesheetCount } = useBadges();
  return (
    <RoleTabs
      tabs={[
        { name: 'offers', label: t('navigation.offers'), icon: BriefcaseMedical },
        {
          name: 'team',
          label: t('navigation.team'),
          icon: UsersRound,
          badgeCount: pendingMembershipCount,
        },
        {
          name: 'hours',
          label: t('navigation.hours'),
          icon: ClipboardCheck,
          badgeCount: pendingTimesheetCount,
        },
        { name: 'institution', label: t('navigation.institution'), icon: Hospital },
      ]}
    />
  );
}
