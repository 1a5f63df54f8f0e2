export const visits = {
  title: 'Field visit',
  evidence: 'Photos, measurements and voice notes',
  tools: {
    photo: 'GPS photo',
    measure: 'Measure',
    voice: 'Voice note',
    attach: 'From files',
  },
  attachTitle: 'Add to this visit',
  detached: 'Removed from the visit. It is still in your files.',
  delete: 'Delete visit',
  createReport: 'Make report',
} as const;
