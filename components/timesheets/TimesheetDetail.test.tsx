import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Timesheet } from '@/lib/api/generated';
import { renderWithProviders } from '@/tests/support/render';
import { createProblem, stubApi } from '@/tests/support/stub-api';
import { buildTimesheet } from '@/tests/support/timesheet-builders';

import { TimesheetDetail } from './TimesheetDetail';

function renderTimesheet(timesheet: Timesheet, role: 'manager' | 'professional') {
  const path = `/timesheets/${timesheet.id}`;
  const requests = stubApi({
    [`GET ${path}`]: timesheet,
    [`POST ${path}/approve`]: timesheet,
    [`PATCH ${path}`]: createProblem(422, 'validation_failed', { breakMinutes: 'break_too_long' }),
  });
  renderWithProviders(
    <TimesheetDetail timesheetId={timesheet.id} isManager={role === 'manager'} />,
  );
  return requests;
}

test('approves the version on screen', async () => {
  const requests = renderTimesheet(buildTimesheet({ version: 3 }), 'manager');

  await userEvent.press(await screen.findByRole('button', { name: /^Approve Zoé Marchand/ }));

  await waitFor(() =>
    expect(requests.find(({ route }) => route.endsWith('/approve'))?.query).toEqual({
      version: '3',
    }),
  );
});

test('offers a manager only Reopen on an approved timesheet', async () => {
  renderTimesheet(buildTimesheet({ status: 'approved' }), 'manager');

  expect(await screen.findByRole('button', { name: 'Reopen' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: /Correct|Approve|no-show/ })).toBeNull();
});

test('does not let a professional change an approved timesheet', async () => {
  renderTimesheet(buildTimesheet({ status: 'approved' }), 'professional');

  await screen.findByText(/These hours are approved/);
  expect(screen.queryByRole('button', { name: /Correct|Reopen/ })).toBeNull();
});

test('keeps a refused correction and shows the cause', async () => {
  renderTimesheet(buildTimesheet(), 'professional');
  await userEvent.press(await screen.findByRole('button', { name: 'Correct my hours' }));
  await userEvent.paste(await screen.findByLabelText('Break in minutes'), '600');

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('The break must be shorter than the shift.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Break in minutes')).toHaveDisplayValue('600');
});
