import type { ScreenTable } from '@/navigation/types';

export interface VoiceNotesRoutes {
  VoiceNote: { itemId?: string; workFileId?: string } | undefined;
}

export const voiceNotesScreens: ScreenTable<VoiceNotesRoutes> = {};
