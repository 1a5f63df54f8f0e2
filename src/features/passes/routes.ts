import type { ScreenTable } from '@/navigation/types';
import type { PassKind } from '@contracts/api/entitlements';

export interface PassesRoutes {
  Passes: { passKind?: PassKind } | undefined;
  Pro: undefined;
}

export const passesScreens: ScreenTable<PassesRoutes> = {};
