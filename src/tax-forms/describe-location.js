/** Says where a question is on the printed form: "Line 3a", "Lines 5–6" or "Part I". */
export function describeLocation(t, language, { line, section }) {
  if (section) {
    return section[language];
  }
  return t(/[–,]/.test(line) ? 'taxForms.lines' : 'taxForms.line', { line });
}
