import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Offer, RestGap } from '@/lib/api/generated';
import { formatDuration } from '@/lib/format/durations';
import { getWallTime } from '@/lib/format/wall-clock';

export function OfferWarnings({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isOnline = useIsOnline();
  const { restDetails, warnings } = offer;

  function formatRestGap(side: 'Before' | 'After', gap: RestGap): string {
    return t(`offers.warnings.${gap.restMinutes === 0 ? 'noRest' : 'rest'}${side}`, {
      duration: formatDuration(gap.restMinutes),
      time: getWallTime(gap.adjacentShiftAt),
      day: formatDate(gap.adjacentShiftAt, 'weekdayLong'),
    });
  }

  if (offer.hasShiftOverlap) {
    return (
      <Banner
        tone="danger"
        icon={CalendarX}
        message={t('offers.warnings.overlap')}
        action={{
          label: t('offers.warnings.seeSchedule'),
          onPress: () => router.dismissTo('/schedule'),
        }}
      />
    );
  }

  return (
    <>
      {!isOnline && warnings === undefined && (
        <Banner tone="neutral" message={t('offers.warnings.unchecked')} />
      )}
      {restDetails?.restBefore && (
        <Banner tone="warning" message={formatRestGap('Before', restDetails.restBefore)} />
      )}
      {restDetails?.restAfter && (
        <Banner tone="warning" message={formatRestGap('After', restDetails.restAfter)} />
      )}
      {restDetails?.weeklyMinutes !== undefined && (
        <Banner
          tone="warning"
          message={t('offers.warnings.weeklyHours', {
            duration: formatDuration(restDetails.weeklyMinutes),
            limit: formatDuration(restDetails.maximumWeeklyMinutes),
          })}
        />
      )}
      {warnings?.includes('document_expired') && (
        <Banner
          tone="warning"
          message={t('offers.warnings.documentExpired')}
          action={{
            label: t('offers.warnings.seeDocuments'),
            onPress: () => router.push('/documents'),
          }}
        />
      )}
    </>
  );
}
