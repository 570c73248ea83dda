import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDeleteDocument } from '@/hooks/use-documents';
import { useToast } from '@/hooks/use-toast';
import type { Document } from '@/lib/api/generated';

interface DeleteDocumentSheetProps {
  visible: boolean;
  document: Pick<Document, 'id' | 'type'>;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteDocumentSheet({
  visible,
  document,
  onClose,
  onDeleted,
}: DeleteDocumentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const deletion = useDeleteDocument();
  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t('documents.deletion.title')}
      message={t('documents.deletion.message', { type: t(`common.documentType.${document.type}`) })}
      confirmLabel={t('common.delete')}
      error={deletion.error}
      onClose={() => {
        deletion.reset();
        onClose();
      }}
      onConfirm={async () => {
        await deletion.mutateAsync(document.id);
        showSuccess(t('documents.deletion.succeeded'));
        onClose();
        onDeleted?.();
      }}
    />
  );
}
