import { formatDuration } from './durations';

test.each([
  [0, '0 h'],
  [40, '40 min'],
  [65, '1 h 05'],
  [450, '7 h 30'],
  [600, '10 h'],
])('formats %i minutes as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});
