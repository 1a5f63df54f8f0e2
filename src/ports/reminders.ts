export interface ScheduledNotification {
  id: string;
  reminderId: string;
  title: string;
  body: string;
  fireAt: Date;
  /** The name of the notification category in Android's settings. */
  channelName: string;
}

export interface Notifications {
  /** Replaces any notification scheduled with the same `id`. */
  schedule(notification: ScheduledNotification): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Reports each tap, the one that launched the app included. Returns the unsubscribe. */
  subscribeToPresses(onPress: (reminderId: string) => void): () => void;
  /** Runs `onDelivered` after a notification fires while the app is closed. Call it at start-up. */
  registerBackgroundHandler(onDelivered: () => Promise<void>): void;
  /** False when Android may deliver a notification late because the user has not allowed alarms. */
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** As Android reports it, for example `Xiaomi`; `Apple` on iOS. */
  getManufacturer(): string;
  openBatterySettings(): Promise<void>;
}

export type QuickActionIcon = 'measure' | 'camera' | 'scan' | 'reminder';

/** Other apps can read a widget's image, so this never holds a name or a case reference. */
export interface WidgetContent {
  today: {
    title: string;
    summary: string;
    rows: { time: string; label: string; tone: 'primary' | 'warning' | 'danger' }[];
    link: string;
  };
  quickActions: { icon: QuickActionIcon; label: string; link: string }[];
}

/** Home-screen widgets. On iOS both methods do nothing. */
export interface Widgets {
  update(content: WidgetContent): Promise<void>;
  /** Supplies content when the system redraws a widget, as at midnight. Call it at start-up. */
  registerContentLoader(loadContent: () => Promise<WidgetContent>): void;
}

export interface ReminderPorts {
  notifications: Notifications;
  widgets: Widgets;
}
