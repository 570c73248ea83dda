import { formatEmail } from './email';

test('allows a line break before the "@"', () => {
  expect(formatEmail('zoe@example.org')).toBe('zoe\u200B@example.org');
});
