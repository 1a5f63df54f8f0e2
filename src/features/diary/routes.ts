import type { ScreenTable } from '@/navigation/types';

export interface DiaryRoutes {
  DiaryEntry: undefined;
}

export const diaryScreens: ScreenTable<DiaryRoutes> = {};
