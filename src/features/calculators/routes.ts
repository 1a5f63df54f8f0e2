import type { ScreenTable } from '@/navigation/types';

export interface CalculatorsRoutes {
  LandUnits: undefined;
  PlotArea: undefined;
  Ansh: { itemId?: string; workFileId?: string; mode?: 'share' | 'familyTree' } | undefined;
  Interest: undefined;
  Dates: undefined;
  FasliYear: undefined;
  BighaSettings: undefined;
}

export const calculatorsScreens: ScreenTable<CalculatorsRoutes> = {};
