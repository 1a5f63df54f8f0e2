import { PDFDocument } from '@cantoo/pdf-lib';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createApplication } from '@/modules/applications';
import { createItem, listItems } from '@/modules/items';
import { createWorkFile, listWorkFiles, readWorkFile } from '@/modules/workFiles';
import { createQuadrantPhoto } from '@test/fixtures/photos';
import { renderApp } from '@test/harness/renderApp';
import { changeAppState, press, typeInto } from '@test/harness/userActions';

async function createPdfBytes() {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  return pdf.save();
}

/** Opens a work file that holds a note and a PDF. */
async function openWorkFile() {
  const app = await renderApp();
  const { id: workFileId } = await createWorkFile(app.services, { title: 'Demarcation' });
  await app.ports.files.write('tmp/order.pdf', await createPdfBytes());
  await createItem(app.services, { kind: 'note', title: 'Boundary', body: 'Boundary', workFileId });
  await createItem(app.services, {
    kind: 'pdf',
    title: 'Order 12/3',
    sourcePath: 'tmp/order.pdf',
    workFileId,
  });
  await app.navigate('WorkFile', { workFileId });
  await screen.findByText('Order 12/3');
  const listTitles = async (id = workFileId) =>
    (await listItems(app.services.database, { workFileId: id })).map(item => item.title).sort();
  return { app, workFileId, listTitles };
}

async function selectItem(title: string) {
  await press('Select items');
  await press(title);
}

describe('work files', () => {
  test('a new file opens with its typed village', async () => {
    await renderApp();
    await press('Work');
    await press('New work file');
    await typeInto('File name', ' Demarcation ');
    await press('Village');
    await typeInto('Village name', 'Khiriya');
    await press('Add “Khiriya”');
    await press('Create file');
    expect(await screen.findByRole('heading', { name: 'Demarcation' })).toBeOnTheScreen();
    expect(screen.getByText('Village Khiriya')).toBeOnTheScreen();
  });

  test('closing the form asks before it discards a typed name', async () => {
    await renderApp();
    await press('Work');
    await press('New work file');
    await typeInto('File name', 'Demarcation');
    await press('Close');
    await press('Keep editing');
    expect(screen.getByDisplayValue('Demarcation')).toBeOnTheScreen();
  });

  test('an application added from a work file is listed in it', async () => {
    await openWorkFile();
    await press('Add');
    await press('Application');
    await typeInto('Application number', '40000000000001');
    await typeInto('Applicant', 'Applicant A');
    await press('Save');
    await press('1 pending task');
    expect(screen.getByText('Applicant A')).toBeOnTheScreen();
  });

  test('a screen reader cannot reach the screen behind a sheet', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
    await renderApp();
    await press(/Start your first work file/);
    await screen.findByText('File name');
    expect(screen.queryByText('Measure a plot')).not.toBeOnTheScreen();
  });

  test('a sheet of choices closes when another screen opens', async () => {
    const app = await renderApp();
    await press('Settings');
    await press(/^Text size/);
    await screen.findByText('Largest');
    await app.navigate('Search');
    expect(screen.queryByText('Largest')).not.toBeOnTheScreen();
  });

  test('a file needs a name', async () => {
    await renderApp();
    await press('Start your first work file');
    await press('Create file');
    expect(await screen.findByText('Type a name for the file.')).toBeOnTheScreen();
  });

  test('a full disk is explained and the typed name is kept', async () => {
    const app = await renderApp();
    await press('Start your first work file');
    await typeInto('File name', 'Demarcation');
    app.ports.disk.isFull = true;
    await press('Create file');
    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Demarcation')).toBeOnTheScreen();
  });

  test('an archived file is listed under Archived files', async () => {
    const { app } = await openWorkFile();
    await press('More options');
    await press('Archive');
    await screen.findByText('File archived');
    await app.navigate('ArchivedFiles');
    expect(await screen.findByText('Demarcation')).toBeOnTheScreen();
  });

  test('Undo brings a deleted file back with its items', async () => {
    const { app } = await openWorkFile();
    await press('More options');
    await press('Delete file');
    await press('Undo');
    await waitFor(async () =>
      expect(await listWorkFiles(app.services.database, { archived: false })).toMatchObject([
        { itemCount: 2 },
      ]),
    );
  });

  test('a gata typed in Devanagari digits is stored in ASCII', async () => {
    const { app, workFileId } = await openWorkFile();
    await press('Gatas and parties');
    await press('Add a gata');
    await typeInto('Gata number', '२१५क');
    await typeInto('Recorded area (hectare)', '१.५');
    await press('Save');
    await screen.findByText('Gata 215क');
    expect((await readWorkFile(app.services.database, workFileId)).gatas).toEqual([
      { gata: '215क', khata: '', areaM2: 15_000, holder: '' },
    ]);
  });
});

