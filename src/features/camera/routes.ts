import type { ScreenTable } from '@/navigation/types';

import { GpsCameraScreen } from './screens/GpsCameraScreen';
import { PhotoScreen } from './screens/PhotoScreen';
import { QrScannerScreen } from './screens/QrScannerScreen';

export interface CameraRoutes {
  GpsCamera: { workFileId?: string; visitId?: string } | undefined;
  Photo: { itemId: string };
  QrScanner: undefined;
}

export const cameraScreens: ScreenTable<CameraRoutes> = {
  GpsCamera: () => GpsCameraScreen,
  Photo: () => PhotoScreen,
  QrScanner: () => QrScannerScreen,
};
