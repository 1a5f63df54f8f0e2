import { screen, waitFor } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { applications } from '@/database/schema/applications';
import { type ApplicationFields, createApplication } from '@/modules/applications';
import { createItem, trashItems } from '@/modules/items';
import { createWorkFile } from '@/modules/workFiles';
import { renderApp } from '@test/harness/renderApp';
import { pickDateTime, press, typeInto } from '@test/harness/userActions';

const now = new Date(2027, 0, 14, 10, 0);

const APPLICATION: ApplicationFields = {
  number: '40015727001234',
  portal: 'igrs',
  applicant: 'Kamla',
  subject: '',
  status: 'pending',
  lastChecked: null,
  dueAt: null,
  workFileId: null,
};

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function openApplications(savedApplications: Partial<ApplicationFields>[] = []) {
  const app = await renderApp({
    now,
    prepare: async services => {
      await createWorkFile(services, { title: 'Encroachment' });
      for (const fields of savedApplications)
        await createApplication(services, { ...APPLICATION, ...fields });
    },
  });
  await press('Work');
  await press('Applications');
  return app;
}

describe('applications', () => {
  it('saves every field of a new application', async () => {
    const app = await openApplications();
    await press('New application');
    await typeInto('Application number', ' ४००१५७२७००१२३४ ');
    await typeInto('Applicant', 'Kamla');
    await pickDateTime('Due date (optional)', '20/01/2027');
    await press('Work file');
    await press(/Encroachment/);

    await press('Save');

    await expectText('Due 20/01/2027');
    expect(await app.services.database.select().from(applications)).toMatchObject([
      {
        ...APPLICATION,
        status: 'submitted',
        dueAt: new Date(2027, 0, 20),
        workFileId: expect.any(String),
      },
    ]);
  });

  it('names the required field that is empty', async () => {
    await openApplications();
    await press('New application');
    await typeInto('Application number', '1');

    await press('Save');

    await expectText('Type the applicant’s name.');
  });

  it('warns of an unusual number of digits', async () => {
    await openApplications();
    await press('New application');

    await typeInto('Application number', '123');

    await expectText(/usually have 14 digits/);
  });

  it('moves a disposed application to Closed, checked today', async () => {
    await openApplications([{}]);
    await press(/Kamla/);
    await press('Disposed');
    await press('Save');
    await expectText('No open applications');

    await press('Closed');

    await expectText('Last checked 14/01/2027');
  });

  it('lists the earliest due date first', async () => {
    await openApplications([
      { applicant: 'Applicant 1', dueAt: new Date(2027, 0, 20) },
      { applicant: 'Applicant 2', dueAt: new Date(2027, 0, 12) },
      { applicant: 'Applicant 3' },
    ]);

    const names = await screen.findAllByText(/^Applicant \d$/);

    expect(names.map(name => name.props.children)).toEqual([
      'Applicant 2',
      'Applicant 1',
      'Applicant 3',
    ]);
  });

  it('finds an application by its number in Devanagari digits', async () => {
    await openApplications(
      [1, 2, 3, 4, 5].map(index => ({ applicant: `Applicant ${index}`, number: `77${index}` })),
    );

    await typeInto('Name or number', '७७३');

    await waitFor(() =>
      expect(screen.getByText(/^Applicant \d$/)).toHaveTextContent('Applicant 3'),
    );
  });

  it('restores a deleted application on Undo', async () => {
    await openApplications([{}]);
    await press(/Kamla/);
    await press('Delete');
    await expectText('No open applications');

    await press('Undo');

    await expectText('Kamla');
  });

  it('asks before discarding typed text', async () => {
    await openApplications();
    await press('New application');
    await typeInto('Applicant', 'Kamla');

    await press('Back');

    await expectText('Discard your changes?');
  });
});

describe('export and import', () => {
  function renderWithWorkFile(createdAt: Date) {
    return renderApp({
      now: createdAt,
      prepare: async services => {
        await createWorkFile(services, { title: 'Demarcation' });
        services.ports.clock.set(now);
      },
    });
  }

  it('does not remind the user within 30 days of the first work', async () => {
    await renderWithWorkFile(new Date(2026, 11, 16));
    await screen.findByText('Demarcation');

    expect(screen.queryByText('Your work has no copy yet')).not.toBeOnTheScreen();
  });

  it('reminds the user after 30 days, until a copy is saved', async () => {
    await renderWithWorkFile(new Date(2026, 11, 15));
    await expectText('Your work has no copy yet');

    await press('Make a copy');
    await screen.findByText('Keep a copy of everything');
    await press('Make a copy');
    await expectText('The copy is saved');
    await press('Back');

    await waitFor(() =>
      expect(screen.queryByText('Your work has no copy yet')).not.toBeOnTheScreen(),
    );
  });

  it('imports the copy that it saved', async () => {
    const app = await renderWithWorkFile(now);
    await app.navigate('DataExport');
    await press('Make a copy');
    await press('Done');
    app.ports.pickers.nextFiles = app.ports.pickers.savedFiles;

    await press('Choose ZIP files');

    await expectText('The copy is imported');
  });

  it('explains a file that is not a ZIP', async () => {
    const app = await renderApp();
    await app.navigate('DataExport');
    app.ports.pickers.nextFiles = [{ name: 'a.zip', bytes: strToU8('not a ZIP') }];

    await press('Choose ZIP files');

    await expectText(/damaged, incomplete or not a ZIP file/);
  });
});

describe('storage use', () => {
  it('counts the trash apart from its kind', async () => {
    const app = await renderApp({
      prepare: async services => {
        const addPdf = async (sizeBytes: number) => {
          await services.ports.files.write('tmp/a.pdf', new Uint8Array(sizeBytes));
          return createItem(services, {
            kind: 'pdf',
            title: 'PDF',
            workFileId: null,
            sourcePath: 'tmp/a.pdf',
          });
        };
        await addPdf(300_000);
        await trashItems(services, [(await addPdf(20_000)).id]);
      },
    });

    await app.navigate('StorageUse');

    await expectText('300 KB · 1 item');
    expect(screen.getByRole('button', { name: /Trash/ })).toHaveTextContent(/20 KB · 1 item/);
  });
});
