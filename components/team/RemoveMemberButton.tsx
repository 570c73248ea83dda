import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useUpdateMembership } from '@/hooks/use-members';
import { hasErrorCode } from '@/lib/api/api-error';

import type { MembershipActionProps } from './RequestActions';

export function RemoveMemberButton({
  membershipId,
  name,
  onDone,
}: MembershipActionProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const removal = useUpdateMembership(membershipId);
  const hasUpcomingShifts = hasErrorCode(removal.error, 'has_upcoming_shifts');

  async function removeMember(): Promise<void> {
    await removal.mutateAsync({ status: 'left' });
    setIsSheetOpen(false);
    onDone(t('team.remove.done', { name }));
  }

  return (
    <>
      <Button
        variant="dangerSecondary"
        icon={UserMinus}
        label={t('team.remove.action')}
        requiresNetwork
        onPress={() => {
          removal.reset();
          setIsSheetOpen(true);
        }}
      />
      <ConfirmSheet
        destructive
        visible={isSheetOpen}
        title={t('team.remove.title', { name })}
        message={t('team.remove.message')}
        confirmLabel={t('common.remove')}
        error={hasUpcomingShifts ? undefined : removal.error}
        onConfirm={removeMember}
        onClose={() => setIsSheetOpen(false)}
      >
        {hasUpcomingShifts && (
          <Banner tone="danger" message={t('team.remove.hasUpcomingShifts', { name })} />
        )}
      </ConfirmSheet>
    </>
  );
}
