import { getInstitutionFormValues, institutionFormSchema, joinCodeFormSchema } from './institution';
import { getIssueMessages } from './issue-messages';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'CH', currencyCode: 'CHF' }],
  getCalendars: () => [{ timeZone: 'Europe/Zurich' }],
}));

test.each(['K7M2QX', 'k7m2qx', ' k7m 2qx ', 'K7M-2QX'])(
  'reads "%s" as the join code K7M2QX',
  (code) => {
    expect(joinCodeFormSchema.parse({ code })).toEqual({ code: 'K7M2QX' });
  },
);

test('says how long a join code is', () => {
  expect(getIssueMessages(joinCodeFormSchema, { code: 'K7M' })).toEqual({
    code: 'The code has 6 letters and digits.',
  });
});

test('prefills a new institution with the time zone and currency of the device', () => {
  expect(getInstitutionFormValues()).toMatchObject({ timeZone: 'Europe/Zurich', currency: 'CHF' });
});

test('refuses a pin that is not confirmed', () => {
  const values = { ...getInstitutionFormValues(), pin: { lat: 46.2, lon: 6.14 } };

  expect(getIssueMessages(institutionFormSchema, values).isPinConfirmed).toMatch(
    /^Confirm the pin/,
  );
});
