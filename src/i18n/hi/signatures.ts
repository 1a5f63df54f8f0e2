import type { signatures as english } from '../en/signatures';
import type { Translation } from '../types';

export const signatures: Translation<typeof english> = {};
