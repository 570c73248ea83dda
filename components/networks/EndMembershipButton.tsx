import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useEndMembership } from '@/hooks/use-memberships';
import { useToast } from '@/hooks/use-toast';
import { navigateBack } from '@/lib/navigation';

interface EndMembershipButtonProps {
  membershipId: string;
  status: 'pending' | 'accepted';
  institutionName: string;
}

/** Withdraws a pending request or leaves the network, after a confirmation. */
export function EndMembershipButton({
  membershipId,
  status,
  institutionName,
}: EndMembershipButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const ending = useEndMembership(membershipId);

  async function endMembership(): Promise<void> {
    await ending.mutateAsync();
    showSuccess(t(`networks.end.${status}.done`));
    navigateBack('/networks');
  }

  return (
    <>
      <Button
        variant="dangerSecondary"
        requiresNetwork
        label={t(`networks.end.${status}.action`)}
        onPress={() => {
          ending.reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t(`networks.end.${status}.title`)}
        message={t(`networks.end.${status}.message`, { name: institutionName })}
        confirmLabel={t(`networks.end.${status}.confirm`)}
        error={ending.error}
        onConfirm={endMembership}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
