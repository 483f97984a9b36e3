/** Returns the `{ title, message }` that explains error to the user. */
export function describeError(t, error) {
  const translatePart = part => t([`errors.${error?.code}.${part}`, `errors.unknown.${part}`]);
  return { title: translatePart('title'), message: translatePart('message') };
}
