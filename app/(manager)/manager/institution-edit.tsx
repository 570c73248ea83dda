import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditInstitutionForm } from '@/components/institution/EditInstitutionForm';
import { QueryFallback } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { FormSkeleton } from '@/components/ui/Skeleton';
import { useInstitution } from '@/hooks/use-institution';
import { useMe } from '@/hooks/use-me';

export default function EditInstitutionScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useInstitution();
  const institutionName = useMe().data?.institutionName;
  if (!query.isEnabled) return <Redirect href="/manager/setup" />;

  const header = (
    <ScreenHeader
      variant="back"
      fallbackHref="/manager/institution"
      eyebrow={institutionName}
      title={t('institution.edit.title')}
    />
  );
  if (query.data) return <EditInstitutionForm header={header} institution={query.data} />;
  return (
    <Screen header={header}>
      <QueryFallback query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
