import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { callApi } from '@/api';
import { readCachedAccount } from '@/modules/account';
import { readIsPro } from '@/modules/entitlements';
import { createWorkFile } from '@/modules/workFiles';
import { removeDevice } from '@contracts/api/accounts';
import { readSignInCode } from '@dev/backend/testLogins';
import { getEmulatorPorts } from '@test/backend/emulatorPorts';
import { signInToApp } from '@test/backend/signInToApp';
import { renderApp } from '@test/harness/renderApp';
import { changeAppState, press, typeInto } from '@test/harness/userActions';

async function requestCode(prepare?) {
  const app = await renderApp({ prepare });
  const email = `${randomUUID()}@sihadda.test`;
  await press('Settings');
  await press('Account');
  await typeInto('Email address', ` ${email} `);
  await press('Send code');
  return { app, email };
}

test('the mailed code signs the user in', async () => {
  const { email } = await requestCode();
  await screen.findByText('Send a new code');
  await typeInto('6-digit code', await readSignInCode(getEmulatorPorts(), email));
  expect(await screen.findByText(email)).toBeOnTheScreen();
});

test('signing in offline says No connection and offers a retry', async () => {
  await requestCode(({ ports }) => ports.network.setOnline(false));
  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('the name for colleagues is saved to the profile document', async () => {
  const app = await renderApp({ prepare: signInToApp });
  await app.navigate('Account');
  await press('Add your name');
  await typeInto('The name that colleagues see', 'हल्का लेखपाल');
  await press('Save');
  expect(await screen.findByText('हल्का लेखपाल')).toBeOnTheScreen();
});

test.each(['Sign out', 'Delete account'])('%s keeps the local files', async action => {
  const app = await renderApp({ prepare: signInToApp });
  await createWorkFile(app.services, { title: 'Demarcation' });
  await app.navigate('Account');
  await press(action);
  await press(action);
  await screen.findByText('Sign in first');
  await app.relaunch();
  expect(await screen.findByText('Demarcation')).toBeOnTheScreen();
});

test('Pro works offline until it ends', async () => {
  const { ports } = await renderApp({
    prepare: services => signInToApp(services, { isPro: true }),
  });
  ports.network.setOnline(false);
  const isProBeforeEnd = await readIsPro(ports);
  ports.clock.advance(366 * 86_400_000);
  expect([isProBeforeEnd, await readIsPro(ports)]).toEqual([true, false]);
});

test('a removed phone signs itself out and says why', async () => {
  const { ports } = await renderApp({ prepare: signInToApp });
  const { devices } = await readCachedAccount(ports);
  await callApi(ports, removeDevice, { deviceId: devices[0].id });
  await changeAppState('active');
  expect(await screen.findByText(/removed from your account/)).toBeOnTheScreen();
  expect(await readCachedAccount(ports)).toBeNull();
});
