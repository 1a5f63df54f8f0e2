import { addDays, format } from 'date-fns';

import { createReminder, type ReminderFields } from '@/modules/reminders/reminderService';
import { createFakeReminderPorts } from '@test/fakes/reminders';
import { createTestServices } from '@test/harness/createTestServices';

import { registerBackgroundHandlers } from '../services/registerBackgroundHandlers';
import { applySyncState, readSyncState } from '../services/reminderSync';

const HEARING: ReminderFields = {
  kind: 'hearing',
  title: 'राम बनाम श्याम',
  dueAt: new Date('2027-01-15T11:00'),
  court: 'तहसीलदार',
  caseRef: 'T2026',
};

async function createServices(now: string, ...reminders: ReminderFields[]) {
  const services = await createTestServices(createFakeReminderPorts);
  const { ports } = services;
  ports.clock.set(new Date(now));
  for (const fields of reminders) await createReminder(services, fields);
  registerBackgroundHandlers(ports, async () => services);
  const sync = async () => applySyncState(ports, await readSyncState(services, 'hi', 'off'));
  await sync();
  const listFireTimes = () =>
    ports.notifications.scheduled.map(({ fireAt }) => format(fireAt, 'dd/MM HH:mm'));
  return { ports, sync, listFireTimes };
}

describe('notifications', () => {
  it('names the case in Hindi', async () => {
    const { ports } = await createServices('2027-01-13T08:00', HEARING);
    expect(ports.notifications.scheduled.map(({ title, body }) => [title, body])).toEqual([
      ['कल 11:00 बजे पेशी है', 'राम बनाम श्याम · तहसीलदार · T2026'],
      ['आज 11:00 बजे पेशी है', 'राम बनाम श्याम · तहसीलदार · T2026'],
    ]);
  });

  it('skips the day-before notification once 09:00 has passed', async () => {
    const { listFireTimes } = await createServices('2027-01-14T09:01', HEARING);
    expect(listFireTimes()).toEqual(['15/01 11:00']);
  });

  it('notifies of a hearing on 1 March on the last day of February', async () => {
    const hearing = { ...HEARING, dueAt: new Date('2028-03-01T00:15') };
    const { listFireTimes } = await createServices('2028-02-01T08:00', hearing);
    expect(listFireTimes()).toEqual(['29/02 09:00', '01/03 00:15']);
  });

  it('notifies of a task once', async () => {
    const { listFireTimes } = await createServices('2027-01-13T08:00', {
      ...HEARING,
      kind: 'task',
    });
    expect(listFireTimes()).toEqual(['15/01 11:00']);
  });

  it('leaves a trigger that the system is delivering late', async () => {
    const { ports, sync, listFireTimes } = await createServices('2027-01-15T10:00', HEARING);
    ports.clock.set(new Date('2027-01-15T11:05'));
    await sync();
    expect(listFireTimes()).toEqual(['15/01 11:00']);
  });

  describe('with 60 daily tasks', () => {
    const tasks = Array.from({ length: 60 }, (_, index) => ({
      ...HEARING,
      kind: 'task' as const,
      dueAt: addDays(HEARING.dueAt, index),
    }));

    it('schedules the nearest 48', async () => {
      const { listFireTimes } = await createServices('2027-01-13T08:00', ...tasks);
      expect([listFireTimes().length, listFireTimes().at(-1)]).toEqual([48, '03/03 11:00']);
    });

    it('adds the next when one fires with the app closed', async () => {
      const { ports, listFireTimes } = await createServices('2027-01-13T08:00', ...tasks);
      ports.clock.set(new Date('2027-01-15T11:00:01'));
      await ports.notifications.deliverNext();
      expect([listFireTimes().length, listFireTimes().at(-1)]).toEqual([48, '04/03 11:00']);
    });
  });
});

describe('the Today widget', () => {
  it('shows times, kinds and counts, and no name or case number', async () => {
    const overdueTask = { ...HEARING, kind: 'task' as const, dueAt: new Date('2027-01-14T17:00') };
    const { ports } = await createServices('2027-01-15T08:00', HEARING, overdueTask);
    expect(ports.widgets.content?.today).toEqual({
      title: 'शुक्रवार, 15 जनवरी',
      summary: 'आज 1 काम · 1 में देरी',
      rows: [
        { label: 'पेशी', time: '11:00', tone: 'warning' },
        { label: 'काम', time: '1 दिन की देरी', tone: 'danger' },
      ],
      link: 'sihadda://reminders',
    });
  });

  it('shows the new day when it is redrawn at midnight with the app closed', async () => {
    const { ports } = await createServices('2027-01-14T23:00', HEARING);
    ports.clock.set(new Date('2027-01-15T00:00:01'));
    await ports.widgets.redraw();
    expect(ports.widgets.content?.today.summary).toBe('आज 1 काम');
  });
});
