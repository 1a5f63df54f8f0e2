import type { archive as english } from '../en/archive';
import type { Translation } from '../types';

export const archive: Translation<typeof english> = {};
