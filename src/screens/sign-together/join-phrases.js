/** Joins one or more phrases as "a, b and c". Hermes has no Intl.ListFormat. */
export function joinPhrases(t, phrases) {
  if (phrases.length === 1) {
    return phrases[0];
  }
  return t('together.list', { others: phrases.slice(0, -1).join(', '), last: phrases.at(-1) });
}
