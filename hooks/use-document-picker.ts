import { useCallback, useState } from 'react';

import {
  type DocumentSource,
  pickDocument,
  type PickedFile,
  type PickFailure,
} from '@/lib/documents/pick-document';
import { useServices } from '@/lib/services/services-context';

export interface DocumentPicker {
  file: PickedFile | undefined;
  failure: PickFailure | undefined;
  isPicking: boolean;
  /** Resolves to whether a file was picked. */
  pick: (source: DocumentSource) => Promise<boolean>;
  /** Clears `file` and `failure` without deleting the file. */
  reset: () => void;
}

export function useDocumentPicker(): DocumentPicker {
  const { fileTransfer } = useServices();
  const [state, setState] = useState<{
    file?: PickedFile;
    failure?: PickFailure;
    isPicking?: boolean;
  }>({});

  const pick = useCallback(
    async (source: DocumentSource) => {
      setState({ isPicking: true });
      const result = await pickDocument(source, fileTransfer);
      setState(result.status === 'cancelled' ? {} : result);
      return result.status === 'picked';
    },
    [fileTransfer],
  );

  const { file, failure, isPicking = false } = state;
  return { file, failure, isPicking, pick, reset: () => setState({}) };
}
