import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns';
import { Linking } from 'react-native';

import { applications } from '@/database/schema/applications';
import { savePin } from '@/features/lock/services/pinService';
import { writeLockMode } from '@/modules/lock';
import { createReminder, type ReminderFields } from '@/modules/reminders';
import { createRecordFields, type Services } from '@/modules/services';
import { renderApp } from '@test/harness/renderApp';
import { changeAppState, pickDateTime, press, typeInto } from '@test/harness/userActions';

type App = Awaited<ReturnType<typeof renderApp>>;

const WEDNESDAY = new Date('2027-01-13T08:00');
const HEARING: ReminderFields = {
  kind: 'hearing',
  title: 'Section 34 hearing',
  dueAt: new Date('2027-01-15T11:00'),
  court: 'Tehsildar',
  caseRef: 'T2026',
};
const TASK: ReminderFields = {
  kind: 'task',
  title: 'Verify heirs',
  dueAt: new Date('2027-01-13T15:30'),
};
const PIN = '2580';

function expectFireTimes({ ports }: App, expectedTimes: string[]) {
  return waitFor(() => {
    const fireTimes = ports.notifications.scheduled.map(({ fireAt }) => fireAt);
    expect(fireTimes.sort((a, b) => +a - +b).map(time => format(time, 'EEE dd HH:mm'))).toEqual(
      expectedTimes,
    );
  });
}

async function launchWith(
  fields: ReminderFields,
  prepare?: (services: App['services']) => unknown,
) {
  let reminderId = '';
  const app = await renderApp({
    now: WEDNESDAY,
    prepare: async services => {
      reminderId = await createReminder(services, fields);
      await prepare?.(services);
    },
  });
  return { app, reminderId };
}

async function openHearing() {
  const { app, reminderId } = await launchWith(HEARING);
  await expectFireTimes(app, ['Thu 14 09:00', 'Fri 15 11:00']);
  await app.navigate('Reminder', { reminderId });
  return app;
}

/** Saves a form that a court's page has filled in. */
async function addHearing(app: App) {
  const { title, caseRef, court } = HEARING;
  await app.navigate('Reminder', { hearing: { title, caseRef, court } });
  await press('Save');
  await screen.findByText('Tomorrow, 10:00');
}

async function enableLock({ ports }: Services) {
  await savePin(ports, PIN);
  await writeLockMode(ports.keyValueStore, 'pin');
}

async function enterPin(pin: string) {
  await screen.findByRole('button', { name: '0', disabled: false });
  // One render for all digits, and no query by role, which is slow in a large tree.
  const keys = Array.from(pin, digit => screen.getAllByText(digit).at(-1)!);
  act(() => keys.forEach(key => fireEvent.press(key)));
  await press('OK');
}

async function leaveApp({ ports }: App, durationMs: number) {
  await changeAppState('background');
  ports.clock.set(new Date(ports.clock.now().getTime() + durationMs));
  await changeAppState('active');
}

