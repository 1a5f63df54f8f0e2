import type { ScreenTable } from '@/navigation/types';

export interface SurveyRoutes {
  SurveyJobs: { passKind: 'survey' | 'reviewer' | 'ansh' } | undefined;
}

export const surveyScreens: ScreenTable<SurveyRoutes> = {};
