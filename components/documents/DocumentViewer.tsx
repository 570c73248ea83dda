import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryFallback } from '@/components/ui/QueryState';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { useDocumentFile } from '@/hooks/use-documents';
import { useIsOnline } from '@/hooks/use-is-online';
import { useServices } from '@/lib/services/services-context';
import { radius, spacing } from '@/lib/theme';

import { ZoomableImage } from './ZoomableImage';

export function DocumentViewer({ id, title }: { id: string; title: string }): ReactElement {
  const { t } = useTranslation();
  const { PdfView } = useServices();
  const isOnline = useIsOnline();
  const query = useDocumentFile(id);
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (!query.data) {
    const pageSkeleton = (
      <Skeleton>
        <SkeletonBlock height={420} borderRadius={radius.card} />
      </Skeleton>
    );
    return (
      <Column style={{ padding: spacing.lg }}>
        <QueryFallback query={query} skeleton={pageSkeleton} />
      </Column>
    );
  }
  if (isUnreadable) {
    return (
      <EmptyState
        icon={FileX}
        tone="danger"
        title={t('documents.preview.unreadableTitle')}
        message={t('documents.preview.unreadableMessage')}
      />
    );
  }
  const Viewer = query.data.mime === 'application/pdf' ? PdfView : ZoomableImage;
  return (
    <>
      {!isOnline && (
        <Column
          style={{
            paddingHorizontal: spacing.lg,
            paddingTop: spacing.xs,
            paddingBottom: spacing.md,
          }}
        >
          <OfflineBanner />
        </Column>
      )}
      <Viewer
        uri={query.data.uri}
        label={t('documents.preview.label', { title })}
        onError={() => setIsUnreadable(true)}
      />
    </>
  );
}
