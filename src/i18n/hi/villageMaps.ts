import type { villageMaps as english } from '../en/villageMaps';
import type { Translation } from '../types';

export const villageMaps: Translation<typeof english> = {};
