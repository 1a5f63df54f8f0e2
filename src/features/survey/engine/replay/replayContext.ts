import type { SurveyGata, SurveyJob } from '@/database/schema/survey';
import type { Macro } from '@contracts/survey/macro';

import type { GataValues } from '../gataValues';
import type { Check } from '../macro/checks';
import type { GataPage } from './GataPage';
import type { StepPlanner } from './planSteps';
import type { PortalDriver } from './PortalDriver';

export interface ReplayOptions {
  driver: PortalDriver;
  job: SurveyJob;
  gata: SurveyGata;
  macro: Macro;
  checks: Check[];
  employeeCodes: string[];
  /** Another gata of the list has the same number. */
  hasSharedNumber: boolean;
  askForDecision(options: string[]): Promise<string>;
}

export interface ReplayContext extends ReplayOptions {
  values: GataValues;
  planner: StepPlanner;
  page: GataPage;
}
