import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useUploadActions } from '@/hooks/use-uploads';
import { getErrorMessage, toApiError } from '@/lib/api/api-error';
import type { DocumentType } from '@/lib/api/generated';
import { documentTypeIcons } from '@/lib/icons';
import type { Upload } from '@/lib/stores/uploads-store';

import { RemoveButton } from './RemoveButton';

/** Refusals of the file itself, which sending it again cannot fix. */
const FINAL_STATUSES = [413, 415];

export function UploadRow({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation();
  const { startUpload, discardUpload } = useUploadActions();
  const { request, progress, error } = upload;
  const title = t(`common.documentType.${request.type}`);

  if (error) {
    const canRetry = !FINAL_STATUSES.includes(toApiError(error).status ?? 0);
    return (
      <FailedUploadRow
        type={request.type}
        reason={getErrorMessage(error)}
        onRetry={canRetry ? () => startUpload(request) : undefined}
        onRemove={() => discardUpload(request)}
      />
    );
  }
  return (
    <ListRow icon={documentTypeIcons[request.type]} title={title}>
      <Row gap="md">
        <Column fill>
          <ProgressBar
            progress={progress}
            label={t('documents.upload.progress', { type: title })}
          />
        </Column>
        <Text variant="caption" weight="semibold" color="onSurfaceMuted" tabular>
          {Math.round(progress * 100)}%
        </Text>
      </Row>
    </ListRow>
  );
}

interface FailedUploadRowProps {
  type: DocumentType;
  reason?: string;
  onRetry?: () => unknown;
  onRemove: () => unknown;
}

export function FailedUploadRow({
  type,
  reason,
  onRetry,
  onRemove,
}: FailedUploadRowProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`common.documentType.${type}`);
  return (
    <ListRow
      icon={documentTypeIcons[type]}
      title={title}
      subtitle={t('documents.upload.failed')}
      subtitleColor="danger"
      action={
        <Row>
          {onRetry && (
            <Button
              requiresNetwork
              size="compact"
              variant="secondary"
              label={t('common.retry')}
              onPress={onRetry}
            />
          )}
          <RemoveButton label={t('documents.upload.remove', { type: title })} onPress={onRemove} />
        </Row>
      }
    >
      {!!reason && (
        <Text variant="bodySmall" color="onSurfaceMuted">
          {reason}
        </Text>
      )}
    </ListRow>
  );
}