describe('reminders', () => {
  it('acceptance 8: a hearing on Friday 11:00 notifies on Thursday 09:00 and on Friday', async () => {
    const app = await renderApp({ now: WEDNESDAY });
    await app.navigate('Reminder');
    await press('Hearing');
    await typeInto('Subject', 'Section 34 hearing');
    await pickDateTime('Date', '15/01/2027');
    await pickDateTime('Time', '11:00');
    await press('Save');
    await screen.findByText('15 January, 11:00');
    await expectFireTimes(app, ['Thu 14 09:00', 'Fri 15 11:00']);
  });

  it('schedules both notifications again, once each, after the system wiped them', async () => {
    const app = await openHearing();
    app.ports.notifications.scheduled = [];
    await app.relaunch();
    await expectFireTimes(app, ['Thu 14 09:00', 'Fri 15 11:00']);
  });

  it('moves both notifications when the date is edited', async () => {
    const app = await openHearing();
    await press('Edit');
    await pickDateTime('Date', '19/01/2027');
    await press('Save');
    await expectFireTimes(app, ['Mon 18 09:00', 'Tue 19 11:00']);
  });

  it.each(['Finish', 'Delete'])('cancels both notifications on "%s"', async action => {
    const app = await openHearing();
    await press(action);
    await expectFireTimes(app, []);
  });

  it('restores both notifications when a deletion is undone', async () => {
    const app = await openHearing();
    await press('Delete');
    await expectFireTimes(app, []);
    await press('Undo');
    await expectFireTimes(app, ['Thu 14 09:00', 'Fri 15 11:00']);
  });

  it('carries a hearing forward with its history', async () => {
    const app = await openHearing();
    await press('Next date');
    await typeInto(/What happened/, 'Adjourned for objections');
    await press('Save next date');
    expect(await screen.findByText('Adjourned for objections')).toBeVisible();
    await expectFireTimes(app, ['Thu 21 09:00', 'Fri 22 11:00']);
  });

  it('refuses a next date that is not after the hearing', async () => {
    await openHearing();
    await press('Next date');
    await pickDateTime('Date', '14/01/2027');
    await press('Save next date');
    expect(await screen.findByText('Choose a date and time after this hearing.')).toBeVisible();
  });

  it('asks before discarding a typed reminder', async () => {
    const app = await renderApp();
    await app.navigate('Reminder');
    await typeInto('Subject', 'Visit');
    await press('Back');
    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });

  it('opens the reminder when its notification is tapped', async () => {
    const { app, reminderId } = await launchWith(HEARING);
    await act(async () => app.ports.notifications.press(reminderId));
    expect(await screen.findByText('15 January, 11:00')).toBeVisible();
  });

  it('explains a denied notification permission', async () => {
    const app = await renderApp({
      now: WEDNESDAY,
      prepare: ({ ports }) => (ports.permissions.statuses.notifications = 'denied'),
    });
    await addHearing(app);
    expect(await screen.findByText('Notifications are off')).toBeVisible();
  });

  it('leads to the alarm setting when exact alarms are not allowed', async () => {
    const { app, reminderId } = await launchWith(HEARING, ({ ports }) => {
      ports.notifications.allowsExactAlarms = false;
      ports.permissions.statuses.notifications = 'granted';
    });
    await app.navigate('Reminder', { reminderId });
    await press('Allow alarms');
    expect(app.ports.notifications.openedSettings).toEqual(['exactAlarms']);
  });

  it('offers battery guidance with a first hearing on a restrictive phone', async () => {
    const app = await renderApp({ now: WEDNESDAY });
    app.ports.notifications.manufacturer = 'Xiaomi';
    await addHearing(app);
    await press('Open settings');
    await waitFor(() => expect(app.ports.notifications.openedSettings).toEqual(['battery']));
  });

  it('offers battery guidance only once', async () => {
    const app = await renderApp({ now: WEDNESDAY });
    app.ports.notifications.manufacturer = 'Xiaomi';
    await addHearing(app);
    await press('Not now');
    await app.relaunch();
    await addHearing(app);
    expect(screen.queryByText('Don’t miss a hearing')).not.toBeOnTheScreen();
  });
});

describe('Today', () => {
  it('still lists a missed hearing', async () => {
    await launchWith({ ...HEARING, dueAt: new Date('2027-01-11T11:00') });
    expect(await screen.findByText('2 days late')).toBeVisible();
  });

  it('ticks a task off in place', async () => {
    await launchWith(TASK);
    await press('Done: Verify heirs');
    expect(await screen.findByText('Nothing due today')).toBeVisible();
  });

  it('lists an application on its due date', async () => {
    await renderApp({
      now: WEDNESDAY,
      prepare: services =>
        services.database.insert(applications).values({
          ...createRecordFields(services),
          number: '4001',
          portal: 'IGRS',
          applicant: 'Applicant A',
          status: 'pending',
          dueAt: new Date('2027-01-13T00:00'),
        }),
    });
    expect(await screen.findByRole('button', { name: 'Applicant A' })).toHaveTextContent(
      /Due today/,
    );
  });

  it('refreshes the widget when a task is ticked off', async () => {
    const { app } = await launchWith(TASK);
    await waitFor(() => expect(app.ports.widgets.content?.today.summary).toBe('1 due today'));
    await press('Done: Verify heirs');
    await waitFor(() => expect(app.ports.widgets.content?.today.summary).toBe('Nothing due today'));
  });
});

