import { render, screen } from '@testing-library/react-native';

import { buildApplication, buildOffer } from '@/tests/support/builders';

import { ApplicantChips } from './ApplicantChips';

test('shows the hours of an applicant who has none in the week', () => {
  const applicant = {
    firstName: 'Zoé',
    lastName: 'Marchand',
    workedShiftCount: 0,
    weekMinutes: 0,
    documentCount: 1,
    expiredDocumentTypes: [],
  };

  render(<ApplicantChips application={buildApplication(buildOffer())} applicant={applicant} />);

  expect(screen.getByText('0 h here this week')).toBeOnTheScreen();
});
