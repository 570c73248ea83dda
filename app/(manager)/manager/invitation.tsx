import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButton } from '@/components/form/SubmitButton';
import { DisplayNameField } from '@/components/institution/InstitutionFields';
import { CodeField } from '@/components/networks/CodeField';
import { Card } from '@/components/ui/Card';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useInvitationForm } from '@/hooks/use-invitation-form';

export default function InvitationScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useInvitationForm();

  return (
    <Screen
      header={
        <ScreenHeader
          variant="back"
          fallbackHref="/manager/setup"
          eyebrow={t('institution.managers.title')}
          title={t('institution.invitation.title')}
        />
      }
      footer={<SubmitButton form={form} label={t('institution.invitation.submit')} />}
    >
      <OfflineBanner />
      <Card>
        <Text color="onSurfaceVariant">{t('institution.invitation.explanation')}</Text>
        <CodeField
          autoFocus
          field={form.getField('code')}
          label={t('institution.managers.invitationCode')}
        />
        <DisplayNameField field={form.getField('displayName')} onSubmitEditing={form.submit} />
      </Card>
      <DiscardGuard form={form} />
    </Screen>
  );
}
