import type { GeoOperations } from '@contracts/documentWorker/geoOperations';

import type { HandlerLoaders } from '../runtime/JobContext';

export const geoHandlers: HandlerLoaders<GeoOperations> = {
  'read-outlines': async () => (await import('./operations')).indexOutlines,
  'read-ground-overlays': async () => (await import('./operations')).extractGroundOverlays,
};
