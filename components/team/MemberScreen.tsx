import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getVisibleData, QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { useMembership } from '@/hooks/use-memberships';
import { useToast } from '@/hooks/use-toast';
import { formatFullName } from '@/lib/format/names';
import { navigateBack } from '@/lib/navigation';

import { MemberProfile } from './MemberProfile';
import { RemoveMemberButton } from './RemoveMemberButton';
import { RequestActions } from './RequestActions';

export function MemberScreen({ membershipId }: { membershipId: string }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const query = useMembership(membershipId);
  const { status, member } = getVisibleData(query) ?? {};
  const isRequest = status === 'pending' || status === 'refused';
  const actionProps = {
    membershipId,
    name: member ? formatFullName(member) : '',
    onDone: (message: string): void => {
      showSuccess(message);
      navigateBack('/manager/team');
    },
  };

  return (
    <Screen
      header={
        <ScreenHeader
          variant="back"
          fallbackHref="/manager/team"
          eyebrow={t('team.title')}
          title={t(isRequest ? 'team.requestTitle' : 'team.memberTitle')}
        />
      }
      onRefresh={() => query.refetch()}
      footer={status === 'pending' && <RequestActions {...actionProps} />}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(membership) => member && <MemberProfile membership={membership} member={member} />}
      </QueryState>
      {status === 'accepted' && <RemoveMemberButton {...actionProps} />}
    </Screen>
  );
}
