import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { listDiaryEntries } from '@/modules/diary/diaryService';
import { createItem, listItems, readItem, updateItem } from '@/modules/items';
import { createReminder, updateReminder } from '@/modules/reminders/reminderService';
import { attachItemsToVisit, listVisitAttachments, readVisit } from '@/modules/visits';
import { createDemarcationFile, createVisit, VISIT_TIME } from '@test/fixtures/fieldwork';
import { renderApp } from '@test/harness/renderApp';
import { changeAppState, pickDateTime, press, typeInto } from '@test/harness/userActions';

type App = Awaited<ReturnType<typeof renderApp>>;

const NOTES_LABEL = 'What you found on the spot';

function waitForItem(app: App, kind: 'visit' | 'voice') {
  return waitFor(async () => {
    const items = await listItems(app.services.database, { kinds: [kind] });
    expect(items).toHaveLength(1);
    return items[0]!;
  });
}

async function goBack(app: App) {
  await act(async () => app.navigationRef.goBack());
}

describe('field visit', () => {
  async function openNewVisit() {
    const app = await renderApp({ now: VISIT_TIME });
    const workFile = await createDemarcationFile(app.services);
    await app.navigate('FieldVisit', { workFileId: workFile.id });
    await screen.findByText('Gata no. 215क');
    return app;
  }

  it('totals the gatas that it takes from the work file', async () => {
    await openNewVisit();

    expect(screen.getByText('0.3890')).toBeOnTheScreen();
  });

  it('stores nothing when it is left untouched', async () => {
    const app = await openNewVisit();

    await goBack(app);

    expect(await listItems(app.services.database, {})).toEqual([]);
  });

  it('keeps typed notes after the process is killed', async () => {
    const app = await openNewVisit();
    await typeInto(NOTES_LABEL, 'मेड़ टूटी है');
    const { id } = await waitForItem(app, 'visit');

    await app.relaunch();
    await app.navigate('FieldVisit', { itemId: id });

    expect(await screen.findByDisplayValue('मेड़ टूटी है')).toBeOnTheScreen();
  });

  it('saves on retry what a full disk refused', async () => {
    const app = await openNewVisit();
    app.ports.disk.isFull = true;
    await typeInto(NOTES_LABEL, 'मेड़ टूटी है');
    await screen.findByText('Your latest changes are not saved yet.');

    app.ports.disk.isFull = false;
    await press('Try again');

    expect((await waitForItem(app, 'visit')).body).toContain('मेड़ टूटी है');
  });

  it('stores the signature of a party who is present', async () => {
    const app = await openNewVisit();
    await press('Add राम');
    await press(/शिव · Applicant/);
    await press('Take signature');
    const pad = screen.getByLabelText('Signature pad');
    await fireEventAsync(pad, 'responderGrant', {
      nativeEvent: { pageX: 30, pageY: 330, locationX: 10, locationY: 30 },
    });
    await fireEventAsync(pad, 'responderMove', { nativeEvent: { pageX: 130, pageY: 350 } });
    await press('Use this signature');
    await press('Done');
    await goBack(app);

    await waitFor(async () => {
      const { values } = await readVisit(
        app.services.database,
        (await waitForItem(app, 'visit')).id,
      );
      expect(values.tables.people).toEqual([
        {
          cells: { name: 'राम', relativeName: 'शिव', role: 'Applicant' },
          signature: { pathData: 'M2.5 2.5L102.5 22.5', width: 105, height: 25 },
        },
      ]);
    });
  });

  it('restores a deleted row on Undo', async () => {
    await openNewVisit();
    await press(/Gata no. 215क/);
    await press('Delete row');
    expect(screen.queryByText('Gata no. 215क')).not.toBeOnTheScreen();

    await press('Undo');

    expect(await screen.findByText('Gata no. 215क')).toBeOnTheScreen();
  });

  it('takes its attachments along into a chosen work file', async () => {
    const app = await renderApp({ now: VISIT_TIME });
    const workFile = await createDemarcationFile(app.services);
    const visitId = await createVisit(app.services);
    const voice = await createItem(app.services, {
      kind: 'voice',
      title: 'बयान',
      workFileId: null,
    });
    await attachItemsToVisit(app.services, visitId, [voice.id]);
    await app.navigate('FieldVisit', { itemId: visitId });

    await press(/Unfiled/);
    await press(/खिरिया पैमाइश/);

    await waitFor(async () =>
      expect((await readItem(app.services.database, voice.id)).workFileId).toBe(workFile.id),
    );
  });

  it('puts a removed attachment back once on Undo', async () => {
    const app = await renderApp({ now: VISIT_TIME });
    const visitId = await createVisit(app.services);
    const voice = await createItem(app.services, {
      kind: 'voice',
      title: 'बयान',
      workFileId: null,
    });
    await attachItemsToVisit(app.services, visitId, [voice.id]);
    await app.navigate('FieldVisit', { itemId: visitId });
    await press('Remove बयान');
    await waitFor(() => expect(screen.queryByLabelText('Remove बयान')).not.toBeOnTheScreen());

    await press('Undo');

    expect(await screen.findAllByLabelText('Remove बयान')).toHaveLength(1);
  });

  it('shows the photos after the first 12 on request', async () => {
    const app = await renderApp();
    const visitId = await createVisit(app.services);
    for (let index = 0; index < 14; index++) {
      const photo = await createItem(app.services, {
        kind: 'photo',
        title: 'मेड़',
        workFileId: null,
      });
      await attachItemsToVisit(app.services, visitId, [photo.id]);
    }
    await app.navigate('FieldVisit', { itemId: visitId });

    await press('Show more (2)');

    expect(screen.getAllByLabelText(/^Photo \d+$/)).toHaveLength(14);
  });

  it('keeps a title that the user gave it', async () => {
    const app = await renderApp({ now: VISIT_TIME });
    const visitId = await createVisit(app.services);
    await updateItem(app.services, visitId, { title: 'पहली जाँच' });
    await app.navigate('FieldVisit', { itemId: visitId });

    await pickDateTime('Date of visit', '12/01/2027');
    await screen.findByText('Saved');

    expect((await readItem(app.services.database, visitId)).title).toBe('पहली जाँच');
  });

  it('hides voice notes when the microphone is denied', async () => {
    const app = await renderApp({
      prepare: ({ ports }) => (ports.permissions.statuses.microphone = 'denied'),
    });
    await app.navigate('FieldVisit');
    await screen.findByText('From files');

    await waitFor(() => expect(screen.queryByText('Voice note')).not.toBeOnTheScreen());
  });
});

