import { act, screen, waitFor } from '@testing-library/react-native';

import { listItems } from '@/modules/items';
import {
  createDemarcationFile,
  createGpsPhoto,
  createVisit,
  VISIT_TIME,
} from '@test/fixtures/fieldwork';
import { renderApp } from '@test/harness/renderApp';
import { press, typeInto } from '@test/harness/userActions';

type App = Awaited<ReturnType<typeof renderApp>>;

async function makePdf() {
  await press('Make PDF');
  await screen.findByText('Send PDF', {}, { timeout: 50_000, interval: 250 });
}

async function pasteFarmers(app: App, list: string) {
  app.ports.clipboard.setText(list);
  await press('Paste a list');
  await press('Paste the copied list');
  await press(/^Add \d+ rows?$/);
}

describe('reports', () => {
  it('acceptance 11: the app report carries the unofficial label', async () => {
    const app = await renderApp({ now: VISIT_TIME });
    await app.navigate('FieldVisit', { itemId: await createVisit(app.services) });
    await press('Make report');
    await press(/^Spot memo/);

    await makePdf();

    const [report] = await listItems(app.services.database, { kinds: ['report'] });
    const { pageTexts } = await app.ports.documentWorker.run('extract-text', {
      path: report!.path!,
    });
    expect(pageTexts).toEqual([expect.stringContaining('This is not an official document')]);
  });

  it('names the smallest size when the limit cannot be met', async () => {
    const app = await renderApp({ now: VISIT_TIME });
    await app.navigate('ReportForm', { templateId: 'residence' });
    await typeInto('At most', '1');

    await makePdf();

    expect(
      screen.getByText(/It does not fit in 1 KB\. The smallest size reached is \d+ KB/),
    ).toBeOnTheScreen();
  });

  it('offers an unfinished report again after the process is killed', async () => {
    const app = await renderApp({ now: VISIT_TIME });
    const { id: workFileId } = await createDemarcationFile(app.services);
    await app.navigate('ReportForm', { templateId: 'mutation', workFileId });
    await typeInto('Deed number', '4417');
    await screen.findByText('Saved');

    await app.relaunch();
    await app.navigate('Report', { workFileId });
    await press(/^Mutation Report/);

    expect(await screen.findByDisplayValue('4417')).toBeOnTheScreen();
  });
});

describe('repeating rows', () => {
  async function openCropDamage() {
    const app = await renderApp({ now: VISIT_TIME });
    await app.navigate('ReportForm', { templateId: 'cropDamage' });
    return app;
  }

  it('exports 60 pasted farmers as CSV with their totals', async () => {
    const app = await openCropDamage();
    const lines = Array.from(
      { length: 60 },
      (_, index) => `कृषक ${index}\tपिता\t00128\t16/1\t1/2\tगेहूँ\t0.4\t0.25`,
    );
    await pasteFarmers(app, lines.join('\n'));

    await press('Affected farmers: paste or export');
    await press(/^Send as CSV/);
    await waitFor(() => expect(app.ports.shareSheet.sentFiles).toHaveLength(1));

    const csv = Buffer.from(app.ports.shareSheet.sentFiles[0].bytes).toString();
    expect(csv.split('\r\n').slice(-2)).toEqual([
      '60,कृषक 59,पिता,"=""00128""","=""16/1""","=""1/2""",Wheat,0.4000,0.2500,,',
      'Total,,,,,,,24.0000,15.0000,,',
    ]);
  });

  it('makes no PDF while a row is invalid', async () => {
    const app = await openCropDamage();
    await pasteFarmers(app, 'राम,,,214,,,0.4,0.5');

    await press('Make PDF');

    expect(
      await screen.findByText('First correct the entry marked in “Affected farmers”.'),
    ).toBeOnTheScreen();
  });

  it('edits the copy, not the original, after Duplicate', async () => {
    const app = await openCropDamage();
    await pasteFarmers(app, 'राम,,,214');
    await press(/Gata no. 214/);

    await press('Duplicate row');
    await typeInto('Farmer', 'श्याम');
    await press('Done');

    expect(screen.getAllByText(/^(राम|श्याम)$/).map(text => text.props.children)).toEqual([
      'राम',
      'श्याम',
    ]);
  });

  it('gives a row the photo that was taken for it', async () => {
    const app = await openCropDamage();
    await press('Add farmer');
    await press('Take photo');

    await act(() => createGpsPhoto(app.services, null));
    await act(async () => app.navigationRef.goBack());

    expect(await screen.findByLabelText('Remove मेड़')).toBeOnTheScreen();
  });
});
