import type { ScreenTable } from '@/navigation/types';

import { AnshScreen } from './screens/AnshScreen';
import { BighaSettingsScreen } from './screens/BighaSettingsScreen';
import { DatesScreen } from './screens/DatesScreen';
import { FasliYearScreen } from './screens/FasliYearScreen';
import { InterestScreen } from './screens/InterestScreen';
import { LandUnitsScreen } from './screens/LandUnitsScreen';
import { PlotAreaScreen } from './screens/PlotAreaScreen';

export interface CalculatorsRoutes {
  LandUnits: undefined;
  PlotArea: undefined;
  Ansh: { itemId?: string; workFileId?: string; mode?: 'share' | 'familyTree' } | undefined;
  Interest: undefined;
  Dates: undefined;
  FasliYear: undefined;
  BighaSettings: undefined;
}

export const calculatorsScreens: ScreenTable<CalculatorsRoutes> = {
  LandUnits: () => LandUnitsScreen,
  PlotArea: () => PlotAreaScreen,
  Ansh: () => AnshScreen,
  Interest: () => InterestScreen,
  Dates: () => DatesScreen,
  FasliYear: () => FasliYearScreen,
  BighaSettings: () => BighaSettingsScreen,
};
