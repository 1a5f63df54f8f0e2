import type { diary as english } from '../en/diary';
import type { Translation } from '../types';

export const diary: Translation<typeof english> = {};
