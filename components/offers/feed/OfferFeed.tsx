import { router } from 'expo-router';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InboxButton } from '@/components/notifications/InboxButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useFeed, useFeedCount, useFeedQuery } from '@/hooks/use-feed';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { getWallDate } from '@/lib/format/wall-clock';
import { useFeedFiltersStore } from '@/lib/stores/feed-filters-store';

import { FeedFilterChips } from './FeedFilterChips';
import { OfferCard } from './OfferCard';

export function OfferFeed(): ReactElement {
  const { t } = useTranslation();
  const { formatDayLabel } = useFormat();
  const now = useNow();
  const query = useFeedQuery(now);
  const feed = useFeed(query);
  const feedCount = useFeedCount(query);
  const isFiltered = Object.values(query).some(Boolean);
  // The blank eyebrow keeps the title in position until the count has loaded.
  const eyebrow = feedCount.data
    ? t(isFiltered ? 'offers.matchCount' : 'offers.openCount', { count: feedCount.data.count })
    : '\u00A0';

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader eyebrow={eyebrow} title={t('offers.title')} actions={<InboxButton />} />
      }
    >
      <PagedList
        query={feed}
        ItemComponent={OfferCard}
        header={<FeedFilterChips />}
        section={{
          getKey: (offer) => getWallDate(offer.start),
          getTitle: (offer) => formatDayLabel(offer.start, now),
          getDetail: ({ length }) =>
            length > 1 ? t('offers.offerCount', { count: length }) : undefined,
        }}
        empty={isFiltered ? <NoMatchState /> : <NoOfferState />}
        onRefresh={() => Promise.all([feed.refetch(), feedCount.refetch()])}
      />
    </Screen>
  );
}

function NoMatchState(): ReactElement {
  const { t } = useTranslation();
  const replaceFilters = useFeedFiltersStore((state) => state.replaceFilters);
  return (
    <EmptyState
      icon={SearchX}
      title={t('offers.empty.filteredTitle')}
      message={t('offers.empty.filteredMessage')}
      action={{ label: t('offers.empty.filteredAction'), onPress: () => replaceFilters({}) }}
    />
  );
}

function NoOfferState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={BriefcaseMedical}
      title={t('offers.empty.title')}
      message={t('offers.empty.message')}
      action={{
        label: t('offers.empty.action'),
        variant: 'secondary',
        onPress: () => router.navigate('/networks'),
      }}
    />
  );
}
