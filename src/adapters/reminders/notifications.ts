import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { Notifications, ScheduledNotification } from '@/ports/reminders';
import { lightColors } from '@/theme/colors';

const CHANNEL_ID = 'reminders';
const MIN_DELAY_MS = 1000;

async function canScheduleExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  const { id, reminderId, title, body, fireAt, channelName } = notification;
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  // Without the permission an exact alarm is never set, whereas an inexact one only comes late.
  const alarmType = (await canScheduleExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeMarkup(title),
      body: escapeMarkup(body),
      data: { reminderId },
      android: {
        channelId: CHANNEL_ID,
        category: AndroidCategory.REMINDER,
        smallIcon: 'ic_notification',
        color: lightColors.primary,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      // Notifee throws for a time that passed while the calls above were running.
      timestamp: Math.max(fireAt.getTime(), Date.now() + MIN_DELAY_MS),
      alarmManager: { type: alarmType },
    },
  );
}

/** On Android, Notifee renders a notification's text as HTML. */
function escapeMarkup(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function openBatterySettings(): Promise<void> {
  const { activity } = await notifee.getPowerManagerInfo();
  await (activity ? notifee.openPowerManagerSettings() : notifee.openBatteryOptimizationSettings());
}

export function createNotifications(): Notifications {
  let pressListener: ((reminderId: string) => void) | null = null;
  let undeliveredReminderId: string | null = null;
  let lastPressedId: string | undefined;

  // A tap arrives as a foreground event, a background event or the initial notification,
  // depending on the app's state, possibly by two of them, and possibly before any subscription.
  function reportPress(notification: Notification | undefined): void {
    const reminderId = notification?.data?.reminderId;
    if (typeof reminderId !== 'string' || notification?.id === lastPressedId) return;
    lastPressedId = notification?.id;
    if (pressListener) pressListener(reminderId);
    else undeliveredReminderId = reminderId;
  }

  notifee.onForegroundEvent(({ type, detail }) => {
    if (type === EventType.PRESS) reportPress(detail.notification);
  });

  return {
    schedule: scheduleNotification,
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel: id => notifee.cancelTriggerNotification(id),
    subscribeToPresses(onPress) {
      pressListener = onPress;
      if (undeliveredReminderId) onPress(undeliveredReminderId);
      undeliveredReminderId = null;
      void notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
      return () => {
        pressListener = null;
      };
    },
    registerBackgroundHandler(onDelivered) {
      notifee.onBackgroundEvent(async ({ type, detail }) => {
        if (type === EventType.PRESS) reportPress(detail.notification);
        if (type === EventType.DELIVERED) await onDelivered();
      });
    },
    canScheduleExactAlarms,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    getManufacturer: () => (Platform.OS === 'android' ? Platform.constants.Manufacturer : 'Apple'),
    openBatterySettings,
  };
}
