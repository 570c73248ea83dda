import { resetPasswordSchema, signUpSchema } from './account';
import { getIssueMessages } from './issue-messages';

const account = { role: 'professional', email: 'zoe@example.org', password: 'ten letters' };

test('trims the e-mail address but not the password', () => {
  expect(
    signUpSchema.parse({ ...account, email: ' zoe@example.org ', password: ' ten letters ' }),
  ).toEqual({
    ...account,
    password: ' ten letters ',
  });
});

test.each([
  [{ role: '' }, { role: 'Choose your role.' }],
  [{ email: '' }, { email: 'This field is required.' }],
  [{ email: 'zoe@example' }, { email: expect.stringContaining('name@example.org') }],
  [{ password: 'ninechars' }, { password: 'Use at least 10 characters.' }],
  [{ password: 'é'.repeat(37) }, { password: expect.stringContaining('at most 72') }],
  [{ password: 'é'.repeat(36) }, {}],
])('validates a sign-up with %j', (changes, expectedMessages) => {
  expect(getIssueMessages(signUpSchema, { ...account, ...changes })).toEqual(expectedMessages);
});

test('accepts a reset code pasted with spaces', () => {
  expect(resetPasswordSchema.parse({ ...account, code: ' 0123\u202f4567 ' }).code).toBe('01234567');
});
