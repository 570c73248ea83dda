import type { ReactElement } from 'react';

import { OfferFeed } from '@/components/offers/feed/OfferFeed';
import { RemainingSteps } from '@/components/offers/feed/RemainingSteps';
import { useMe } from '@/hooks/use-me';

export default function OffersScreen(): ReactElement {
  const me = useMe();
  const onboarding = me.data?.onboarding;
  if (onboarding && !onboarding.hasAcceptedMembership) {
    return <RemainingSteps onboarding={onboarding} onRefresh={() => me.refetch()} />;
  }
  return <OfferFeed />;
}
