import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'first-hearing',
    run: async ({ t, navigate, press, typeInto, waitForText, capture }) => {
      await navigate('Reminders');
      await waitForText(t('reminders:empty.open.title'));
      await capture('reminders.empty');
      await press(t('reminders:add'));
      await press(t('save'));
      await capture('reminder-form.invalid');
      await press(t('reminders:kinds.hearing'));
      await typeInto(t('reminders:form.title'), 'धारा 34 की पेशी');
      await typeInto(t('reminders:form.caseRef'), 'T202600412');
      await press(t('reminders:courts.tehsildar'));
      await capture('reminder-form.hearing');
      await press(t('save'));
      await waitForText(t('reminders:delivery.batteryTitle'));
      await capture('reminder.battery-guidance');
    },
  },
  {
    name: 'agenda',
    run: async ({
      t,
      page,
      navigate,
      press,
      waitForText,
      capture,
      loadSampleData,
      scrollToEnd,
    }) => {
      await page.evaluate(() => {
        window.sihadda.ports.permissions.statuses.notifications = 'denied';
      });
      await loadSampleData(['reminders', 'applications']);
      await waitForText('वरासत सत्यापन');
      await capture('home.today');
      await navigate('Reminders');
      await waitForText(t('reminders:list.overdue'));
      await capture('reminders.open');
      await press('धारा 34 की पेशी');
      await waitForText(t('reminders:history'));
      await scrollToEnd();
      await capture('reminder.history');
      await press(t('reminders:nextDate.title'));
      await capture('reminder.next-date');
      await press(t('reminders:nextDate.save'));
      await waitForText(t('reminders:notifyAt'));
      await capture('reminder.upcoming');
      await press(t('edit'));
      await capture('reminder-form.edit');
      await press(t('back'));
      await press(t('back'));
      await press(t('reminders:list.done'));
      await capture('reminders.done');
    },
  },
];
