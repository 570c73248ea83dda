import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewOfferForm } from '@/components/offer-form/NewOfferForm';
import { InstitutionLoader, OfferLoader } from '@/components/offer-form/OfferFormLoader';

export default function NewOfferRoute(): ReactElement {
  const { t } = useTranslation();
  const { sourceId } = useLocalSearchParams<{ sourceId?: string }>();
  const title = t('managerOffers.newOffer');
  return (
    <InstitutionLoader title={title}>
      {(institution) =>
        sourceId ? (
          <OfferLoader title={title} offerId={sourceId}>
            {(offer) => <NewOfferForm institution={institution} sourceOffer={offer} />}
          </OfferLoader>
        ) : (
          <NewOfferForm institution={institution} />
        )
      }
    </InstitutionLoader>
  );
}
