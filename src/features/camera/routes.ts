import type { ScreenTable } from '@/navigation/types';

export interface CameraRoutes {
  GpsCamera: { workFileId?: string; visitId?: string } | undefined;
  Photo: { itemId: string };
  QrScanner: undefined;
}

export const cameraScreens: ScreenTable<CameraRoutes> = {};
