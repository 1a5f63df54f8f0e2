import { applications, type ApplicationStatus } from '@/database/schema/applications';
import { createRecordFields, type Services } from '@/modules/services/services';
import { createWorkFile } from '@/modules/workFiles/workFileService';
import { createTestServices } from '@test/harness/createTestServices';

import { readHomeAgenda } from '../agenda';
import { createReminder, listRemindersFinishedBetween, updateReminder } from '../reminderService';

const TODAY = new Date('2027-01-14T00:00');

function addTask(services: Services, dueAt: string) {
  return createReminder(services, { kind: 'task', title: dueAt, dueAt: new Date(dueAt) });
}

async function addApplication(services: Services, status: ApplicationStatus, dueAt: Date | null) {
  await services.database.insert(applications).values({
    ...createRecordFields(services),
    number: '1',
    portal: '',
    applicant: status,
    status,
    dueAt,
  });
}

async function readTitles({ database }: Services) {
  const { entries, omittedCount, upcomingEntries } = await readHomeAgenda(database, TODAY);
  return {
    today: entries.map(({ title }) => title),
    omittedCount,
    upcoming: upcomingEntries.map(({ title }) => title),
  };
}

it('divides today from the coming week at local midnight', async () => {
  const services = await createTestServices();
  for (const dueAt of [
    '2027-01-22T00:00',
    '2027-01-21T23:59',
    '2027-01-15T00:00',
    '2027-01-14T23:59',
  ]) {
    await addTask(services, dueAt);
  }
  expect(await readTitles(services)).toEqual({
    today: ['2027-01-14T23:59'],
    omittedCount: 0,
    upcoming: ['2027-01-15T00:00', '2027-01-21T23:59'],
  });
});

it("keeps today's entry in view above a long backlog", async () => {
  const services = await createTestServices();
  for (let day = 1; day <= 9; day++) await addTask(services, `2027-01-0${day}T10:00`);
  await addTask(services, '2027-01-14T11:00');
  const { today, omittedCount } = await readTitles(services);
  expect([today.slice(0, 2), omittedCount]).toEqual([['2027-01-14T11:00', '2027-01-09T10:00'], 4]);
});

it('lists only the open applications that have a due date', async () => {
  const services = await createTestServices();
  await addApplication(services, 'pending', TODAY);
  await addApplication(services, 'disposed', TODAY);
  await addApplication(services, 'rejected', TODAY);
  await addApplication(services, 'submitted', null);
  expect((await readTitles(services)).today).toEqual(['pending']);
});

it('finds the reminders finished on a day, whenever they were due', async () => {
  const services = await createTestServices();
  const nextDay = new Date('2027-01-15T00:00');
  await updateReminder(services, await addTask(services, '2027-01-02T10:00'), { doneAt: TODAY });
  await updateReminder(services, await addTask(services, '2027-01-14T10:00'), { doneAt: nextDay });
  const finished = await listRemindersFinishedBetween(services.database, TODAY, nextDay);
  expect(finished.map(({ title }) => title)).toEqual(['2027-01-02T10:00']);
});

it('describes a task by its work file', async () => {
  const services = await createTestServices();
  const workFile = await createWorkFile(services, { title: 'खिरिया पैमाइश' });
  await createReminder(services, {
    kind: 'task',
    title: 'a',
    dueAt: TODAY,
    workFileId: workFile.id,
  });
  expect((await readHomeAgenda(services.database, TODAY)).entries[0]?.detail).toBe('खिरिया पैमाइश');
});
