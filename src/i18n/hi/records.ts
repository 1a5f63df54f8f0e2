import type { records as english } from '../en/records';
import type { Translation } from '../types';

export const records: Translation<typeof english> = {};
