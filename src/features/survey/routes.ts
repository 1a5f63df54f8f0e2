import type { ScreenTable } from '@/navigation/types';
import type { PassKind } from '@contracts/api/entitlements';

import { SurveyGataScreen } from './screens/SurveyGataScreen';
import { SurveyImportScreen } from './screens/SurveyImportScreen';
import { SurveyJobScreen } from './screens/SurveyJobScreen';
import { SurveyJobsScreen } from './screens/SurveyJobsScreen';
import { SurveyListScreen } from './screens/SurveyListScreen';
import { SurveyMacroScreen } from './screens/SurveyMacroScreen';
import { SurveyMacrosScreen } from './screens/SurveyMacrosScreen';
import { SurveyValuesScreen } from './screens/SurveyValuesScreen';

/** Why the portal is on display. `continue` leads to whatever the job needs next. */
export type PortalPurpose =
  { kind: 'continue' } | { kind: 'readTable' } | { kind: 'record'; gataId: string };

export interface SurveyRoutes {
  SurveyJobs: { passKind: PassKind };
  /** Without `jobId` it creates a job. */
  SurveyImport: { passKind: PassKind; jobId?: string; source: 'paste' | 'file' };
  SurveyJob: { jobId: string; portalPurpose?: PortalPurpose };
  SurveyList: { jobId: string };
  SurveyGata: { jobId: string; gataId: string };
  SurveyValues: { jobId: string };
  SurveyMacros: { passKind: PassKind };
  SurveyMacro: { passKind: PassKind; landKind: string };
}

export const surveyScreens: ScreenTable<SurveyRoutes> = {
  SurveyJobs: () => SurveyJobsScreen,
  SurveyImport: () => SurveyImportScreen,
  SurveyJob: () => SurveyJobScreen,
  SurveyList: () => SurveyListScreen,
  SurveyGata: () => SurveyGataScreen,
  SurveyValues: () => SurveyValuesScreen,
  SurveyMacros: () => SurveyMacrosScreen,
  SurveyMacro: () => SurveyMacroScreen,
};
