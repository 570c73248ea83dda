import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OfferDetail } from '@/components/offers/detail/OfferDetail';

export default function OfferScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OfferDetail key={id} offerId={id} />;
}
