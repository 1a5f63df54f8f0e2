import type { tools as english } from '../en/tools';
import type { Translation } from '../types';

export const tools: Translation<typeof english> = {};
