import type { PlatformPorts } from '@/ports/platform';
import type {
  Notifications,
  ScheduledNotification,
  WidgetContent,
  Widgets,
} from '@/ports/reminders';

export interface FakeNotifications extends Notifications {
  /** The system's pending triggers, in no particular order. */
  scheduled: ScheduledNotification[];
  manufacturer: string;
  allowsExactAlarms: boolean;
  openedSettings: ('exactAlarms' | 'battery')[];
  /** A tap on a reminder's notification. Before the app subscribes, it is the launching tap. */
  press(reminderId: string): void;
  /** Removes the earliest trigger and runs the background handler, as a closed app would. */
  deliverNext(): Promise<void>;
}

export interface FakeWidgets extends Widgets {
  content: WidgetContent | null;
  /** A redraw that the system asks for, as at midnight. */
  redraw(): Promise<void>;
}

function createFakeNotifications(): FakeNotifications {
  let pressListener: ((reminderId: string) => void) | null = null;
  let launchingReminderId: string | null = null;
  let backgroundHandler: (() => Promise<void>) | null = null;

  const fake: FakeNotifications = {
    scheduled: [],
    manufacturer: 'Google',
    allowsExactAlarms: true,
    openedSettings: [],
    async schedule(notification) {
      fake.scheduled = [...fake.scheduled.filter(({ id }) => id !== notification.id), notification];
    },
    listScheduledIds: async () => fake.scheduled.map(({ id }) => id),
    async cancel(cancelledId) {
      fake.scheduled = fake.scheduled.filter(({ id }) => id !== cancelledId);
    },
    subscribeToPresses(onPress) {
      pressListener = onPress;
      if (launchingReminderId) onPress(launchingReminderId);
      launchingReminderId = null;
      return () => {
        pressListener = null;
      };
    },
    press(reminderId) {
      if (pressListener) pressListener(reminderId);
      else launchingReminderId = reminderId;
    },
    registerBackgroundHandler(onDelivered) {
      backgroundHandler = onDelivered;
    },
    async deliverNext() {
      fake.scheduled = [...fake.scheduled].sort((a, b) => +a.fireAt - +b.fireAt).slice(1);
      await backgroundHandler?.();
    },
    canScheduleExactAlarms: async () => fake.allowsExactAlarms,
    openExactAlarmSettings: async () => void fake.openedSettings.push('exactAlarms'),
    getManufacturer: () => fake.manufacturer,
    openBatterySettings: async () => void fake.openedSettings.push('battery'),
  };
  return fake;
}

function createFakeWidgets(): FakeWidgets {
  let contentLoader: (() => Promise<WidgetContent>) | null = null;
  const fake: FakeWidgets = {
    content: null,
    async update(content) {
      fake.content = content;
    },
    registerContentLoader(loadContent) {
      contentLoader = loadContent;
    },
    async redraw() {
      if (!contentLoader) throw new Error('registerContentLoader has not been called.');
      fake.content = await contentLoader();
    },
  };
  return fake;
}

export function createFakeReminderPorts(_platform: PlatformPorts): {
  notifications: FakeNotifications;
  widgets: FakeWidgets;
} {
  return { notifications: createFakeNotifications(), widgets: createFakeWidgets() };
}
