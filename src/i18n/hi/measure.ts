import type { measure as english } from '../en/measure';
import type { Translation } from '../types';

export const measure: Translation<typeof english> = {};