describe('voice notes', () => {
  async function recordSound(app: App, durationMs: number) {
    await press('Start recording');
    await screen.findByText('Recording');
    await act(() => app.ports.audioRecorder.captureSound(durationMs));
  }

  async function startRecording(durationMs: number) {
    const app = await renderApp({ now: VISIT_TIME });
    await app.navigate('VoiceNote');
    await recordSound(app, durationMs);
    return app;
  }

  it('attaches a recording to the visit that it was started from', async () => {
    const app = await renderApp({ now: VISIT_TIME });
    await app.navigate('FieldVisit');
    await screen.findByText('From files');
    await press('Voice note');
    await recordSound(app, 84_000);
    await press('Finish and save');
    await screen.findByText('0:00 / 1:24');

    const visit = await waitForItem(app, 'visit');
    expect(await listVisitAttachments(app.services.database, visit.id)).toMatchObject([
      { kind: 'voice', durationMs: 84_000 },
    ]);
  });

  it('continues the same recording after a pause', async () => {
    const app = await startRecording(2_000);
    await press('Pause');
    await press('Resume recording');
    await screen.findByText('Recording');
    await act(() => app.ports.audioRecorder.captureSound(3_000));
    await press('Finish and save');

    expect((await waitForItem(app, 'voice')).durationMs).toBe(5_000);
  });

  it('pauses when the app leaves the foreground', async () => {
    const app = await startRecording(2_000);

    await changeAppState('background');

    await waitFor(() => expect(app.ports.audioRecorder.status).toBe('paused'));
    await changeAppState('active');
  });

  it('keeps the recording when the screen is left', async () => {
    const app = await startRecording(2_000);

    await goBack(app);

    expect((await waitForItem(app, 'voice')).durationMs).toBe(2_000);
  });

  it('recovers the recording after the process is killed', async () => {
    const app = await startRecording(7_000);

    app.ports.audioRecorder.kill();
    await app.relaunch();

    expect(await waitForItem(app, 'voice')).toMatchObject({
      title: 'Voice note 14/01/2027 10:42',
      durationMs: 7_000,
      sizeBytes: 28_000,
    });
  });

  it('leaves no file after a discarded recording', async () => {
    const app = await startRecording(2_000);

    await press('Delete recording');
    await press(/^Delete$/);
    await screen.findByText('Tap the microphone and speak');

    expect(await app.ports.files.list('drafts')).toEqual([]);
  });

  it('plays from the position that was sought', async () => {
    const app = await startRecording(30_000);
    await press('Finish and save');

    await press('Forward 10 seconds');
    await press('Play');

    await waitFor(() => expect(app.ports.audioPlayer.current?.positionMs).toBe(10_000));
  });

  it.each([
    ['Back 10 seconds', 14_000, 4_000],
    ['Back 10 seconds', 4_000, 0],
    ['Forward 10 seconds', 25_000, 30_000],
  ])('seeks with "%s" from %i ms to %i ms during playback', async (label, startMs, expectedMs) => {
    const { audioPlayer } = (await startRecording(30_000)).ports;
    await press('Finish and save');
    await press('Play');
    await screen.findByLabelText('Pause');
    audioPlayer.current!.positionMs = startMs;
    act(() => audioPlayer.current!.listener.onProgress(startMs));

    await press(label);

    await waitFor(() => expect(audioPlayer.current?.positionMs).toBe(expectedMs));
  });

  it('rewinds at the end of playback', async () => {
    const app = await startRecording(30_000);
    await press('Finish and save');
    await press('Forward 10 seconds');
    await press('Play');
    await screen.findByLabelText('Pause');

    await act(async () => app.ports.audioPlayer.current!.listener.onEnd());

    expect(await screen.findByText('0:00 / 0:30')).toBeOnTheScreen();
  });
});

