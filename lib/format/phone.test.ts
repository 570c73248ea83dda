import { formatPhone } from './phone';

test.each([
  ['+33612345678', '+33 6 12 34 56 78'],
  ['+32470123456', '+32 470 12 34 56'],
])('groups the digits of %s as its country does', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test('returns an unparsable number unchanged', () => {
  expect(formatPhone('')).toBe('');
});
