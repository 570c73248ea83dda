import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfferNotes } from '@/components/offers/OfferNotes';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { useNow } from '@/hooks/use-now';
import { useOffer } from '@/hooks/use-offer';
import { hasErrorCode } from '@/lib/api/api-error';
import { getOfferStage } from '@/lib/offers/offer-stage';

import { OfferAction } from './OfferAction';
import { OfferFacts } from './OfferFacts';
import { OfferHero } from './OfferHero';
import { OfferNoticeBanner } from './OfferNoticeBanner';
import { OfferWarnings } from './OfferWarnings';
import { ShiftConfirmation } from './ShiftConfirmation';

export function OfferDetail({ offerId }: { offerId: string }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const query = useOffer(offerId);
  const isNotFound = hasErrorCode(query.error, 'not_found');
  const offer = isNotFound ? undefined : query.data;

  return (
    <Screen
      onRefresh={() => query.refetch()}
      header={
        <ScreenHeader
          variant="back"
          fallbackHref="/offers"
          eyebrow={offer && t(`common.offerType.${offer.type}`)}
          title={offer?.department ?? t('offers.detail.title')}
        />
      }
      footer={
        offer && (
          <OfferAction
            offer={offer}
            now={now}
            isCurrent={query.isFetchedAfterMount && !query.isError}
            hasRefreshFailed={query.isError}
          />
        )
      }
    >
      {isNotFound ? (
        <EmptyState
          icon={SearchX}
          title={t('offers.detail.goneTitle')}
          message={t('offers.detail.goneMessage')}
          action={{
            label: t('offers.detail.seeOffers'),
            onPress: () => router.dismissTo('/offers'),
          }}
        />
      ) : (
        <QueryState query={query} skeleton={<DetailSkeleton />}>
          {(loadedOffer) => {
            const stage = getOfferStage(loadedOffer, now);
            return (
              <>
                <OfferHero offer={loadedOffer} />
                <OfferNoticeBanner offer={loadedOffer} stage={stage} />
                {(stage === 'open' || stage === 'applied') && <OfferWarnings offer={loadedOffer} />}
                <OfferFacts offer={loadedOffer} stage={stage} />
                <OfferNotes notes={loadedOffer.notes} />
                <ShiftConfirmation offer={loadedOffer} now={now} />
              </>
            );
          }}
        </QueryState>
      )}
    </Screen>
  );
}
