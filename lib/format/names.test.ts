import { formatInitials } from './names';

test.each([
  ['élodie de la Tour', 'ÉT'],
  [' Amina ', 'A'],
  ['𠮷田 花子', '𠮷花'],
  ['', ''],
])('abbreviates "%s" as "%s"', (name, expectedInitials) => {
  expect(formatInitials(name)).toBe(expectedInitials);
});
