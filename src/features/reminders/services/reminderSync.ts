import { startOfDay } from 'date-fns/startOfDay';

import { createI18n } from '@/i18n/createI18n';
import type { Language } from '@/i18n/languages';
import type { LockMode } from '@/modules/lock';
import type { Services } from '@/modules/services/services';
import type { WidgetContent } from '@/ports/reminders';
import type { Ports } from '@/ports/types';

import {
  applyNotificationPlan,
  type NotificationPlan,
  readNotificationPlan,
} from './notificationPlan';
import { readWidgetContent } from './widgetContent';

/** What the notifications and widgets should currently show. */
export interface SyncState {
  notificationPlan: NotificationPlan;
  widgetContent: WidgetContent;
}

export async function readSyncState(
  { database, ports }: Services,
  language: Language,
  lockMode: LockMode,
): Promise<SyncState> {
  const now = ports.clock.now();
  const translator = createI18n(language);
  return {
    notificationPlan: await readNotificationPlan(database, now, {
      t: translator.getFixedT(null, 'reminders'),
      hidesDetails: lockMode !== 'off',
    }),
    widgetContent: await readWidgetContent(database, startOfDay(now), translator),
  };
}

export async function applySyncState(ports: Ports, state: SyncState): Promise<void> {
  await Promise.all([
    applyNotificationPlan(ports.notifications, state.notificationPlan),
    ports.widgets.update(state.widgetContent),
  ]);
}
