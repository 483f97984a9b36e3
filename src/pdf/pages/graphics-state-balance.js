// Strings (with one level of nested parentheses), comments and inline images can hold a stray "q".
const NON_OPERATOR_PATTERN =
  /\((?:[^\\()]|\\[^]|\([^\\()]*\))*\)|%[^\r\n]*|\sID\s[^]*?(?:\sEI\s|$)/g;
const STATE_OPERATOR_PATTERN = /[\s>\]][qQ](?![^\s/<[(])/g;

/**
 * Returns the operators to put `before` and `after` a page's content so that the graphics state is
 * the initial one again, even if the content's own q and Q operators are unbalanced.
 */
export function getIsolationOperators(content) {
  const operatorText = ` ${content}`.replace(NON_OPERATOR_PATTERN, ' ');
  let depth = 0;
  let minDepth = 0;
  for (const match of operatorText.match(STATE_OPERATOR_PATTERN) ?? []) {
    depth += match.endsWith('q') ? 1 : -1;
    minDepth = Math.min(minDepth, depth);
  }
  const saveCount = 1 - minDepth;
  return { before: 'q\n'.repeat(saveCount), after: '\nQ'.repeat(saveCount + depth) };
}
