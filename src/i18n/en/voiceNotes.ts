export const voiceNotes = {} as const;
