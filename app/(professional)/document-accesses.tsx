import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentAccessRow } from '@/components/documents/DocumentAccessRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDocumentAccesses } from '@/hooks/use-documents';
import { useFormat } from '@/hooks/use-format';
import type { DocumentAccess } from '@/lib/api/generated';
import { getDeviceDate } from '@/lib/format/wall-clock';

function getAccessDate(access: DocumentAccess): string {
  return getDeviceDate(Date.parse(access.createdAt));
}

export default function DocumentAccessesScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDayLabel } = useFormat();
  const query = useDocumentAccesses();
  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          variant="back"
          eyebrow={t('profile.title')}
          title={t('documents.accesses.title')}
          fallbackHref="/profile"
        />
      }
    >
      <PagedList
        variant="grouped"
        query={query}
        ItemComponent={DocumentAccessRow}
        section={{
          getKey: getAccessDate,
          getTitle: (access) => formatDayLabel(getAccessDate(access)),
        }}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('documents.accesses.emptyTitle')}
            message={t('documents.accesses.explanation')}
          />
        }
      />
    </Screen>
  );
}
