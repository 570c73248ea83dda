import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteManagerButton } from '@/components/institution/InviteManagerButton';
import { ManagerList } from '@/components/institution/ManagerList';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useManagers } from '@/hooks/use-managers';
import { useMe } from '@/hooks/use-me';

export default function CoManagersScreen(): ReactElement {
  const { t } = useTranslation();
  const { institutionId, institutionName = '' } = useMe().data ?? {};
  const query = useManagers(institutionId);
  if (!institutionId) return <Redirect href="/manager/setup" />;

  return (
    <Screen
      header={
        <ScreenHeader
          variant="back"
          fallbackHref="/manager/institution"
          eyebrow={institutionName}
          title={t('institution.managers.title')}
        />
      }
      footer={
        <InviteManagerButton institutionId={institutionId} institutionName={institutionName} />
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(managers) => <ManagerList institutionId={institutionId} managers={managers} />}
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('institution.managers.showMore')}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Screen>
  );
}
