import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApplicantList } from '@/components/applicants/ApplicantList';
import { Banner } from '@/components/ui/Banner';
import { getVisibleData, QueryFallback, StaleNotice } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { useNow } from '@/hooks/use-now';
import { useOffer } from '@/hooks/use-offer';

import { DraftActions } from './DraftActions';
import { ManagedOfferHero } from './ManagedOfferHero';
import { OfferHistory } from './OfferHistory';
import { OfferMenu } from './OfferMenu';
import { OfferTerms } from './OfferTerms';

export function ManagedOfferScreen({ offerId }: { offerId: string }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const query = useOffer(offerId);
  const offer = getVisibleData(query);
  const isPublished = offer !== undefined && offer.status !== 'draft';
  const header = (
    <ScreenHeader
      variant="back"
      fallbackHref="/manager/offers"
      eyebrow={offer?.department}
      title={t(isPublished ? 'managerOffers.detail.applicants' : 'managerOffers.detail.offer')}
      actions={offer && <OfferMenu offer={offer} now={now} />}
    />
  );

  if (!offer) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }
  if (!isPublished) {
    return (
      <Screen
        header={header}
        onRefresh={() => query.refetch()}
        footer={<DraftActions offer={offer} now={now} />}
      >
        <StaleNotice query={query} />
        <ManagedOfferHero offer={offer} now={now} />
        <Banner message={t('managerOffers.detail.draftNotice')} />
        <OfferTerms offer={offer} now={now} />
      </Screen>
    );
  }
  return (
    <Screen scroll={false} header={header}>
      <ApplicantList
        offer={offer}
        now={now}
        header={<ManagedOfferHero offer={offer} now={now} />}
        footer={
          <>
            <OfferTerms offer={offer} now={now} />
            <OfferHistory offerId={offer.id} />
          </>
        }
      />
    </Screen>
  );
}
