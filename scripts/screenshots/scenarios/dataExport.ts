import type { FileChooser } from 'playwright-core';

import type { Scenario, ScenarioSession } from '../scenario';

const FORTY_DAYS_MS = 40 * 24 * 60 * 60 * 1000;

async function captureTransfer({
  page,
  t,
  navigate,
  press,
  waitForText,
  capture,
  loadSampleData,
}: ScenarioSession): Promise<void> {
  const startImport = async (): Promise<FileChooser> => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      press(t('archive:import.start')),
    ]);
    return chooser;
  };

  await loadSampleData(['notes', 'photos']);
  await navigate('StorageUse');
  await capture('storageUse.default');
  await navigate('DataExport');
  await capture('dataExport.choices');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(t('archive:export.start')),
  ]);
  await waitForText(t('archive:export.doneTitle'));
  await capture('dataExport.exported');
  await press(t('done'));
  // The import then has a deleted item to report.
  await page.evaluate(() =>
    window.sihadda.services.database.run("delete from items where kind = 'note'"),
  );
  const archiveChooser = await startImport();
  await capture('dataExport.importing');
  await archiveChooser.setFiles(await download.path());
  await waitForText(t('archive:import.doneTitle'));
  await capture('dataExport.imported');
  await press(t('done'));
  const damagedFileChooser = await startImport();
  await damagedFileChooser.setFiles({
    name: 'a.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from('not a ZIP'),
  });
  await waitForText(t('archive:import.failedTitle'));
  await capture('dataExport.damaged');
}

async function captureReminder({
  page,
  t,
  waitForText,
  capture,
  loadSampleData,
}: ScenarioSession): Promise<void> {
  await page.evaluate(
    offsetMs => window.sihadda.ports.clock.set(new Date(Date.now() - offsetMs)),
    FORTY_DAYS_MS,
  );
  await loadSampleData(['notes']);
  await page.evaluate(() => window.sihadda.ports.clock.set(new Date()));
  await waitForText(t('archive:reminder.titleNone'));
  await page
    .getByText(t('archive:reminder.titleNone'))
    .evaluate(title => title.scrollIntoView({ block: 'center' }));
  await capture('home.exportReminder');
}

export const scenarios: Scenario[] = [
  { name: 'transfer', run: captureTransfer },
  { name: 'reminder', run: captureReminder },
];
