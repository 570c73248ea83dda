import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { usePublishOffer } from '@/hooks/use-managed-offers';
import { useToast } from '@/hooks/use-toast';
import type { Offer } from '@/lib/api/generated';

export function DraftActions({ offer, now }: { offer: Offer; now: number }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const publication = usePublishOffer(offer.id);
  const hasStarted = Date.parse(offer.start) <= now;

  async function publishOffer(): Promise<void> {
    await publication.mutateAsync();
    showSuccess(t('managerOffers.published'));
  }

  return (
    <>
      {hasStarted ? (
        <Banner tone="warning" message={t('managerOffers.detail.draftStarted')} />
      ) : (
        <ErrorBanner error={publication.error} />
      )}
      <ButtonPair
        secondary={{
          label: t('common.edit'),
          onPress: () => router.push(`/manager/offer/${offer.id}/edit`),
        }}
        primary={{
          label: t('managerOffers.publish'),
          disabled: hasStarted,
          requiresNetwork: true,
          onPress: publishOffer,
        }}
      />
    </>
  );
}
