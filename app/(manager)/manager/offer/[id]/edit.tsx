import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditOfferForm } from '@/components/offer-form/EditOfferForm';
import { InstitutionLoader, OfferLoader } from '@/components/offer-form/OfferFormLoader';

export default function EditOfferRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = t('managerOffers.editOffer');
  return (
    <InstitutionLoader title={title}>
      {(institution) => (
        <OfferLoader key={id} title={title} offerId={id}>
          {(offer) => <EditOfferForm institution={institution} offer={offer} />}
        </OfferLoader>
      )}
    </InstitutionLoader>
  );
}
