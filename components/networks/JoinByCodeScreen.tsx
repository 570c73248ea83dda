import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormError } from '@/components/form/FormError';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/use-form';
import { useFindInstitutionByCode } from '@/hooks/use-institution';
import { useMissingPrerequisite } from '@/hooks/use-missing-prerequisite';
import { joinCodeFormSchema } from '@/lib/validation/institution';

import { CodeField } from './CodeField';
import { JoinRequestSheet } from './JoinRequestSheet';
import { PrerequisiteBanner } from './PrerequisiteBanner';

export function JoinByCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const prerequisite = useMissingPrerequisite();
  const lookup = useFindInstitutionByCode();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const form = useForm({
    schema: joinCodeFormSchema,
    initialValues: { code: '' },
    fieldByErrorCode: { unknown_join_code: 'code' },
    onSubmit: async ({ code }) => {
      await lookup.mutateAsync(code);
      setIsSheetVisible(true);
    },
  });
  const codeField = form.getField('code');

  return (
    <Screen
      header={
        <ScreenHeader
          variant="back"
          fallbackHref="/networks"
          eyebrow={t('networks.title')}
          title={t('networks.join.title')}
        />
      }
      footer={
        <>
          {!codeField.error && <FormError form={form} />}
          <Button
            requiresNetwork
            label={t('networks.join.submit')}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <OfflineBanner />
      {prerequisite && <PrerequisiteBanner prerequisite={prerequisite} />}
      <Card>
        <Text color="onSurfaceVariant">{t('networks.join.explanation')}</Text>
        <CodeField
          autoFocus
          field={codeField}
          label={t('networks.join.label')}
          hint={t('networks.join.hint')}
          onSubmitEditing={form.submit}
        />
      </Card>
      <Button
        variant="link"
        label={t('networks.join.noCode')}
        onPress={() => router.replace('/nearby')}
      />
      {lookup.isSuccess && (
        <JoinRequestSheet
          visible={isSheetVisible}
          institution={lookup.data}
          joinCode={lookup.variables}
          onClose={() => setIsSheetVisible(false)}
          onRequested={() => router.dismissTo('/networks')}
        />
      )}
    </Screen>
  );
}
