import type { calculators as english } from '../en/calculators';
import type { Translation } from '../types';

export const calculators: Translation<typeof english> = {};
