import type { maps as english } from '../en/maps';
import type { Translation } from '../types';

export const maps: Translation<typeof english> = {};
