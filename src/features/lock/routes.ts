import type { ScreenTable } from '@/navigation/types';

import { LockSettingsScreen } from './screens/LockSettingsScreen';
import { PinSetupScreen } from './screens/PinSetupScreen';

export interface LockRoutes {
  LockSettings: undefined;
  PinSetup: { purpose: 'enable' | 'change' | 'disable' };
}

export const lockScreens: ScreenTable<LockRoutes> = {
  LockSettings: () => LockSettingsScreen,
  PinSetup: () => PinSetupScreen,
};
