import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { callApi } from '@/api';
import { items } from '@/database/schema/items';
import { saveDisplayName } from '@/modules/account';
import { listShares, openShare } from '@contracts/api/shares';
import { formatAppLink } from '@contracts/shareAccess';

import { addNote, uploadShare } from '../backend/shareFixtures';
import { signInToApp } from '../backend/signInToApp';
import { stallChunkRequests } from '../backend/stallChunkRequests';
import { createFakeBackendPorts } from '../fakes/backend';
import { createTestServices } from '../harness/createTestServices';
import { renderApp } from '../harness/renderApp';
import { press, typeInto } from '../harness/userActions';

const NETWORK_WAIT = { timeout: 30_000 };

async function renderWithNote() {
  const app = await renderApp({ prepare: signInToApp });
  const note = await addNote(app.services, 'Boundary agreed');
  return { app, selection: { itemIds: [note.id] } };
}

test('acceptance 6: a free user’s fourth share is refused with the limit message', async () => {
  const { app, selection } = await renderWithNote();
  for (let count = 0; count < 3; count++) await uploadShare(app.services, selection);
  await app.navigate('Note', { itemId: selection.itemIds[0] });
  await press('Share');
  await press('Create link');
  expect(
    await screen.findByText(/A free account can have 3 active shares/, {}, NETWORK_WAIT),
  ).toBeOnTheScreen();
  expect((await callApi(app.ports, listShares, {})).sent).toHaveLength(3);
});

test('the sender confirms the colleague’s name before anything is sent', async () => {
  const colleague = await createTestServices(createFakeBackendPorts);
  const { colleagueCode } = await signInToApp(colleague);
  await saveDisplayName(colleague.ports, 'Halka 12');
  const { app, selection } = await renderWithNote();
  await app.navigate('ShareCreate', selection);
  await press('Colleague');
  await typeInto('Colleague code', colleagueCode.toLowerCase());
  await press('Find colleague');
  await screen.findByText('Send to Halka 12?', {}, NETWORK_WAIT);
  expect((await callApi(app.ports, listShares, {})).sent).toEqual([]);
  await press('Yes, send');
  expect(await screen.findByText('Sent to Halka 12', {}, NETWORK_WAIT)).toBeOnTheScreen();
});

test('a deep link asks for the PIN, and adds an editable copy', async () => {
  const addListener = jest.spyOn(Linking, 'addEventListener').mockClear();
  const { app, selection } = await renderWithNote();
  const url = formatAppLink(await uploadShare(app.services, selection, { pin: '1234' }));
  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener({ url })));
  await screen.findByText('Enter the PIN', {}, NETWORK_WAIT);
  await typeInto('PIN', '1234');
  await press('Open');
  await screen.findByText('Add to my work', {}, NETWORK_WAIT);
  await press('Add to my work');
  expect(await screen.findByDisplayValue('Boundary agreed', {}, NETWORK_WAIT)).toBeOnTheScreen();
  expect(await app.services.database.select().from(items)).toHaveLength(2);
});

test('a link stops opening once it is stopped on the Shares screen', async () => {
  const { app, selection } = await renderWithNote();
  await uploadShare(app.services, selection);
  await app.navigate('Shares');
  await screen.findByText('Active: 1 of 3', {}, NETWORK_WAIT);
  await press(/Note/);
  await press('Copy link');
  await press(/Note/);
  await press('Stop sharing');
  await screen.findByText('Stop sharing this?');
  await press('Stop sharing');
  await screen.findByText('Ended', {}, NETWORK_WAIT);
  await press('Open a copied link');
  expect(await screen.findByText('No longer shared', {}, NETWORK_WAIT)).toBeOnTheScreen();
});

test('a colleague’s share opens from the Received tab', async () => {
  const colleague = await createTestServices(createFakeBackendPorts);
  await signInToApp(colleague);
  await saveDisplayName(colleague.ports, 'Halka 12');
  const { id } = await addNote(colleague, 'Boundary agreed', { title: 'Khiriya' });
  const app = await renderApp({
    prepare: async services => {
      const { colleagueCode } = await signInToApp(services);
      await saveDisplayName(services.ports, 'Halka 7');
      await uploadShare(colleague, { itemIds: [id] }, { colleagueCode });
    },
  });
  await app.navigate('Shares');
  await press('Received');
  await screen.findByText('Halka 12', {}, NETWORK_WAIT);
  await press(/Halka 12/);
  expect(await screen.findByText(/^From Halka 12/, {}, NETWORK_WAIT)).toBeOnTheScreen();
});

test('a link that wrong PINs have locked opens again once its sender unlocks it', async () => {
  const { app, selection } = await renderWithNote();
  const { shareId } = await uploadShare(app.services, selection, { pin: '1234' });
  const open = pin => callApi(app.ports, openShare, { shareId, pin }, { isPublic: true });
  for (let count = 0; count < 5; count++) await open('0000').catch(() => undefined);
  await app.navigate('Shares');
  await screen.findByText(/Locked for a while/, {}, NETWORK_WAIT);
  await press(/Note/);
  await press(/^Unlock/);
  await screen.findByText(/Open until/, {}, NETWORK_WAIT);
  expect((await open('1234')).share.status).toBe('active');
});

test('a cancelled upload does not count as an active share', async () => {
  const { app, selection } = await renderWithNote();
  const stalledRequest = stallChunkRequests(app.ports);
  await app.navigate('ShareCreate', selection);
  await press('Create link');
  await act(() => stalledRequest);
  await press('Cancel');
  await screen.findByText('Create link');
  await waitFor(async () => {
    expect((await callApi(app.ports, listShares, {})).sent).toMatchObject([{ status: 'revoked' }]);
  }, NETWORK_WAIT);
});
