import 'maplibre-gl/dist/maplibre-gl.css';

import { setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';

import type { MapPorts, TileSource } from '@/ports/map';
import type { PlatformPorts } from '@/ports/platform';

import { drawFarmlandTile } from './drawFarmlandTile';
import { MapMarker } from './MapMarker';
import { MapView } from './MapView';
import { openTileDatabase } from './openTileDatabase';
import { addTileProtocols, FARMLAND_SERVER, parseTileIndex } from './tileProtocols';

async function fetchTile(url: string, signal: AbortSignal) {
  const response = url.startsWith('farmland:')
    ? new Response(await drawFarmlandTile(parseTileIndex(url)))
    : await fetch(url, { signal });
  return { status: response.status, bytes: new Uint8Array(await response.arrayBuffer()) };
}

/** Opening the preview with `?imagery=off` shows the app as built with no tile server. */
export function createPreviewMapPorts({ files }: PlatformPorts): MapPorts {
  const hasImagery = new URLSearchParams(location.search).get('imagery') !== 'off';
  const tileSource: TileSource = {
    defaultServer: hasImagery ? FARMLAND_SERVER : null,
    fetchTile,
    openDatabase: path => openTileDatabase(files, path),
    // The browser's own HTTP cache holds viewed tiles, and a page cannot clear it.
    clearCache: async () => undefined,
  };
  setWorkerUrl(workerUrl);
  addTileProtocols({ files, tileSource });
  return { MapView, MapMarker, tileSource };
}
