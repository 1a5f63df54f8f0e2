import type { ScreenTable } from '@/navigation/types';

import { VoiceNoteScreen } from './screens/VoiceNoteScreen';

export interface VoiceNotesRoutes {
  VoiceNote: { itemId?: string; workFileId?: string; visitId?: string } | undefined;
}

export const voiceNotesScreens: ScreenTable<VoiceNotesRoutes> = {
  VoiceNote: () => VoiceNoteScreen,
};
