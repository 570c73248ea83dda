import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { Offer } from '@/lib/api/generated';
import { getOfferNotice, type OfferNotice, type OfferStage } from '@/lib/offers/offer-stage';
import type { Tone } from '@/lib/theme';

const appearances: Record<OfferNotice, { tone: Tone; icon?: LucideIcon }> = {
  applied: { tone: 'accent', icon: Clock },
  confirmed: { tone: 'success' },
  completed: { tone: 'success' },
  reopened: { tone: 'accent' },
  notSelected: { tone: 'neutral' },
  withdrawn: { tone: 'neutral' },
  filled: { tone: 'neutral' },
  started: { tone: 'neutral' },
  seatCancelled: { tone: 'danger' },
  offerCancelled: { tone: 'danger' },
};

interface OfferNoticeBannerProps {
  offer: Offer;
  stage: OfferStage;
}

export function OfferNoticeBanner({ offer, stage }: OfferNoticeBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const notice = getOfferNotice(offer, stage);
  if (!notice) return null;
  return <Banner {...appearances[notice]} message={t(`offers.notices.${notice}`)} />;
}
