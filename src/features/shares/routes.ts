import type { ScreenTable } from '@/navigation/types';

export interface SharesRoutes {
  Shares: undefined;
  ShareCreate: { workFileId: string } | { itemIds: string[] };
}

export const sharesScreens: ScreenTable<SharesRoutes> = {};
