import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useRegenerateJoinCode } from '@/hooks/use-institution';
import { useToast } from '@/hooks/use-toast';

export function RegenerateCodeRow({ institutionId }: { institutionId: string }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const regeneration = useRegenerateJoinCode(institutionId);

  async function regenerateCode(): Promise<void> {
    await regeneration.mutateAsync();
    setIsConfirming(false);
    showSuccess(t('institution.joinCode.regenerated'));
  }

  return (
    <>
      <ListRow
        requiresNetwork
        icon={RefreshCw}
        title={t('institution.joinCode.regenerate')}
        subtitle={t('institution.joinCode.regenerateDetail')}
        onPress={() => {
          regeneration.reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('institution.joinCode.regenerateTitle')}
        message={t('institution.joinCode.regenerateMessage')}
        confirmLabel={t('institution.joinCode.regenerateConfirm')}
        error={regeneration.error}
        onConfirm={regenerateCode}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
