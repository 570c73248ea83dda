import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ManagedOfferScreen } from '@/components/manager-offers/ManagedOfferScreen';

export default function ManagedOfferRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ManagedOfferScreen key={id} offerId={id} />;
}
