import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface DiscardSheetProps {
  visible: boolean;
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function DiscardSheet({
  visible,
  onDiscard,
  onKeepEditing,
}: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      destructive
      requiresNetwork={false}
      visible={visible}
      title={t('common.form.discardTitle')}
      message={t('common.form.discardMessage')}
      confirmLabel={t('common.form.discard')}
      cancelLabel={t('common.form.keepEditing')}
      onConfirm={onDiscard}
      onClose={onKeepEditing}
    />
  );
}
