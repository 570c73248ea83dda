import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ManagerTabScreen } from '@/components/manager-offers/ManagerTabScreen';
import { TeamList } from '@/components/team/TeamList';

export default function TeamRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <ManagerTabScreen title={t('team.title')}>
      <TeamList />
    </ManagerTabScreen>
  );
}
