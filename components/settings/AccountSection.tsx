import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form/FormSheet';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useUpdateMe } from '@/hooks/use-account';
import { useForm } from '@/hooks/use-form';
import { useSignOut } from '@/hooks/use-session';
import { useToast } from '@/hooks/use-toast';
import type { User } from '@/lib/api/generated';
import { formatEmail } from '@/lib/format/email';
import { displayNameSchema } from '@/lib/validation/account';

export function AccountSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [openSheet, setOpenSheet] = useState<'name' | 'signOut'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const signOut = useSignOut();
  const update = useUpdateMe();
  const nameForm = useForm({
    schema: displayNameSchema,
    initialValues: { displayName: '' },
    onSubmit: async (request) => {
      await update.mutateAsync(request);
      showSuccess(t('common.saved'));
      closeSheet();
    },
  });

  function editName(): void {
    nameForm.reset({ displayName: user.displayName ?? '' });
    setOpenSheet('name');
  }

  return (
    <>
      <SectionHeader title={t('settings.sections.account')} />
      <ListGroup>
        <ListRow icon={Mail} title={t('settings.email')} subtitle={formatEmail(user.email)} />
        {user.role === 'manager' && (
          <ListRow
            icon={UserRound}
            title={t('settings.displayName.title')}
            subtitle={user.displayName}
            onPress={editName}
          />
        )}
        <ListRow
          icon={KeyRound}
          title={t('settings.password.title')}
          onPress={() => router.push('/change-password')}
        />
        <ListRow
          icon={LogOut}
          title={t('settings.signOut.action')}
          onPress={() => setOpenSheet('signOut')}
        />
      </ListGroup>
      <FormSheet
        form={nameForm}
        visible={openSheet === 'name'}
        title={t('settings.displayName.title')}
        message={t('settings.displayName.hint')}
        footer={<SubmitButton form={nameForm} label={t('common.save')} />}
        onClose={closeSheet}
      >
        <TextField
          field={nameForm.getField('displayName')}
          label={t('settings.displayName.label')}
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={nameForm.submit}
        />
      </FormSheet>
      <ConfirmSheet
        requiresNetwork={false}
        visible={openSheet === 'signOut'}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.action')}
        onConfirm={() => signOut.mutateAsync()}
        onClose={closeSheet}
      />
    </>
  );
}
