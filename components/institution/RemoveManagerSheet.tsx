import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useRemoveManager } from '@/hooks/use-managers';
import { useMe } from '@/hooks/use-me';
import { useToast } from '@/hooks/use-toast';
import type { Manager } from '@/lib/api/generated';
import { formatEmail } from '@/lib/format/email';

interface RemoveManagerSheetProps {
  visible: boolean;
  institutionId: string;
  manager: Manager;
  onClose: () => void;
}

export function RemoveManagerSheet({
  visible,
  institutionId,
  manager,
  onClose,
}: RemoveManagerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const removal = useRemoveManager(institutionId);
  const action = useMe().data?.id === manager.userId ? 'leave' : 'remove';
  const name = manager.displayName ?? formatEmail(manager.email);

  function closeSheet(): void {
    removal.reset();
    onClose();
  }

  async function removeManager(): Promise<void> {
    await removal.mutateAsync(manager.userId);
    closeSheet();
    showSuccess(t(`institution.managers.${action}.done`, { name }));
  }

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t(`institution.managers.${action}.title`, { name })}
      message={t(`institution.managers.${action}.message`)}
      confirmLabel={t(`institution.managers.${action}.confirm`)}
      error={removal.error}
      onConfirm={removeManager}
      onClose={closeSheet}
    />
  );
}