describe('diary', () => {
  async function finishTask(app: App, title: string, doneAt: Date) {
    const reminderId = await createReminder(app.services, { title, kind: 'task', dueAt: doneAt });
    await updateReminder(app.services, reminderId, { doneAt });
  }

  async function openDiary(app: App) {
    await app.navigate('Tabs', { screen: 'Work' });
    await press('Diary');
  }

  it('is prefilled from that day’s visits and finished tasks only', async () => {
    const app = await renderApp({ now: VISIT_TIME });
    await createVisit(app.services);
    await createVisit(app.services, { village: 'रामपुर', visitDate: '13/01/2027' });
    await finishTask(app, 'खतौनी मिलान', new Date(2027, 0, 14, 0, 0));
    await finishTask(app, 'कल का काम', new Date(2027, 0, 13, 23, 59));

    await app.navigate('DiaryEntry');
    await screen.findByLabelText('Work done');
    await press('Done');

    await waitFor(async () => {
      const [entry] = await listDiaryEntries(app.services.database, '2027-01-14', '2027-01-14');
      expect(entry?.values.fields).toEqual({
        villages: 'खिरिया',
        workDone: 'Field visit: village खिरिया, gata 214\nखतौनी मिलान',
      });
    });
  });

  it('appends later work to what was typed', async () => {
    const app = await renderApp({ now: VISIT_TIME });
    await app.navigate('DiaryEntry');
    await typeInto('Work done', 'बैठक');
    await screen.findByText('Saved');
    await goBack(app);
    await finishTask(app, 'खतौनी मिलान', VISIT_TIME);

    await app.navigate('DiaryEntry');
    await press('Add to the diary');

    expect(screen.getByLabelText('Work done').props.value).toBe('बैठक\nखतौनी मिलान');
  });

  it('saves text under its own day when the date is changed', async () => {
    const app = await renderApp({ now: VISIT_TIME });
    await app.navigate('DiaryEntry');
    await typeInto('Work done', 'बैठक');

    await pickDateTime('Date', '12/01/2027');

    await waitFor(async () => {
      const entries = await listDiaryEntries(app.services.database, '2027-01-01', '2027-01-31');
      expect(entries).toMatchObject([
        { day: '2027-01-14', values: { fields: { workDone: 'बैठक' } } },
      ]);
    });
  });

  it('prints the month from a day that had only a visit', async () => {
    const app = await renderApp({ now: VISIT_TIME });
    await createVisit(app.services, { visitDate: '12/01/2027' });
    await openDiary(app);
    await press(/The diary is not written yet/);
    await press('Field tour');
    await typeInto('Travelled (km)', '१८');
    await press('Done');

    await press('PDF of this month');
    await press('हिंदी');
    await waitFor(() => expect(app.navigationRef.getCurrentRoute()?.name).toBe('PdfViewer'));

    const { path } = app.navigationRef.getCurrentRoute()!.params;
    const { pageTexts } = await app.ports.documentWorker.run('extract-text', { path });
    expect(pageTexts[0]!.replace(/\s/g, '')).toContain(
      '12/01/2027मंगलवारखिरियाक्षेत्रभ्रमण·यात्रा(किमी):18',
    );
  });
});
