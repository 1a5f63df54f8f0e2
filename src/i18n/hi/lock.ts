import type { lock as english } from '../en/lock';
import type { Translation } from '../types';

export const lock: Translation<typeof english> = {};
