import type { imageTools as english } from '../en/imageTools';
import type { Translation } from '../types';

export const imageTools: Translation<typeof english> = {};
