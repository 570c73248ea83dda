import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InstitutionOverview } from '@/components/institution/InstitutionOverview';
import { InboxButton } from '@/components/notifications/InboxButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { useInstitution } from '@/hooks/use-institution';
import { useMe } from '@/hooks/use-me';

export default function InstitutionScreen(): ReactElement {
  const { t } = useTranslation();
  const institutionName = useMe().data?.institutionName;
  const query = useInstitution();
  return (
    <Screen
      header={
        <ScreenHeader
          eyebrow={institutionName}
          title={t('institution.title')}
          actions={<InboxButton />}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(institution) => <InstitutionOverview institution={institution} />}
      </QueryState>
      <ListGroup>
        <ListRow
          icon={Settings}
          title={t('institution.settings')}
          subtitle={t('institution.settingsDetail')}
          onPress={() => router.push('/settings')}
        />
      </ListGroup>
    </Screen>
  );
}
