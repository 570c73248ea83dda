import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddDocumentSheet } from '@/components/documents/AddDocumentSheet';
import { DeleteDocumentSheet } from '@/components/documents/DeleteDocumentSheet';
import { DocumentList } from '@/components/documents/DocumentList';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAddDocument } from '@/hooks/use-add-document';
import { useDocuments } from '@/hooks/use-documents';
import { useMe } from '@/hooks/use-me';
import type { Document } from '@/lib/api/generated';

export default function DocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDocuments();
  const onboarding = useMe().data?.onboarding;
  const addFlow = useAddDocument();
  const [deletion, setDeletion] = useState<{ document: Document; visible: boolean }>();
  const isJoiningNext =
    onboarding?.hasDocument === true &&
    !onboarding.hasPendingMembership &&
    !onboarding.hasAcceptedMembership;

  return (
    <Screen
      header={
        <ScreenHeader
          variant="back"
          eyebrow={t('profile.title')}
          title={t('documents.title')}
          fallbackHref="/profile"
        />
      }
      onRefresh={query.refetch}
      footer={
        <>
          <Button
            requiresNetwork
            variant={isJoiningNext ? 'secondary' : 'primary'}
            icon={Plus}
            label={t('documents.add')}
            onPress={() => addFlow.open()}
          />
          {isJoiningNext && (
            <Button
              label={t('documents.findInstitution')}
              onPress={() => router.dismissTo('/networks')}
            />
          )}
        </>
      }
    >
      <QueryState query={query}>
        {(documents) => (
          <DocumentList
            documents={documents}
            onReplace={addFlow.open}
            onDelete={(document) => setDeletion({ document, visible: true })}
          />
        )}
      </QueryState>
      <AddDocumentSheet flow={addFlow} />
      {deletion && (
        <DeleteDocumentSheet
          {...deletion}
          onClose={() => setDeletion({ ...deletion, visible: false })}
        />
      )}
    </Screen>
  );
}
