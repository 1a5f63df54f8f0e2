import type { Scenario, ScenarioSession } from '../scenario';

const LONG_TITLE = 'ग्राम खिरिया मजरा पूरे बलदेव सिंह के चकमार्ग और खलिहान पर अतिक्रमण की जाँच';
const LONG_NAME = 'आवेदक क पुत्र स्वर्गीय पिता क निवासी मजरा पूरे बलदेव सिंह';

/** A statement that inserts `rowCount` rows, an hour apart. Each expression can use `n`, from 1. */
function createInsert(table: string, rowCount: number, columns: Record<string, string>): string {
  const time = `${Date.now()} - n * 3600000`;
  const allColumns = { id: `'${table}' || n`, created_at: time, updated_at: time, ...columns };
  return `insert into "${table}" (${Object.keys(allColumns).join()})
    with recursive numbers(n) as (select 1 union all select n + 1 from numbers limit ${rowCount})
    select ${Object.values(allColumns).join()} from numbers`;
}

async function insertHeavyData({ page }: ScenarioSession): Promise<void> {
  const statements = [
    createInsert('work_files', 300, {
      title: `'${LONG_TITLE} ' || n`,
      village: `'पूरे बलदेव सिंह खिरिया खुर्द'`,
    }),
    createInsert('items', 2_000, {
      work_file_id: `'work_files1'`,
      kind: `iif(n % 4, 'photo', 'note')`,
      title: `'${LONG_NAME} ' || n`,
    }),
    createInsert('applications', 300, {
      work_file_id: `iif(n < 3, 'work_files1', null)`,
      portal: `'igrs'`,
      number: `40000000000000 + n || ''`,
      applicant: `'${LONG_NAME}'`,
      subject: `'${LONG_TITLE}'`,
      status: `'pending'`,
      due_at: `${Date.now()} + (n - 40) * 86400000`,
    }),
  ];
  for (const statement of statements)
    await page.evaluate(text => window.sihadda.services.database.run(text), statement);
  await page.reload();
}

async function captureHeavyDay(session: ScenarioSession): Promise<void> {
  const { t, press, navigate, typeInto, waitForText, capture, scrollToEnd } = session;
  await insertHeavyData(session);
  await waitForText(LONG_TITLE);
  await capture('home.heavy');
  await scrollToEnd();
  await capture('home.heavy-end');
  await press(t('tabs.Work'));
  await capture('work.heavy');
  await press(t('work:sections.applications'));
  await capture('applications.heavy');
  await navigate('Search');
  await typeInto(t('work:search.label'), '000123');
  await capture('search.application');
  await navigate('WorkFile', { workFileId: 'work_files1' });
  await capture('work-file.heavy');
  await press(t('work:items.select'));
  await press(t('work:items.selectAll'));
  await waitForText(t('work:items.selected', { count: 2_000 }));
  await press(t('work:items.move'));
  await capture('work-file.heavy-move');
  await press(t('close'));
  await press(t('send'));
  await capture('work-file.heavy-selection');
}

export const scenarios: Scenario[] = [{ name: 'heavy-day', run: captureHeavyDay }];
