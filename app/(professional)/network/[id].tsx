import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MembershipDetail } from '@/components/networks/MembershipDetail';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { useMembership } from '@/hooks/use-memberships';

export default function NetworkScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMembership(id);
  return (
    <Screen
      header={
        <ScreenHeader
          variant="back"
          fallbackHref="/networks"
          eyebrow={t('networks.title')}
          title={t('networks.detail.title')}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(membership) => <MembershipDetail membership={membership} />}
      </QueryState>
    </Screen>
  );
}
