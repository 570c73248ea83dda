import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { useToastStore } from '@/lib/stores/toast-store';
import { renderWithProviders } from '@/tests/support/render';
import { stubApi } from '@/tests/support/stub-api';
import { buildTimesheetSummary } from '@/tests/support/timesheet-builders';

import { ReviewHeader } from './ReviewHeader';

const summary = buildTimesheetSummary({ pendingCount: 2 });

async function openSheet() {
  await userEvent.press(screen.getByRole('button', { name: 'Approve all' }));
  return within(await screen.findByLabelText('Approve 2 timesheets?'));
}

test('approves only what was unchanged when the sheet opened', async () => {
  const requests = stubApi({ 'POST /timesheets/approve': { approvedCount: 2, pendingCount: 0 } });
  renderWithProviders(<ReviewHeader summary={summary} />);
  const sheet = await openSheet();

  screen.rerender(<ReviewHeader summary={{ ...summary, generatedAt: '2027-01-12T08:05:00Z' }} />);
  await userEvent.press(sheet.getByRole('button', { name: 'Approve all' }));

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({ month: '2027-01', unchangedSince: summary.generatedAt }),
  );
});

test('reports the timesheets that stay pending', async () => {
  stubApi({ 'POST /timesheets/approve': { approvedCount: 1, pendingCount: 1 } });
  renderWithProviders(<ReviewHeader summary={summary} />);
  const sheet = await openSheet();

  await userEvent.press(sheet.getByRole('button', { name: 'Approve all' }));

  await waitFor(() =>
    expect(useToastStore.getState().toast?.message).toBe(
      '1 timesheet has just changed and is left to review.',
    ),
  );
});
