export const signatures = {
  own: 'Your signature',
  pad: 'Signature pad',
  instruction: 'Sign above the line with a finger',
  erase: 'Erase and start again',
  accept: 'Use this signature',
  create: 'New signature',
  empty: 'Sign once, and it stays on this phone for your reports and PDFs.',
  use: 'Use signature {{number}}',
  delete: 'Delete signature {{number}}',
  deleted: 'Signature deleted',
  signed: 'Signed',
  remove: 'Remove signature',
} as const;
