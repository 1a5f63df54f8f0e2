import type { ScreenTable } from '@/navigation/types';

import { DataExportScreen } from './screens/DataExportScreen';
import { StorageUseScreen } from './screens/StorageUseScreen';

export interface DataExportRoutes {
  DataExport: undefined;
  StorageUse: undefined;
}

export const dataExportScreens: ScreenTable<DataExportRoutes> = {
  DataExport: () => DataExportScreen,
  StorageUse: () => StorageUseScreen,
};
