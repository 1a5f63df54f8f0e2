import type { Scenario } from '../scenario';

const SAMPLE_FILE_TITLE = 'खिरिया पैमाइश';

export const scenarios: Scenario[] = [
  {
    name: 'empty',
    run: async ({ t, page, press, typeInto, navigate, waitForText, capture }) => {
      await press(t('tabs.Work'));
      await capture('work.empty');
      await press(t('work:file.new'));
      await press(t('work:file.create'));
      await capture('work.new-file');
      await typeInto(t('work:file.titleLabel'), SAMPLE_FILE_TITLE);
      await press(t('work:village.label'));
      await capture('work.no-villages');
      await typeInto(t('work:village.search'), 'खिरिया');
      await press(t('work:village.add', { name: 'खिरिया' }));
      await press(t('work:file.create'));
      await capture('work-file.empty');
      await press(t('more'));
      await capture('work-file.menu');
      await press(t('close'));
      await press(t('add'));
      const fileChooser = page.waitForEvent('filechooser');
      await press(t('work:add.importFiles'));
      await (
        await fileChooser
      ).setFiles({ name: 'सूची.docx', mimeType: 'text/plain', buffer: Buffer.from('text') });
      await waitForText(t('work:imports.failedTitle'));
      await capture('work-file.import-failed');
      await press(t('done'));
      await navigate('WorkFile', { workFileId: 'deleted' });
      await capture('work-file.deleted');
      await navigate('Note', { itemId: 'deleted' });
      await capture('note.error');
      await navigate('ArchivedFiles');
      await capture('archived-files.empty');
      await navigate('Trash');
      await capture('trash.empty');
    },
  },
  {
    name: 'filled',
    run: async ({ t, press, navigate, capture, loadSampleData }) => {
      await loadSampleData();
      await press(t('tabs.Work'));
      await capture('work.files');
      for (const section of ['reminders', 'applications', 'diary', 'notes', 'files'] as const) {
        await press(t(`work:sections.${section}`));
        if (section !== 'files') await capture(`work.${section}`);
      }
      await press(SAMPLE_FILE_TITLE);
      await capture('work-file.items');
      await press(t('work:file.pending', { count: 1 }));
      await capture('work-file.pending');
      await press(t('add'));
      await capture('work-file.add');
      await press(t('close'));
      await press(t('more'));
      await press(t('work:file.details'));
      await capture('work-file-details.filled');
      await press(t('work:gatas.add'));
      await capture('work-file-details.gata');
      await press(t('close'));
      await press(t('work:parties.add'));
      await capture('work-file-details.party');
      await press(t('close'));
      await press(t('back'));
      await press('मेड़ का विवाद');
      await capture('note.filled');
      await press(t('back'));
      await press(t('work:items.select'));
      await press(t('work:items.selectAll'));
      await capture('work-file.selection');
      await press(t('more'));
      await press(t('delete'));
      await navigate('Trash');
      await capture('trash.filled');
      await press(t('work:trash.empty'));
      await capture('trash.confirm');
    },
  },
  {
    name: 'search',
    run: async ({ t, typeInto, navigate, capture, loadSampleData }) => {
      await loadSampleData();
      await navigate('Search');
      await capture('search.prompt');
      await typeInto(t('work:search.label'), 'पैमा');
      await capture('search.results');
      await typeInto(t('work:search.label'), 'xyz');
      await capture('search.empty');
    },
  },
];
