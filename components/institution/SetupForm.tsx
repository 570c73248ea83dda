import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/form/SubmitButton';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useForm } from '@/hooks/use-form';
import { useSaveInstitution } from '@/hooks/use-institution';
import { useMe } from '@/hooks/use-me';
import { playOutcomeHaptic } from '@/lib/haptics';
import { getInstitutionFormValues, institutionFormSchema } from '@/lib/validation/institution';

import { InstitutionFields } from './InstitutionFields';

export function SetupForm(): ReactElement {
  const { t } = useTranslation();
  const save = useSaveInstitution();
  const form = useForm({
    schema: institutionFormSchema,
    initialValues: getInstitutionFormValues(useMe().data?.displayName),
    onSubmit: async (details) => {
      await save.mutateAsync(details);
      playOutcomeHaptic('success');
    },
  });

  return (
    <Screen
      header={
        <ScreenHeader
          eyebrow={t('institution.setup.eyebrow')}
          title={t('institution.setup.title')}
          actions={
            <IconButton
              icon={Settings}
              label={t('institution.settings')}
              onPress={() => router.push('/settings')}
            />
          }
        />
      }
      footer={<SubmitButton form={form} label={t('institution.setup.submit')} />}
    >
      <OfflineBanner />
      <ListGroup>
        <ListRow
          icon={UserRoundPlus}
          tone="accent"
          title={t('institution.setup.invited')}
          subtitle={t('institution.setup.invitedDetail')}
          onPress={() => router.push('/manager/invitation')}
        />
      </ListGroup>
      <InstitutionFields form={form} />
    </Screen>
  );
}
