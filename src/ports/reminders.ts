export type ReminderPorts = object;
