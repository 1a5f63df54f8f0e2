import type { reminders as english } from '../en/reminders';
import type { Translation } from '../types';

export const reminders: Translation<typeof english> = {};
