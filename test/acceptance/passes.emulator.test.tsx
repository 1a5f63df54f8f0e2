import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import { readActivePass } from '@/modules/entitlements';
import { signInToApp } from '@test/backend/signInToApp';
import { renderApp } from '@test/harness/renderApp';
import { press, typeInto } from '@test/harness/userActions';

const DAY_MS = 86_400_000;
const BUY_ANSH = 'Ansh pass: Buy 3 days, ₹59.00';

async function openPasses(prepare = signInToApp) {
  const app = await renderApp({ prepare });
  await app.navigate('Passes');
  await screen.findByText('₹59.00');
  return app;
}

const getSurveyCard = () => within(screen.getByTestId('pass-survey'));
const pressSurveyTrial = () =>
  fireEventAsync.press(getSurveyCard().getByRole('button', { name: 'Start trial' }));

async function readDayCount(app, passKind: string) {
  const { startsAt, endsAt } = await readActivePass(app.ports, passKind);
  return (Date.parse(endsAt) - Date.parse(startsAt)) / DAY_MS;
}

test('acceptance 9: Start trial makes the survey pass active for 1 day, and the button disappears', async () => {
  const app = await openPasses();
  await typeInto('Employee code', ' up१२३ ');
  const tapTimeMs = Date.now();
  await pressSurveyTrial();

  expect(await screen.findByText('Trial active · 24 hours left')).toBeOnTheScreen();
  expect(screen.getByText(/Employee code UP123$/)).toBeOnTheScreen();
  expect(getSurveyCard().queryByText('Start trial')).not.toBeOnTheScreen();
  const startMs = Date.parse((await readActivePass(app.ports, 'survey')).startsAt);
  expect(tapTimeMs <= startMs && startMs <= Date.now()).toBe(true);
  expect(await readDayCount(app, 'survey')).toBe(1);
});

test('the survey trial asks for the employee code first', async () => {
  await openPasses();
  await pressSurveyTrial();
  expect(await screen.findByText('Type your employee code first.')).toBeOnTheScreen();
});

test('a user who is signed out sees prices, and is asked to sign in to buy', async () => {
  await openPasses(async () => undefined);
  await press(BUY_ANSH);
  expect(await screen.findByText('Send code')).toBeOnTheScreen();
});

test('buying again extends the pass', async () => {
  const app = await openPasses();
  await press(BUY_ANSH);
  await press('Ansh pass: Add 7 days, ₹99.00');
  await screen.findByText('Active · 10 days left');
  expect(await readDayCount(app, 'ansh')).toBe(10);
});

test('a pending payment is granted when the store completes it', async () => {
  const app = await openPasses();
  app.ports.billing.outcome = 'pending';
  await press(BUY_ANSH);
  await screen.findByText('Payment pending');
  await act(() => app.ports.billing.completePendingPayments());
  expect(await screen.findByText('Active · 3 days left')).toBeOnTheScreen();
});

test('an interrupted purchase completes at the next launch, with its employee code', async () => {
  const app = await openPasses();
  app.ports.billing.outcome = 'interrupted';
  await typeInto('Employee code', 'UP123');
  await press('Survey pass: Buy 7 days, ₹99.00');
  await press('Continue');
  await waitFor(async () => expect(await app.ports.billing.restore()).toHaveLength(1));
  await app.relaunch();
  await screen.findByText('Your purchase is active');
  expect(await readActivePass(app.ports, 'survey')).toMatchObject({ employeeCode: 'UP123' });
});

test('Pro bought from the lock sheet unlocks the tool', async () => {
  const app = await renderApp({ prepare: signInToApp });
  await app.navigate('PdfTool', { tool: 'watermark' });
  await press('See Pro prices');
  await press('365 days');
  await press('Buy 365 days · ₹1,099.00');
  await screen.findByText('Active · 365 days left');
  await press('Back');
  expect(await screen.findByText('From the phone')).toBeOnTheScreen();
});
