export const diary = {
  title: 'Daily diary',
  date: 'Date',
  dateHint: 'Choose an earlier date to open that day’s page',
  writeToday: 'Write today’s diary',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  monthlyPdf: 'PDF of this month',
  unwritten: 'There was a field visit. The diary is not written yet.',
  delete: 'Delete this day’s entry',
  deleted: 'Diary entry deleted',
  empty: {
    title: 'Nothing written this month',
    message: 'The day’s field visits and finished tasks are filled in for you.',
  },
  activity: {
    visit: 'Field visit',
    village: 'village {{village}}',
    gatas: 'gata {{gataNumbers}}',
    hearing: 'Hearing',
    missing: 'Also done on this day',
    add: 'Add to the diary',
  },
  pdf: {
    title: 'Daily Diary',
  },
} as const;
