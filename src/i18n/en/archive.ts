export const archive = {
  title: 'Export and import',
  copyTitle: '{{title}} (imported version)',
  export: {
    title: 'Keep a copy of everything',
    message:
      'Work files, photos, PDFs, measurements, notes and reminders go into ZIP files. Keep them on a memory card, a drive or a computer.',
    never: 'No copy yet',
    last: 'Last copy: {{date}}',
    start: 'Make a copy',
    privacy:
      'The ZIP files have no password: anyone who has them can read them. They leave out your PIN, settings, unfinished drafts and offline maps.',
    running: 'Making the copy',
    runningMessage: 'Keep the app open. It will ask where to save the file.',
    part: 'Part {{partNumber}} of {{partCount}}. Save every part in the same folder.',
    doneTitle: 'The copy is saved',
    doneMessage: '{{size}} in all. Keep it somewhere other than this phone too.',
    omitted_one: '{{count}} file was left out: it is missing from the phone, or is 2 GB or larger.',
    omitted_other:
      '{{count}} files were left out: they are missing from the phone, or are 2 GB or larger.',
    failedTitle: 'The copy was not completed',
  },
  import: {
    title: 'Bring a copy back',
    message:
      'Choose all the ZIP files of one copy together. They are added to what is on this phone, and newer work here is never overwritten.',
    start: 'Choose ZIP files',
    running: 'Checking and importing',
    runningMessage: 'Keep the app open. If you cancel, nothing changes.',
    doneTitle: 'The copy is imported',
    counts: {
      insert: 'Added',
      replace: 'Updated',
      keep: 'Already here',
      conflict: 'Kept in both versions',
    },
    conflictNote:
      'These were changed on both phones. The other version has “imported version” in its name.',
    trashNote_one:
      '{{count}} item that you had deleted is in the trash. Restore it there if you need it.',
    trashNote_other:
      '{{count}} items that you had deleted are in the trash. Restore those that you need there.',
    openTrash: 'Open the trash',
    failedTitle: 'Nothing was imported',
  },
  reminder: {
    titleNone: 'Your work has no copy yet',
    titleOld: 'Your last copy is {{dayCount}} days old',
    message: 'If this phone is lost or breaks, the work on it goes too.',
  },
  storage: {
    title: 'Storage use',
    used: 'Used by Sihadda’s data',
    free: '{{size}} free on this phone',
    lowTitle: 'The phone is nearly full',
    lowMessage:
      'Empty the trash or delete offline maps, so that new photos and scans can be saved.',
    itemCount_one: '{{count}} item',
    itemCount_other: '{{count}} items',
    categories: {
      photos: 'Photos',
      documents: 'Scans and PDFs',
      voiceNotes: 'Voice notes',
      maps: 'Maps',
      trash: 'Trash',
      other: 'Notes, records and previews',
    },
  },
  errors: {
    archiveDamaged:
      'This file is damaged, incomplete or not a ZIP file. Copy it to the phone again and retry.',
    archiveUnrecognized:
      'This ZIP file was not made by Sihadda. Choose a file whose name starts with “Sihadda”.',
    archiveTooNew: 'This copy was made by a newer Sihadda. Update the app and try again.',
    archivePartsMissing:
      'This copy has {{partCount}} parts. Choose them all together. Missing: {{missingNumbers}}.',
    archivePartsMixed:
      'These files belong to different copies. Choose files with the same date and time in their names.',
    archiveNeedsSpace: 'The phone needs {{size}} more free space for this.',
    exportNotSaved: 'A file was not saved. A copy works only with all its parts, so make it again.',
    dataChangedDuringExport: 'A file changed while the copy was being made. Make the copy again.',
  },
} as const;
