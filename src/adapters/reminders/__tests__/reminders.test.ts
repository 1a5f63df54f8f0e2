import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';

import type { WidgetContent } from '@/ports/reminders';
import { mockNativeModule } from '@test/native/mockNativeModule';

import type * as NotificationsModule from '../notifications';
import type * as WidgetsModule from '../widgets';

// Both libraries read the platform when they load.
jest.replaceProperty(Platform, 'OS', 'android');
const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const notifee = mockNativeModule('NotifeeApiModule', [
  'createChannel',
  'createTriggerNotification',
  'getInitialNotification',
  'getNotificationSettings',
]);
const androidWidget = mockNativeModule('AndroidWidget', ['drawWidgetById', 'getWidgetInfo']);

const { AlarmType, EventType } = require('@notifee/react-native');

const { createNotifications }: typeof NotificationsModule = require('../notifications');
const { widgets }: typeof WidgetsModule = require('../widgets');

function runHeadlessTask(taskKey: string, data: object): Promise<void> {
  const [, getTask] = registerTask.mock.calls.filter(([key]) => key === taskKey).at(-1)!;
  return getTask()(data);
}

describe('notifications', () => {
  const notification = {
    id: 'r1.due',
    reminderId: 'r1',
    title: 'पेशी',
    body: 'तहसील',
    fireAt: new Date('2100-01-15T05:30:00Z'),
    channelName: 'रिमाइंडर',
  };
  const pressEvent = {
    type: EventType.PRESS,
    detail: { notification: { id: 'r1.due', data: { reminderId: 'r1' } } },
  };

  beforeEach(() => notifee.getNotificationSettings.mockResolvedValue({ android: { alarm: 1 } }));

  it('sets an exact alarm that fires while the phone is idle', async () => {
    await createNotifications().schedule(notification);
    expect(notifee.createTriggerNotification.mock.calls[0][1]).toMatchObject({
      timestamp: Date.parse('2100-01-15T05:30:00Z'),
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('falls back to an inexact alarm without the permission', async () => {
    notifee.getNotificationSettings.mockResolvedValue({ android: { alarm: 0 } });
    await createNotifications().schedule(notification);
    expect(notifee.createTriggerNotification.mock.calls[0][1].alarmManager).toEqual({
      type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    });
  });

  it('still schedules a notification whose time has just passed', async () => {
    await createNotifications().schedule({ ...notification, fireAt: new Date(Date.now() - 5) });
    expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  it("keeps the user's text from being read as HTML", async () => {
    await createNotifications().schedule({ ...notification, title: 'राम & श्याम <b>' });
    expect(notifee.createTriggerNotification.mock.calls[0][0].title).toBe('राम &amp; श्याम &lt;b>');
  });

  it('reports a tap in the foreground', () => {
    const onPress = jest.fn();
    createNotifications().subscribeToPresses(onPress);
    DeviceEventEmitter.emit('app.notifee.notification-event', pressEvent);
    expect(onPress.mock.calls).toEqual([['r1']]);
  });

  it('holds a background tap until the app subscribes', async () => {
    const notifications = createNotifications();
    notifications.registerBackgroundHandler(jest.fn());
    await runHeadlessTask('app.notifee.notification-event', pressEvent);
    const onPress = jest.fn();
    notifications.subscribeToPresses(onPress);
    expect(onPress.mock.calls).toEqual([['r1']]);
  });

  it('reports a tap once when it arrives as an event and as the initial notification', async () => {
    notifee.getInitialNotification.mockResolvedValue(pressEvent.detail);
    const onPress = jest.fn();
    createNotifications().subscribeToPresses(onPress);
    DeviceEventEmitter.emit('app.notifee.notification-event', pressEvent);
    await new Promise(resolve => setTimeout(resolve));
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('reports the tap that launched the app', async () => {
    notifee.getInitialNotification.mockResolvedValue(pressEvent.detail);
    expect(await new Promise(resolve => createNotifications().subscribeToPresses(resolve))).toBe(
      'r1',
    );
  });
});

describe('widgets', () => {
  const content: WidgetContent = {
    today: {
      title: 'Today',
      summary: '3 tasks',
      rows: ['09:00', '11:00', '15:30'].map(time => ({ time, label: 'Task', tone: 'primary' })),
      link: 'sihadda://reminders',
    },
    quickActions: [{ icon: 'measure', label: 'Measure', link: 'sihadda://measure' }],
  };

  interface WidgetTree {
    props: { text?: string; clickActionData?: { uri: string } };
    children: WidgetTree[];
  }

  const listNodes = (tree: WidgetTree): WidgetTree[] => [tree, ...tree.children.flatMap(listNodes)];

  beforeAll(() => widgets.registerContentLoader(async () => content));

  async function drawWidget(widgetName: string, height: number): Promise<WidgetTree[]> {
    await runHeadlessTask('RNWidgetBackgroundTask', {
      widgetAction: 'WIDGET_UPDATE',
      widgetName,
      widgetId: 7,
      height,
    });
    return listNodes(androidWidget.drawWidgetById.mock.calls[0][0].light);
  }

  it('draws as many of the rows as fit', async () => {
    const nodes = await drawWidget('TodayWidget', 125);
    expect(nodes.flatMap(node => node.props.text ?? [])).toEqual([
      'Today',
      '3 tasks',
      'Task',
      '09:00',
      'Task',
      '11:00',
    ]);
  });

  it('opens the link of a quick action', async () => {
    const nodes = await drawWidget('QuickActionsWidget', 60);
    expect(nodes.flatMap(node => node.props.clickActionData?.uri ?? [])).toEqual([
      'sihadda://measure',
    ]);
  });
});
