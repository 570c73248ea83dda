import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/form/SubmitButton';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useProfileForm } from '@/hooks/use-profile-form';

export default function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useProfileForm(undefined, () => {
    // The tabs go under Documents, so that Back leads into the app and not to this form.
    router.replace('/offers');
    router.push('/documents');
  });
  return (
    <Screen
      header={
        <ScreenHeader
          eyebrow={t('profile.setup.eyebrow')}
          title={t('profile.setup.title')}
          actions={
            <IconButton
              icon={Settings}
              label={t('settings.title')}
              onPress={() => router.push('/settings')}
            />
          }
        />
      }
      footer={<SubmitButton form={form} label={t('common.save')} disabled={!form.isValid} />}
      footerCaption={t(form.isValid ? 'profile.setup.next' : 'profile.setup.incomplete')}
    >
      <OfflineBanner />
      <Text color="onSurfaceVariant">{t('profile.setup.explanation')}</Text>
      <ProfileFields form={form} />
    </Screen>
  );
}
