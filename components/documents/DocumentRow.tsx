import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { useFormat } from '@/hooks/use-format';
import type { Document } from '@/lib/api/generated';
import { documentTypeIcons } from '@/lib/icons';
import { statuses } from '@/lib/statuses';

import { RemoveButton } from './RemoveButton';

const subtitleColors = { valid: 'onSurfaceMuted', expiring: 'warning', expired: 'danger' } as const;

interface DocumentRowProps {
  document: Document;
  /** Shown above the preview when a manager opens a member's document. */
  ownerName?: string;
  onDelete?: () => void;
}

/** A stored document, for a `ListGroup`. Pressing it opens the preview. */
export function DocumentRow({ document, ownerName, onDelete }: DocumentRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatFileSize } = useFormat();
  const { id, type, mime, sizeBytes, expiresOn, validity } = document;
  const title = t(`common.documentType.${type}`);
  const fileFormat = mime === 'application/pdf' ? 'PDF' : t('documents.photo');
  const subtitle = expiresOn
    ? t(validity === 'expired' ? 'documents.expiredOn' : 'documents.expiresOn', {
        date: formatDate(expiresOn, 'withYear'),
      })
    : `${fileFormat} · ${formatFileSize(sizeBytes)}`;
  return (
    <ListRow
      icon={documentTypeIcons[type]}
      title={title}
      action={
        onDelete && (
          <RemoveButton
            label={t('documents.deletion.action', { type: title })}
            onPress={onDelete}
          />
        )
      }
      subtitle={subtitle}
      subtitleColor={subtitleColors[validity]}
      trailing={
        ownerName && validity === 'valid' ? undefined : (
          <StatusChip status={statuses.document[validity === 'valid' ? 'uploaded' : validity]} />
        )
      }
      onPress={() => router.push({ pathname: '/document/[id]', params: { id, type, ownerName } })}
    />
  );
}
