import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/form/FieldRow';
import { Button } from '@/components/ui/Button';
import { useAddDocument } from '@/hooks/use-add-document';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Document } from '@/lib/api/generated';
import { navigateBack } from '@/lib/navigation';

import { AddDocumentSheet } from './AddDocumentSheet';
import { DeleteDocumentSheet } from './DeleteDocumentSheet';

function returnToDocuments(): void {
  navigateBack('/documents');
}

export function DocumentOwnerActions({
  document,
}: {
  document: Pick<Document, 'id' | 'type'>;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const addFlow = useAddDocument(returnToDocuments);
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <>
      <FieldRow minFieldWidth={130}>
        <Button
          variant="dangerSecondary"
          icon={Trash2}
          label={t('common.delete')}
          disabled={!isOnline}
          onPress={() => setIsDeleting(true)}
        />
        <Button
          requiresNetwork
          variant="secondary"
          icon={RefreshCw}
          label={t('documents.replace')}
          onPress={() => addFlow.open(document)}
        />
      </FieldRow>
      <AddDocumentSheet flow={addFlow} />
      <DeleteDocumentSheet
        visible={isDeleting}
        document={document}
        onClose={() => setIsDeleting(false)}
        onDeleted={returnToDocuments}
      />
    </>
  );
}
