import type { ScreenTable } from '@/navigation/types';

import { DiaryEntryScreen } from './screens/DiaryEntryScreen';

export interface DiaryRoutes {
  /** `day` is yyyy-MM-dd, and defaults to today. */
  DiaryEntry: { day?: string } | undefined;
}

export const diaryScreens: ScreenTable<DiaryRoutes> = { DiaryEntry: () => DiaryEntryScreen };
