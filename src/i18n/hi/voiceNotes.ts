import type { voiceNotes as english } from '../en/voiceNotes';
import type { Translation } from '../types';

export const voiceNotes: Translation<typeof english> = {};
