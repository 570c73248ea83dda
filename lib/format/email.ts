const ZERO_WIDTH_SPACE = '\u200B';

/** For display only: lets a long address wrap before its "@" instead of inside a word. */
export function formatEmail(email: string): string {
  return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}
