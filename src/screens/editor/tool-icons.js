/** The icon of each tool. A placement's kind is the name of the tool that makes it. */
export const TOOL_ICONS = {
  text: 'format-text',
  date: 'calendar-blank-outline',
  check: 'check',
  cross: 'close',
  signature: 'draw',
  details: 'card-account-details-outline',
  initials: 'signature-text',
  line: 'minus',
  stamp: 'stamper',
  detected: 'text-recognition',
  fields: 'format-list-checks',
  pages: 'file-multiple-outline',
  together: 'account-multiple-outline',
};
