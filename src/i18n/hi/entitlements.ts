import type { entitlements as english } from '../en/entitlements';
import type { Translation } from '../types';

export const entitlements: Translation<typeof english> = {};
