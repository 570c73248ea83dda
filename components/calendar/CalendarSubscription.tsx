import { openURL } from 'expo-linking';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { useCalendarFeed, useCreateCalendarFeed } from '@/hooks/use-calendar-feed';
import { useFormat } from '@/hooks/use-format';
import { useToast } from '@/hooks/use-toast';

import { CalendarLinkActions } from './CalendarLinkActions';
import { CalendarLinkCard } from './CalendarLinkCard';

export function CalendarSubscription(): ReactElement {
  const { t } = useTranslation();
  const { formatMoment } = useFormat();
  const { showSuccess, showError } = useToast();
  const feed = useCalendarFeed();
  const creation = useCreateCalendarFeed();
  const [url, setUrl] = useState<string>();

  async function createLink(): Promise<void> {
    setUrl((await creation.mutateAsync()).url);
    showSuccess(t('schedule.calendar.created'));
  }

  function renderFooter(): ReactElement | undefined {
    if (url) {
      return (
        <Button
          icon={CalendarPlus}
          label={t('schedule.calendar.subscribe')}
          onPress={() =>
            openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
              showError(t('schedule.calendar.noCalendarApp')),
            )
          }
        />
      );
    }
    if (feed.data?.active !== false && !creation.isPending) return undefined;
    return (
      <Button
        icon={Link}
        label={t('schedule.calendar.create')}
        requiresNetwork
        loading={creation.isPending}
        onPress={() => createLink().catch(showError)}
      />
    );
  }

  return (
    <Screen
      footer={renderFooter()}
      header={
        <ScreenHeader
          variant="back"
          fallbackHref="/schedule"
          eyebrow={t('schedule.title')}
          title={t('schedule.calendar.title')}
        />
      }
    >
      <QueryState query={feed} skeleton={<DetailSkeleton />}>
        {({ active, createdAt }) => (
          <>
            <HeroCard
              titleVariant="titleSmall"
              title={t(active ? 'schedule.calendar.activeTitle' : 'schedule.calendar.introTitle')}
              subtitle={
                active && createdAt
                  ? t('schedule.calendar.createdAt', { time: formatMoment(createdAt) })
                  : t('schedule.calendar.introMessage')
              }
            />
            {url ? <CalendarLinkCard url={url} /> : <CalendarFacts />}
            {active && (
              <CalendarLinkActions onReplace={createLink} onRevoked={() => setUrl(undefined)} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const facts = [
  { name: 'updates', icon: RefreshCw },
  { name: 'privacy', icon: Lock },
  { name: 'revocation', icon: ShieldOff },
] as const;

function CalendarFacts(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {facts.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`schedule.calendar.${name}.title`)}
          subtitle={t(`schedule.calendar.${name}.message`)}
        />
      ))}
    </ListGroup>
  );
}
