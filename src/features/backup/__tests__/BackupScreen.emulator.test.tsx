import { act, screen, waitFor } from '@testing-library/react-native';

import { reminders } from '@/database/schema/reminders';
import { refreshAccount } from '@/modules/account';
import { createItem, listItems } from '@/modules/items';
import { createRecordFields } from '@/modules/services';
import { openServices } from '@/modules/services/services';
import { getBackupReferences } from '@functions/backup/records';
import { stallChunkRequests } from '@test/backend/stallChunkRequests';
import { startTestServer } from '@test/backend/startTestServer';
import { createTestPlatform } from '@test/harness/createTestServices';
import { renderApp } from '@test/harness/renderApp';
import { press, typeInto } from '@test/harness/userActions';

import { updateBackupState } from '../services/backupState';
import { runBackup } from '../services/runBackup';

const OTHER_OWNER = { uid: 'other', email: 'earlier@sihadda.test' };

/** Opens the Backup screen of an app that is signed in to `server`. */
async function openBackupScreen(server, signInOptions, backupState = {}) {
  const client = await server.signIn(signInOptions);
  const app = await renderApp({
    prepare: async ({ ports }) => {
      ports.backend = client.ports.backend;
      ports.permissions.statuses.notifications = 'granted';
      await refreshAccount(ports);
      await updateBackupState(ports.keyValueStore, backupState);
    },
  });
  await app.navigate('Backup');
  return { ...app, uid: client.uid };
}

const openProScreen = async (backupState?) =>
  openBackupScreen(await startTestServer(), { isPro: true }, backupState);

test('a manual backup is listed with its time', async () => {
  await openProScreen();
  await press('Back up now');
  expect(await screen.findByText('Last backup')).toBeOnTheScreen();
  expect(await screen.findByText(/^This phone · /)).toBeOnTheScreen();
});

test('a free account is offered the ZIP copy instead', async () => {
  await openBackupScreen(await startTestServer(), {});
  expect(await screen.findByText('Backup is part of Pro')).toBeOnTheScreen();
  expect(screen.queryByText('Back up now')).toBeNull();
});

test('a full quota stops the backup with a message', async () => {
  const server = await startTestServer();
  const { uid } = await openBackupScreen(server, { isPro: true });
  const { backup } = getBackupReferences(server.dependencies.firestore, uid);
  await backup.set({ wrappedKey: null, usedBytes: 25e9, revision: 0, cleanupAtMs: null });
  await press('Back up now');
  expect(await screen.findByText(/^Your 25 GB of backup space is full/)).toBeOnTheScreen();
});

test('offline, a backup says No connection', async () => {
  const { ports } = await openProScreen();
  await screen.findByText('0 KB of 25 GB used');
  jest.spyOn(ports.network, 'isOnline').mockReturnValue(false);
  await press('Back up now');
  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
});

test("the app asks before backing up another account's data", async () => {
  const { ports } = await openProScreen({ owner: OTHER_OWNER });
  await press('Back up now');
  await screen.findByText(/^This phone was used with earlier@sihadda.test/);
  expect(ports.requestedUrls.join()).not.toContain('createSnapshot');
  await press('Back up to this account');
  expect(await screen.findByText('Last backup')).toBeOnTheScreen();
});

test('the automatic backup runs once it is turned on', async () => {
  await openProScreen();
  await press(/^Automatic backup/);
  await press(/^On Wi-Fi only/);
  expect(await screen.findByText('Last backup')).toBeOnTheScreen();
});

test('a stopped backup leaves no error and no snapshot', async () => {
  const { ports } = await openProScreen();
  const stalledRequest = stallChunkRequests(ports);
  await press('Back up now');
  await act(() => stalledRequest);
  await press('Stop');
  expect(await screen.findByText('This phone is not backed up')).toBeOnTheScreen();
  expect(screen.queryByText('The backup did not finish')).toBeNull();
});

describe('a restore on a new phone', () => {
  async function openNewPhone() {
    const server = await startTestServer();
    const platform = createTestPlatform();
    const client = await server.signIn({ isPro: true, deviceName: 'Old phone', platform });
    const oldPhone = await openServices({ ...platform, ...client.ports });
    await createItem(oldPhone, { kind: 'note', title: 'Boundary dispute', workFileId: null });
    const record = createRecordFields(oldPhone);
    const dueAt = new Date(Date.now() + 5 * 86_400_000);
    await oldPhone.database
      .insert(reminders)
      .values({ ...record, seriesId: record.id, kind: 'task', title: 'Survey', dueAt });
    await runBackup(oldPhone, { signal: new AbortController().signal });

    const app = await openBackupScreen(server, { email: client.email });
    await press(/Old phone/);
    return app;
  }

  it('brings back reminders and search', async () => {
    const app = await openNewPhone();
    await press(/^Restore to this phone/);
    await screen.findByText('Your work is restored');
    await waitFor(() => expect(app.ports.notifications.scheduled).toHaveLength(1));
    await app.navigate('Search');
    await typeInto('Name, village or gata', 'dispute');
    expect(await screen.findByText(/Boundary/)).toBeOnTheScreen();
  });

  it('says how much space it lacks, and succeeds when tried again', async () => {
    const { ports } = await openNewPhone();
    ports.disk.isFull = true;
    await press(/^Restore to this phone/);
    await screen.findByText(/^The phone needs .* more free space/);
    ports.disk.isFull = false;
    await press('Try again');
    expect(await screen.findByText('Your work is restored')).toBeOnTheScreen();
  });

  it('returns to the list with nothing added when it is cancelled', async () => {
    const { ports, services } = await openNewPhone();
    const stalledRequest = stallChunkRequests(ports);
    await press(/^Restore to this phone/);
    await act(() => stalledRequest);
    await press('Cancel');
    await screen.findByText('Saved backups');
    expect(await listItems(services.database, {})).toEqual([]);
  });
});
