import type { survey as english } from '../en/survey';
import type { Translation } from '../types';

export const survey: Translation<typeof english> = {};
