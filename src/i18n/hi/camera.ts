import type { camera as english } from '../en/camera';
import type { Translation } from '../types';

export const camera: Translation<typeof english> = {};
