import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '@/components/ui/HeroCard';
import { useFormat } from '@/hooks/use-format';
import { useNextShift } from '@/hooks/use-schedule';
import { formatDuration } from '@/lib/format/durations';
import { formatTimeRange, getMinutesUntil } from '@/lib/format/wall-clock';

const COUNTDOWN_MINUTES = 24 * 60;

export function NextShiftCard({ now }: { now: number }): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const shift = useNextShift(now);
  if (!shift) return null;

  const minutesToStart = getMinutesUntil(shift.start, now);
  const isRunning = minutesToStart <= 0;
  const countdown = isRunning
    ? t('schedule.next.endsIn', { duration: formatDuration(getMinutesUntil(shift.end, now)) })
    : t('schedule.next.startsIn', { duration: formatDuration(minutesToStart) });
  return (
    <HeroCard
      eyebrow={t(isRunning ? 'schedule.next.running' : 'schedule.next.upcoming')}
      title={minutesToStart < COUNTDOWN_MINUTES ? countdown : formatRelativeDay(shift.start, now)}
      titleVariant="time"
      subtitle={`${formatTimeRange(shift.start, shift.end)} · ${shift.department}\n${shift.institutionName}`}
      onPress={() => router.push(`/offer/${shift.id}`)}
    />
  );
}
