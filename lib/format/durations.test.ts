import { formatDuration } from './durations';

test.each([
  [0, '0\u00A0h'],
  [40, '40\u00A0min'],
  [65, '1\u00A0h\u00A005'],
  [450, '7\u00A0h\u00A030'],
  [600, '10\u00A0h'],
])('formats %i minutes as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});
