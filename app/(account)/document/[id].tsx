import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentOwnerActions } from '@/components/documents/DocumentOwnerActions';
import { DocumentViewer } from '@/components/documents/DocumentViewer';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useMe } from '@/hooks/use-me';
import { zDocumentType } from '@/lib/api/generated/zod.gen';

export default function DocumentScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; type?: string; ownerName?: string }>();
  const isOwner = useMe().data?.role === 'professional';
  const type = zDocumentType.safeParse(params.type).data;
  const title = type ? t(`common.documentType.${type}`) : t('documents.preview.title');
  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          variant="back"
          eyebrow={params.ownerName ?? t('documents.title')}
          title={title}
        />
      }
      footer={isOwner && type && <DocumentOwnerActions document={{ id: params.id, type }} />}
    >
      <DocumentViewer id={params.id} title={title} />
    </Screen>
  );
}
