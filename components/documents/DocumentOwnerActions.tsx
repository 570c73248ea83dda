import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonPair } from '@/components/ui/ButtonPair';
import { useAddDocument } from '@/hooks/use-add-document';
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
  const addFlow = useAddDocument(returnToDocuments);
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <>
      <ButtonPair
        secondary={{
          variant: 'dangerSecondary',
          icon: Trash2,
          label: t('common.delete'),
          requiresNetwork: true,
          onPress: () => setIsDeleting(true),
        }}
        primary={{
          variant: 'secondary',
          icon: RefreshCw,
          label: t('documents.replace'),
          requiresNetwork: true,
          onPress: () => addFlow.open(document),
        }}
      />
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
