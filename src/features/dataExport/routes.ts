import type { ScreenTable } from '@/navigation/types';

export interface DataExportRoutes {
  DataExport: undefined;
  StorageUse: undefined;
}

export const dataExportScreens: ScreenTable<DataExportRoutes> = {};
