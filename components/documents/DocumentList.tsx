import Files from 'lucide-react-native/icons/files';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Document } from '@/lib/api/generated';
import { useUploadsStore } from '@/lib/stores/uploads-store';

import { DocumentRow } from './DocumentRow';
import { FailedUploadRow, UploadRow } from './UploadRows';

interface DocumentListProps {
  documents: Document[];
  onReplace: (document: Document) => void;
  onDelete: (document: Document) => void;
}

export function DocumentList({ documents, onReplace, onDelete }: DocumentListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isOnline = useIsOnline();
  const uploadsById = useUploadsStore((state) => state.uploads);
  const uploads = Object.values(uploadsById);
  const storedDocuments = documents.filter(({ id }) => !(id in uploadsById));
  const outdatedDocuments = storedDocuments.filter(
    ({ id, status, validity }) =>
      status === 'uploaded' &&
      validity !== 'valid' &&
      !uploads.some(({ request }) => request.replacesId === id),
  );

  if (storedDocuments.length === 0 && uploads.length === 0) {
    return (
      <EmptyState
        icon={Files}
        title={t('documents.emptyTitle')}
        message={t('documents.emptyMessage')}
      />
    );
  }
  return (
    <>
      {outdatedDocuments.map((document) => (
        <Banner
          key={document.id}
          tone={document.validity === 'expired' ? 'danger' : 'warning'}
          message={t(
            document.validity === 'expired'
              ? 'documents.expiredNotice'
              : 'documents.expiringNotice',
            {
              type: t(`common.documentType.${document.type}`),
              date: document.expiresOn && formatDate(document.expiresOn, 'withYear'),
            },
          )}
          action={
            isOnline
              ? { label: t('documents.replace'), onPress: () => onReplace(document) }
              : undefined
          }
        />
      ))}
      <ListGroup>
        {uploads.map((upload) => (
          <UploadRow key={upload.request.id} upload={upload} />
        ))}
        {storedDocuments.map((document) =>
          document.status === 'uploaded' ? (
            <SwipeableRow
              key={document.id}
              action={{
                label: t('common.delete'),
                icon: Trash2,
                onPress: () => onDelete(document),
              }}
            >
              <DocumentRow document={document} onDelete={() => onDelete(document)} />
            </SwipeableRow>
          ) : (
            // This device no longer has the file, so Retry asks for it again.
            <FailedUploadRow
              key={document.id}
              type={document.type}
              onRetry={() => onReplace(document)}
              onRemove={() => onDelete(document)}
            />
          ),
        )}
      </ListGroup>
      <Text variant="caption" color="onSurfaceMuted" align="center">
        {t('documents.privacyAll')}
      </Text>
    </>
  );
}
