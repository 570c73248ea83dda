import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the sheet on success. */
  onConfirm: () => unknown;
  destructive?: boolean;
  loading?: boolean;
  /** The failure of the last attempt, shown inside the sheet. */
  error?: unknown;
  requiresNetwork?: boolean;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive = false,
  loading,
  error,
  requiresNetwork = true,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            requiresNetwork={requiresNetwork}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={sheetProps.onClose}
          />
        </>
      }
    />
  );
}
