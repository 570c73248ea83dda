import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormError } from '@/components/form/FormError';
import { PasswordField } from '@/components/form/PasswordField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Column } from '@/components/ui/Stack';
import { useSignIn } from '@/hooks/use-account';
import { useForm } from '@/hooks/use-form';
import { useToast } from '@/hooks/use-toast';
import { useServices } from '@/lib/services/services-context';
import { emptyCredentials, useCredentialsDraftStore } from '@/lib/stores/credentials-draft-store';
import { useSessionStore } from '@/lib/stores/session-store';
import { radius, spacing } from '@/lib/theme';
import { signInSchema } from '@/lib/validation/account';

import { EmailField } from './CredentialFields';
import { LanguageSwitch } from './LanguageSwitch';

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const { SignInAccessory } = useServices();
  const { showError } = useToast();
  const hasSessionExpired = useSessionStore((state) => state.endReason === 'expired');
  const signIn = useSignIn();
  const form = useForm({
    schema: signInSchema,
    initialValues: emptyCredentials,
    onSubmit: signIn.mutateAsync,
  });

  function openSignUp(): void {
    useCredentialsDraftStore.setState(form.values);
    router.push('/sign-up');
  }

  return (
    <>
      <Card style={styles.card}>
        <OfflineBanner />
        {hasSessionExpired && <Banner message={t('errors.codes.unauthenticated')} />}
        <EmailField field={form.getField('email')} />
        <PasswordField
          field={form.getField('password')}
          label={t('auth.password')}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
        <FormError form={form} />
        <Column gap="xs">
          <Button
            requiresNetwork
            label={t('auth.welcome.signIn')}
            loading={signIn.isPending}
            onPress={form.submit}
          />
          <Button
            variant="link"
            label={t('auth.welcome.forgotPassword')}
            onPress={() =>
              router.push({ pathname: '/forgot-password', params: { email: form.values.email } })
            }
          />
        </Column>
      </Card>
      <Button variant="secondary" label={t('auth.welcome.signUp')} onPress={openSignUp} />
      <LanguageSwitch />
      {SignInAccessory && (
        <SignInAccessory
          onSubmit={(credentials) => signIn.mutate(credentials, { onError: showError })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingTop: spacing.lg + spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radius.hero,
  },
});
