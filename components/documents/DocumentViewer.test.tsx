import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { queryClient } from '@/lib/api/query-client';
import { renderWithProviders } from '@/tests/support/render';

import { DocumentViewer } from './DocumentViewer';

test('shows the offline banner above a loaded document', () => {
  const file = { uri: 'file:///document', mime: 'application/pdf' };
  queryClient.setQueryData([{ _id: 'downloadDocument', id: 'diploma' }], file);
  onlineManager.setOnline(false);

  renderWithProviders(<DocumentViewer id="diploma" title="Diploma" />);

  expect(screen.getByText('Offline · check your connection')).toBeOnTheScreen();
});
