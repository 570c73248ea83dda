export function formatFullName(person: { firstName: string; lastName: string }): string {
  return `${person.firstName} ${person.lastName}`;
}

export function formatInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  // Iterating by code point keeps a character outside the Basic Multilingual Plane whole.
  return outerWords
    .map((word = '') => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

/** French weekday and month names are lower case, also at the start of a title. */
export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
