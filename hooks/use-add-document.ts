import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import type { Document, DocumentType } from '@/lib/api/generated';
import { useServices } from '@/lib/services/services-context';
import { documentDetailsSchema } from '@/lib/validation/document';

import { type DocumentPicker, useDocumentPicker } from './use-document-picker';
import { type Form, useForm } from './use-form';
import { useUploadActions } from './use-uploads';

export interface DocumentDetails {
  type: DocumentType | '';
  expiresOn: string;
}

export interface AddDocumentFlow {
  isOpen: boolean;
  isReplacing: boolean;
  picker: DocumentPicker;
  form: Form<DocumentDetails>;
  open: (replacedDocument?: Pick<Document, 'id' | 'type'>) => void;
  cancel: () => void;
}

const emptyDetails: DocumentDetails = { type: '', expiresOn: '' };

/** The steps of adding or replacing a document: pick a file, describe it, start the upload. */
export function useAddDocument(onUploadStarted?: () => void): AddDocumentFlow {
  const { fileTransfer } = useServices();
  const { startUpload } = useUploadActions();
  const picker = useDocumentPicker();
  const [isOpen, setIsOpen] = useState(false);
  const [replacesId, setReplacesId] = useState<string>();
  const { file, pick } = picker;

  const form = useForm({
    schema: documentDetailsSchema,
    initialValues: emptyDetails,
    onSubmit: async (details) => {
      if (!file) return;
      void startUpload({ ...details, id: randomUUID(), replacesId, file });
      setIsOpen(false);
      onUploadStarted?.();
    },
  });

  useEffect(() => {
    void pick('interrupted').then((isRecovered) => isRecovered && setIsOpen(true));
  }, [pick]);

  return {
    isOpen,
    isReplacing: replacesId !== undefined,
    picker,
    form,
    open: (replacedDocument) => {
      picker.reset();
      form.reset({ ...emptyDetails, type: replacedDocument?.type ?? '' });
      setReplacesId(replacedDocument?.id);
      setIsOpen(true);
    },
    cancel: () => {
      if (file) fileTransfer.remove(file.uri);
      setIsOpen(false);
    },
  };
}
