import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Offer } from '@/lib/api/generated';

import { AnimatedCheck } from './AnimatedCheck';
import { ShiftSummary } from './ShiftSummary';

/** Opens when the shift becomes confirmed on screen, by instant booking or by a manager. */
export function ShiftConfirmation({ offer, now }: { offer: Offer; now: number }): ReactElement {
  const { t } = useTranslation();
  const isConfirmed = offer.applicationStatus === 'selected';
  const [isAcknowledged, setIsAcknowledged] = useState(isConfirmed);
  if (isAcknowledged && !isConfirmed) setIsAcknowledged(false);

  return (
    <Sheet
      visible={isConfirmed && !isAcknowledged && now < Date.parse(offer.start)}
      onClose={() => setIsAcknowledged(true)}
      title={t('offers.confirmation.title')}
      titleAlign="center"
      footer={
        <>
          <Button label={t('common.done')} onPress={() => setIsAcknowledged(true)} />
          <Button
            variant="secondary"
            label={t('offers.confirmation.seeSchedule')}
            onPress={() => {
              setIsAcknowledged(true);
              router.dismissTo('/schedule');
            }}
          />
        </>
      }
    >
      <AnimatedCheck />
      <Text color="onSurfaceVariant" align="center">
        {t('offers.confirmation.message')}
      </Text>
      <ShiftSummary offer={offer} />
    </Sheet>
  );
}
