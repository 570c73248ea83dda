import type { ReactElement } from 'react';

import type { PdfViewProps } from '@/lib/services/pdf-view';

export function PreviewPdfView({ uri, label }: PdfViewProps): ReactElement {
  return <iframe title={label} src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}
