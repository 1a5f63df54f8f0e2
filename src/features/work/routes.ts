import type { ScreenTable } from '@/navigation/types';

export interface WorkRoutes {
  WorkFile: { workFileId: string | null };
  Note: { itemId?: string; workFileId?: string } | undefined;
  Search: undefined;
}

export const workScreens: ScreenTable<WorkRoutes> = {};
