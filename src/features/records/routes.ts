import type { Court } from '@/domain/portals/courtCases';
import type { LandRecordKind, SearchField } from '@/domain/portals/landQuery';
import type { PortalId } from '@/domain/portals/portalList';
import type { CodedVillage } from '@/modules/villages';
import type { ScreenTable } from '@/navigation/types';

import { CaseStatusScreen } from './screens/CaseStatusScreen';
import { LandRecordScreen } from './screens/LandRecordScreen';
import { PortalScreen } from './screens/PortalScreen';

export interface RecordsRoutes {
  /** With both `village` and `number`, the lookup starts at once. */
  LandRecord: {
    kind: LandRecordKind;
    workFileId?: string;
    village?: CodedVillage;
    searchField?: SearchField;
    number?: string;
  };
  /** With both `court` and `caseNumber`, the lookup starts at once. */
  CaseStatus: { court?: Court; caseNumber?: string; workFileId?: string } | undefined;
  Portal: { portalId: PortalId; application?: { id: string; number: string } };
}

export const recordsScreens: ScreenTable<RecordsRoutes> = {
  LandRecord: () => LandRecordScreen,
  CaseStatus: () => CaseStatusScreen,
  Portal: () => PortalScreen,
};
