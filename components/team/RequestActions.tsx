import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/form/FormSheet';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { useForm } from '@/hooks/use-form';
import { useUpdateMembership } from '@/hooks/use-members';
import { zNotes } from '@/lib/api/generated/zod.gen';

const refusalSchema = z.object({ refusalReason: z.string().trim().pipe(zNotes) });

export interface MembershipActionProps {
  membershipId: string;
  name: string;
  onDone: (message: string) => void;
}

export function RequestActions({
  membershipId,
  name,
  onDone,
}: MembershipActionProps): ReactElement {
  const { t } = useTranslation();
  const [isRefusing, setIsRefusing] = useState(false);
  const acceptance = useUpdateMembership(membershipId);
  const refusal = useUpdateMembership(membershipId);
  const form = useForm({
    schema: refusalSchema,
    initialValues: { refusalReason: '' },
    onSubmit: async ({ refusalReason }) => {
      await refusal.mutateAsync({ status: 'refused', refusalReason: refusalReason || undefined });
      setIsRefusing(false);
      onDone(t('team.refuse.done'));
    },
  });

  function cancelRefusal(): void {
    form.reset();
    setIsRefusing(false);
  }

  async function acceptRequest(): Promise<void> {
    await acceptance.mutateAsync({ status: 'accepted' });
    onDone(t('team.accept.done', { name }));
  }

  return (
    <>
      <ErrorBanner error={acceptance.error} />
      <ButtonPair
        secondary={{
          variant: 'dangerSecondary',
          label: t('team.refuse.action'),
          disabled: acceptance.isPending,
          requiresNetwork: true,
          onPress: () => setIsRefusing(true),
        }}
        primary={{ label: t('team.accept.action'), requiresNetwork: true, onPress: acceptRequest }}
      />
      <FormSheet
        form={form}
        visible={isRefusing}
        title={t('team.refuse.title')}
        message={t('team.refuse.message', { name })}
        onClose={() => setIsRefusing(false)}
        footer={
          <>
            <SubmitButton form={form} variant="danger" label={t('team.refuse.confirm')} />
            <Button variant="secondary" label={t('common.cancel')} onPress={cancelRefusal} />
          </>
        }
      >
        <TextField
          field={form.getField('refusalReason')}
          label={t('common.form.optionalLabel', { label: t('team.refuse.reason') })}
          hint={t('team.refuse.reasonHint')}
          multiline
        />
      </FormSheet>
    </>
  );
}
