import type { ScreenTable } from '@/navigation/types';
import type { PassKind } from '@contracts/api/entitlements';

export interface SurveyRoutes {
  SurveyJobs: { passKind: PassKind };
}

export const surveyScreens: ScreenTable<SurveyRoutes> = {};
