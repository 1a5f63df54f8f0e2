export * from './agenda';
export * from './AgendaRow';
export * from './agendaStatus';
export * from './DeliveryNotice';
export * from './ReminderList';
export * from './reminderService';
export * from './TodayList';
export * from './useReminderActions';
