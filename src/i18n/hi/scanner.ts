import type { scanner as english } from '../en/scanner';
import type { Translation } from '../types';

export const scanner: Translation<typeof english> = {};
