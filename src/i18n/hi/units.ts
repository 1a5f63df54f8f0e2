import type { units as english } from '../en/units';
import type { Translation } from '../types';

export const units: Translation<typeof english> = {};
