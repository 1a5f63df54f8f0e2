import type { forms as english } from '../en/forms';
import type { Translation } from '../types';

export const forms: Translation<typeof english> = {};
