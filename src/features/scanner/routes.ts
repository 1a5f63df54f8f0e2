import type { ScreenTable } from '@/navigation/types';

export interface ScannerRoutes {
  Scanner: { itemId?: string; workFileId?: string } | undefined;
  ReadText: { itemId?: string } | undefined;
}

export const scannerScreens: ScreenTable<ScannerRoutes> = {};
