/** The accounts that the dev server seeds. */
export const testLogins = [
  { label: 'Nurse', email: 'nurse@example.org' },
  { label: 'Assistant', email: 'assistant@example.org' },
  { label: 'Newcomer', email: 'newcomer@example.org' },
  { label: 'Manager', email: 'manager@example.org' },
];

export const testPassword = 'wardline-dev';
