import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { NativePdfView } from './NativePdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

function renderPdf(onError = jest.fn()) {
  render(<NativePdfView uri="file:///cache/document" label="Diploma" onError={onError} />);
  return jest.mocked(Pdf).mock.lastCall![0];
}

test('shows the local file without trusting all certificates', () => {
  expect(renderPdf()).toMatchObject({
    source: { uri: 'file:///cache/document' },
    trustAllCerts: false,
  });
});

test('reports a file that cannot be opened', () => {
  const onError = jest.fn();
  renderPdf(onError).onError?.(new Error('password required'));
  expect(onError).toHaveBeenCalledTimes(1);
});
