import type { ScreenTable } from '@/navigation/types';

import { ReadTextScreen } from './screens/ReadTextScreen';
import { ScanCameraScreen } from './screens/ScanCameraScreen';
import { ScanCropScreen } from './screens/ScanCropScreen';
import { ScannerScreen } from './screens/ScannerScreen';
import { ScanReorderScreen } from './screens/ScanReorderScreen';
import { ScanReviewScreen } from './screens/ScanReviewScreen';
import { ScanSaveScreen } from './screens/ScanSaveScreen';
import type { DraftPage, ScanDestination } from './services/scanDraft';

export interface ScannerRoutes {
  Scanner: ScanDestination | undefined;
  /** With `replacedPath`, one photo is taken, in place of that page. */
  ScanCamera: { destination: ScanDestination; replacedPath?: string };
  ScanReview: { destination: ScanDestination };
  ScanCrop: { destination: ScanDestination; page: DraftPage };
  ScanReorder: { destination: ScanDestination };
  ScanSave: { destination: ScanDestination };
  ReadText: { itemId?: string } | undefined;
}

export const scannerScreens: ScreenTable<ScannerRoutes> = {
  Scanner: () => ScannerScreen,
  ScanCamera: () => ScanCameraScreen,
  ScanReview: () => ScanReviewScreen,
  ScanCrop: () => ScanCropScreen,
  ScanReorder: () => ScanReorderScreen,
  ScanSave: () => ScanSaveScreen,
  ReadText: () => ReadTextScreen,
};
