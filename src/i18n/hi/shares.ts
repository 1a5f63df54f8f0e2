import type { shares as english } from '../en/shares';
import type { Translation } from '../types';

export const shares: Translation<typeof english> = {};
