import type { partition as english } from '../en/partition';
import type { Translation } from '../types';

export const partition: Translation<typeof english> = {};
