import type { passes as english } from '../en/passes';
import type { Translation } from '../types';

export const passes: Translation<typeof english> = {};
