export const reports = {
  title: 'Report',
  earlier: 'Continue or edit',
  unfinished: 'Unfinished',
  finished: 'PDF made',
  chooseTemplate: 'Choose a format',
  notStatutory: 'These are working formats, not statutory forms.',
  generate: 'Make PDF',
  correctFirst: 'First correct the entry marked in “{{section}}”.',
  delete: 'Delete report',
  draftDeleted: 'Unfinished report deleted',
  ready: 'Report ready',
  edit: 'Edit',
  send: 'Send PDF',
  copyText: 'Copy text',
  textCopied: 'The report’s text is copied',
  photos: {
    title: 'Photos',
    removeAll: 'Remove all',
    removed: 'Photos removed from the report',
  },
  measurement: {
    title: 'Measurement and sketch',
    add: 'Add a saved measurement',
  },
  familyTree: {
    title: 'Family tree',
    add: 'Add a saved family tree',
  },
  enclosure: {
    title: 'Enclosures',
    add: 'Add scans or PDFs',
  },
  official: {
    title: 'Name and signature',
    missing: 'Add your name, post and halka',
    missingHint: 'Type them once for every report',
    sign: 'Add signature',
  },
  size: {
    title: 'Size of the PDF',
    none: 'No limit',
    label: 'At most',
    unit: 'KB',
    hint: 'For a portal with an upload limit',
    invalid: 'Type a size such as 500',
    notReached:
      'It does not fit in {{target}}. The smallest size reached is {{size}}. Remove some photos or enclosures.',
  },
  errors: {
    enclosureProtected:
      'An enclosure is locked with a password. Remove it, or attach a copy without one.',
  },
} as const;
