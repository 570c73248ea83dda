import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { InfiniteList } from '@/hooks/use-infinite-list';
import type { Membership } from '@/lib/api/generated';

import { MemberRow } from './MemberRow';

const MemoizedMemberRow = memo(MemberRow);

interface JoinRequestsProps {
  query: InfiniteList<Membership>;
  /** False when the list of members reports a failure of its own. */
  showsError: boolean;
}

export function JoinRequests({ query, showsError }: JoinRequestsProps): ReactElement {
  const { t } = useTranslation();
  const requests = query.data ?? [];
  return (
    <>
      {query.isError && showsError && (
        <Banner
          tone="warning"
          message={t('team.requestsFailed')}
          action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        />
      )}
      {requests.length > 0 && (
        <>
          <SectionHeader title={t('team.requests')} detail={t('team.requestsHint')} />
          <ListGroup>
            {requests.map((request) => (
              <MemoizedMemberRow key={request.id} item={request} />
            ))}
            {query.hasNextPage && (
              <Button
                variant="link"
                label={t('team.moreRequests')}
                onPress={() => query.fetchNextPage()}
              />
            )}
          </ListGroup>
        </>
      )}
    </>
  );
}
