export interface PdfViewProps {
  /** A local file. */
  uri: string;
  label: string;
  onError: () => void;
}