describe('items', () => {
  test('a filter hides the other kinds', async () => {
    await openWorkFile();
    await press('Notes 1');
    await waitFor(() => expect(screen.queryByText('Order 12/3')).not.toBeOnTheScreen());
    expect(screen.getByText('Boundary')).toBeOnTheScreen();
  });

  test('a selected item is sent under its title', async () => {
    const { app } = await openWorkFile();
    await selectItem('Order 12/3');
    await press('Send');
    await waitFor(() =>
      expect(app.ports.shareSheet.sentFiles).toMatchObject([
        { name: 'Order 12-3.pdf', mimeType: 'application/pdf' },
      ]),
    );
  });

  test('all selected items move together', async () => {
    const { listTitles } = await openWorkFile();
    await press('Select items');
    await press('Select all');
    await screen.findByText('2 selected');
    await press('Move');
    await press('Unfiled');
    await screen.findByText('2 items moved');
    expect(await listTitles(null)).toEqual(['Boundary', 'Order 12/3']);
  });

  test('Select all includes the items that the list has not loaded', async () => {
    const { app, workFileId } = await openWorkFile();
    for (let noteIndex = 0; noteIndex < 98; noteIndex++)
      await createItem(app.services, { kind: 'note', title: `Note ${noteIndex}`, workFileId });
    await press('Select items');
    await press('Select all');
    expect(await screen.findByText('100 selected')).toBeOnTheScreen();
  });

  test('a renamed item shows its new name', async () => {
    await openWorkFile();
    await selectItem('Order 12/3');
    await press('More options');
    await press('Rename');
    await typeInto('Name', 'Stay order');
    await press('Save');
    expect(await screen.findByText('Stay order')).toBeOnTheScreen();
  });

  test('a deleted item is restored from the trash', async () => {
    const { app, listTitles } = await openWorkFile();
    await selectItem('Boundary');
    await press('More options');
    await press('Delete');
    await app.navigate('Trash');
    await press('Restore Boundary');
    await screen.findByText('The trash is empty');
    expect(await listTitles()).toEqual(['Boundary', 'Order 12/3']);
  });

  test('an unsupported file is named and does not stop the others', async () => {
    const { app, listTitles } = await openWorkFile();
    app.ports.pickers.nextFiles = [
      { name: 'list.xlsx', bytes: new Uint8Array(20) },
      { name: 'field.jpg', bytes: createQuadrantPhoto({ width: 80, height: 60 }) },
    ];
    await press('Add');
    await press('PDF or picture from the phone');
    await screen.findByText('1 file added');
    expect(screen.getByText('Only PDFs and pictures can be added.')).toBeOnTheScreen();
    expect(await listTitles()).toEqual(['Boundary', 'Order 12/3', 'field']);
  });

  test('a PDF shared from another app without its extension lands in Unfiled', async () => {
    const app = await renderApp();
    const bytes = await createPdfBytes();
    await act(() => app.ports.shareReceiver.receive([{ name: 'DOC-WA0001', bytes }]));
    await screen.findByText('1 file added');
    expect(await listItems(app.services.database, { workFileId: null })).toMatchObject([
      { kind: 'pdf', title: 'DOC-WA0001', path: expect.stringMatching(/\.pdf$/) },
    ]);
  });
});

describe('notes', () => {
  test('a note typed just before the app is left survives a kill', async () => {
    const app = await renderApp();
    await app.navigate('Note');
    await typeInto('Note text', 'Boundary stone\nFound at the bend');
    await changeAppState('background');
    await app.relaunch();
    expect(await listItems(app.services.database, {})).toMatchObject([
      { title: 'Boundary stone', body: 'Boundary stone\nFound at the bend' },
    ]);
  });

  test('a note that no longer exists says so, and offers no retry', async () => {
    const app = await renderApp();
    await app.navigate('Note', { itemId: 'removed' });
    await screen.findByText('This has been deleted.');
    expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
  });

  test('an empty note is not saved', async () => {
    const app = await renderApp();
    await app.navigate('Note');
    await typeInto('Note text', '  ');
    await press('Done');
    await screen.findByText('Measure a plot');
    expect(await listItems(app.services.database, {})).toEqual([]);
  });

  test('search finds an application by its number in Devanagari digits', async () => {
    const app = await renderApp();
    await createApplication(app.services, {
      number: '40000000000001',
      portal: 'igrs',
      applicant: 'Applicant A',
      status: 'disposed',
    });
    await app.navigate('Search');
    await typeInto('Name, village or gata', '४०००');
    expect(await screen.findByText('Applicant A')).toBeOnTheScreen();
  });

  test('a search result opens its note', async () => {
    await openWorkFile();
    await press('Search this file');
    await typeInto('Name, village or gata', 'bound');
    await press(/Note · /);
    expect(await screen.findByDisplayValue('Boundary')).toBeOnTheScreen();
  });
});
