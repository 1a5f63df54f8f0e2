import type { GeoBounds } from '@/domain/maps/types';
import type { ScreenTable } from '@/navigation/types';

import { AreaDownloadScreen } from './screens/AreaDownloadScreen';
import { MapOverlayScreen } from './screens/MapOverlayScreen';
import { OfflineMapsScreen } from './screens/OfflineMapsScreen';
import { OverlayAlignmentScreen } from './screens/OverlayAlignmentScreen';
import { TilePackScreen } from './screens/TilePackScreen';
import { TileServerScreen } from './screens/TileServerScreen';
import type { OverlayPicture } from './services/importOverlay';

export interface MapsRoutes {
  OfflineMaps: undefined;
  TilePack: { packId: string };
  TileServer: undefined;
  /** With parameters, only the visible part of `bounds` is downloaded. */
  AreaDownload: { name: string; bounds: GeoBounds } | undefined;
  MapOverlay: { overlayId: string };
  OverlayAlignment: { picture: OverlayPicture };
}

export const mapsScreens: ScreenTable<MapsRoutes> = {
  OfflineMaps: () => OfflineMapsScreen,
  TilePack: () => TilePackScreen,
  TileServer: () => TileServerScreen,
  AreaDownload: () => AreaDownloadScreen,
  MapOverlay: () => MapOverlayScreen,
  OverlayAlignment: () => OverlayAlignmentScreen,
};