describe('lock', () => {
  async function launchUnlocked() {
    const app = await renderApp({ prepare: enableLock });
    await enterPin(PIN);
    await screen.findByText('Today’s work');
    return app;
  }

  it('acceptance 12: with the lock on, a relaunch shows the Lock screen before any content', async () => {
    const { app } = await launchWith(TASK);
    await app.navigate('LockSettings');
    await press(/Lock Sihadda/);
    await enterPin(PIN);
    await enterPin(PIN);
    await screen.findByText('Change PIN');

    await app.relaunch();
    expect(await screen.findByText('Enter your PIN')).toBeVisible();
    expect(
      screen.queryByText('Today’s work', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
    await enterPin(PIN);
    expect(await screen.findByText('Verify heirs')).toBeVisible();
  });

  it('starts again when the repeated PIN differs', async () => {
    const app = await renderApp();
    await app.navigate('PinSetup', { purpose: 'enable' });
    await enterPin('2580');
    await enterPin('2581');
    expect(await screen.findByText('The two PINs were different. Start again.')).toBeVisible();
  });

  it('keeps the wait after five wrong PINs across a relaunch', async () => {
    const app = await renderApp({ prepare: enableLock });
    for (const remaining of ['4 tries', '3 tries', '2 tries', '1 try']) {
      await enterPin('0000');
      await screen.findByText(`Wrong PIN. ${remaining} left.`);
    }
    await enterPin('0000');
    await screen.findByText(/Too many wrong PINs/);
    await app.relaunch();
    await screen.findByText(/Too many wrong PINs/);
    expect(screen.getByRole('button', { name: '2' })).toBeDisabled();
  });

  it('unlocks with a fingerprint or face', async () => {
    await renderApp({
      prepare: async services => {
        await enableLock(services);
        await writeLockMode(services.ports.keyValueStore, 'bio');
      },
    });
    expect(await screen.findByText('Today’s work')).toBeVisible();
  });

  it('does not lock after 50 seconds away', async () => {
    await leaveApp(await launchUnlocked(), 50_000);
    expect(screen.queryByText('Enter your PIN')).not.toBeOnTheScreen();
  });

  it('locks when the clock was set back while away', async () => {
    await leaveApp(await launchUnlocked(), -3_600_000);
    expect(screen.getByText('Enter your PIN')).toBeVisible();
  });

  it('locks after a minute away without discarding a form', async () => {
    const app = await launchUnlocked();
    await app.navigate('Reminder');
    await typeInto('Subject', 'Half typed');
    await leaveApp(app, 60_000);
    expect(screen.queryByDisplayValue('Half typed')).not.toBeOnTheScreen();
    await enterPin(PIN);
    expect(await screen.findByDisplayValue('Half typed')).toBeVisible();
  });

  it('hides an open dialog while locked', async () => {
    const app = await launchUnlocked();
    await app.navigate('Reminder');
    await press('Date');
    await screen.findByTestId('date-time-dialog');
    await leaveApp(app, 60_000);
    expect(
      screen.queryByTestId('date-time-dialog', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  it('hides an open sheet while locked', async () => {
    const app = await launchUnlocked();
    await app.navigate('Reminder');
    await press('Work file');
    await screen.findByText('New work file');
    await leaveApp(app, 60_000);
    expect(screen.queryByText('New work file')).not.toBeOnTheScreen();
  });

  it('covers the content in the app switcher', async () => {
    const app = await launchUnlocked();
    await changeAppState('background');
    expect(app.ports.appSwitcher.isContentHidden).toBe(true);
    expect(screen.getByTestId('content-cover')).toBeVisible();
  });

  it('comes before the target of a notification', async () => {
    const { app, reminderId } = await launchWith(HEARING, enableLock);
    app.ports.notifications.press(reminderId);
    await enterPin(PIN);
    expect(await screen.findByText('15 January, 11:00')).toBeVisible();
  });

  it("comes before the target of a widget's link", async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('sihadda://reminder');
    await renderApp({ prepare: enableLock });
    await enterPin(PIN);
    expect(await screen.findByText('Subject')).toBeVisible();
  });

  it('opens a link that arrives while it is shown at launch', async () => {
    await renderApp({ prepare: enableLock });
    await screen.findByText('Enter your PIN');
    const [, onLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;
    act(() => onLink({ url: 'sihadda://reminder' }));
    await enterPin(PIN);
    expect(await screen.findByText('Subject')).toBeVisible();
  });

  it('comes before the import of a shared file', async () => {
    const app = await renderApp({ prepare: enableLock });
    const subscribe = jest.spyOn(app.ports.shareReceiver, 'subscribe');
    await enterPin(PIN);
    // The phone adapter keeps a shared file until this first subscription.
    await waitFor(() => expect(subscribe).toHaveBeenCalledTimes(1));
  });

  it('hides names from notifications that were scheduled before it was turned on', async () => {
    const app = await openHearing();
    await app.navigate('PinSetup', { purpose: 'enable' });
    await enterPin(PIN);
    await enterPin(PIN);
    await waitFor(() =>
      expect(app.ports.notifications.scheduled.map(({ body }) => body)).toEqual(
        Array(2).fill('Open Sihadda to see the details.'),
      ),
    );
  });

  it("replaces a forgotten PIN after the phone's screen lock", async () => {
    const app = await renderApp({ prepare: enableLock });
    await press('Forgot PIN?');
    await screen.findByText('Choose a PIN');
    await enterPin('147369');
    await enterPin('147369');
    await screen.findByText('Today’s work');
    await app.relaunch();
    await enterPin('147369');
    expect(await screen.findByText('Today’s work')).toBeVisible();
  });

  it('offers no reset on a phone without a screen lock', async () => {
    const app = await renderApp({ prepare: enableLock });
    app.ports.screenLock.isEnrolled = false;
    await press('Forgot PIN?');
    expect(await screen.findByText(/Set a screen lock/)).toBeVisible();
  });

  it('turns off with the current PIN', async () => {
    const app = await launchUnlocked();
    await app.navigate('LockSettings');
    await press(/Lock Sihadda/);
    await enterPin(PIN);
    await waitFor(() => expect(app.ports.secrets.values.size).toBe(0));
    await app.relaunch();
    expect(await screen.findByText('Today’s work')).toBeVisible();
  });
});
