import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form/FormSheet';
import { Button } from '@/components/ui/Button';
import type { AddDocumentFlow } from '@/hooks/use-add-document';

import { DocumentDetailsFields } from './DocumentDetailsFields';
import { DocumentSources } from './DocumentSources';

/** One sheet for both steps: on iOS, closing it would race with the system picker's own dismissal. */
export function AddDocumentSheet({ flow }: { flow: AddDocumentFlow }): ReactElement {
  const { t } = useTranslation();
  const { isOpen, isReplacing, picker, form, cancel } = flow;
  const { file } = picker;
  return (
    <FormSheet
      form={{ hasUnsavedChanges: file !== undefined, reset: form.reset }}
      visible={isOpen}
      onClose={cancel}
      title={t(isReplacing ? 'documents.replaceTitle' : 'documents.add')}
      message={t(isReplacing ? 'documents.replaceMessage' : 'documents.privacy')}
      footer={
        file && (
          <Button requiresNetwork label={t('documents.details.upload')} onPress={form.submit} />
        )
      }
    >
      {file ? (
        <DocumentDetailsFields file={file} form={form} />
      ) : (
        <DocumentSources picker={picker} />
      )}
    </FormSheet>
  );
}
