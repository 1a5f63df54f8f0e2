import type { ScreenTable } from '@/navigation/types';
import type { PassKind } from '@contracts/api/entitlements';

import { PassesScreen } from './screens/PassesScreen';
import { ProScreen } from './screens/ProScreen';

export interface PassesRoutes {
  Passes: { passKind?: PassKind } | undefined;
  Pro: undefined;
}

export const passesScreens: ScreenTable<PassesRoutes> = {
  Passes: () => PassesScreen,
  Pro: () => ProScreen,
};
