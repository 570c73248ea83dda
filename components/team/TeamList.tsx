import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useJoinRequests, useMembers, type MemberFilters } from '@/hooks/use-members';

import { JoinRequests } from './JoinRequests';
import { MemberFilterBar } from './MemberFilterBar';
import { MemberRow } from './MemberRow';

export function TeamList(): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<MemberFilters>({});
  const search = useDebouncedValue(filters.search?.trim() || undefined);
  const appliedFilters = { ...filters, search };
  const members = useMembers(appliedFilters);
  const requests = useJoinRequests(appliedFilters);
  const isFiltered = Object.values(appliedFilters).some(Boolean) || members.isPlaceholderData;

  const noMatches = (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('team.noMatches.title')}
      message={t('team.noMatches.message')}
      action={{
        label: t('team.noMatches.action'),
        variant: 'secondary',
        onPress: () => setFilters({}),
      }}
    />
  );
  const noMembers = (
    <EmptyState
      icon={UsersRound}
      title={t('team.empty.title')}
      message={t('team.empty.message')}
      action={{
        label: t('team.empty.action'),
        onPress: () => router.navigate('/manager/institution'),
      }}
    />
  );

  return (
    <PagedList
      variant="grouped"
      query={members}
      ItemComponent={MemberRow}
      onRefresh={() => Promise.all([members.refetch(), requests.refetch()])}
      section={{
        getKey: () => 'members',
        getTitle: () => t('team.members'),
        getDetail: (items) => t('team.memberCount', { count: items.length }),
      }}
      header={
        <>
          <MemberFilterBar filters={filters} onChange={setFilters} />
          <JoinRequests query={requests} showsError={!members.isError} />
        </>
      }
      empty={isFiltered ? noMatches : noMembers}
    />
  );
}
