/** The body of a PATCH that keeps whatever a co-manager has changed in the other fields. */
export function getChangedFields<Fields extends object>(
  previous: Partial<NoInfer<Fields>>,
  next: Fields,
): Partial<Fields> {
  const entries = Object.entries(next) as [keyof Fields, unknown][];
  const changedEntries = entries.filter(([name, value]) => previous[name] !== value);
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
