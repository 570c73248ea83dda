import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/hooks/use-format';
import { useCreateInvitation } from '@/hooks/use-managers';
import { useToast } from '@/hooks/use-toast';

import { CodeCard } from './CodeCard';

export function InviteManagerButton({
  institutionId,
  institutionName,
}: {
  institutionId: string;
  institutionName: string;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoment } = useFormat();
  const { showError } = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { data: invitation, isPending, mutate } = useCreateInvitation(institutionId);
  const closeSheet = (): void => setIsSheetVisible(false);

  return (
    <>
      <Button
        requiresNetwork
        icon={UserRoundPlus}
        label={t('institution.managers.invite')}
        loading={isPending}
        onPress={() =>
          mutate(undefined, { onSuccess: () => setIsSheetVisible(true), onError: showError })
        }
      />
      {invitation && (
        <Sheet
          visible={isSheetVisible}
          title={t('institution.managers.invite')}
          message={t('institution.managers.invitationMessage')}
          footer={<Button variant="secondary" label={t('common.done')} onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <CodeCard
            title={t('institution.managers.invitationCode')}
            code={invitation.code}
            explanation={t('institution.managers.invitationExpiry', {
              date: formatMoment(invitation.expiresAt),
            })}
            shareMessage={t('institution.managers.invitationShareMessage', {
              name: institutionName,
              code: invitation.code,
              date: formatMoment(invitation.expiresAt),
            })}
          />
        </Sheet>
      )}
    </>
  );
}
