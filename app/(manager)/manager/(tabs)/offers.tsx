import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ManagedOfferList } from '@/components/manager-offers/ManagedOfferList';
import { ManagerTabScreen } from '@/components/manager-offers/ManagerTabScreen';
import { FloatingButton } from '@/components/ui/FloatingButton';

export default function ManagedOffersRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <ManagerTabScreen
      title={t('managerOffers.title')}
      floatingButton={
        <FloatingButton
          icon={Plus}
          label={t('managerOffers.newOffer')}
          onPress={() => router.push('/manager/offer/new')}
        />
      }
    >
      <ManagedOfferList />
    </ManagerTabScreen>
  );
}
