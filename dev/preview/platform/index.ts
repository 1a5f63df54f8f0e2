import type { PlatformPorts } from '@/ports/platform';
import { ConfirmDialog } from '@dev/standIns/ConfirmDialog';
import { createSkiaImageResizer } from '@dev/standIns/createSkiaImageResizer';
import { DateTimeDialog } from '@dev/standIns/DateTimeDialog';
import {
  type AdjustableClock,
  type AdjustableNetwork,
  type AdjustablePermissions,
  createAdjustableClock,
  createAdjustableNetwork,
  createAdjustablePermissions,
} from '@dev/standIns/deviceState';
import { createSimulatedLocation, type SimulatedLocation } from '@dev/standIns/simulatedLocation';

import { SAMPLE_WALK } from '../sampleWalk';
import { type BrowserExchange, createBrowserExchange } from './createBrowserExchange';
import { createBrowserFileSystem } from './createBrowserFileSystem';
import { openBrowserDatabase } from './openBrowserDatabase';

const FIX_INTERVAL_MS = 500;

export type PreviewPlatformPorts = PlatformPorts &
  BrowserExchange & {
    clock: AdjustableClock;
    location: SimulatedLocation;
    network: AdjustableNetwork;
    permissions: AdjustablePermissions;
  };

export async function createPreviewPlatformPorts(): Promise<PreviewPlatformPorts> {
  const files = await createBrowserFileSystem();
  const clock = createAdjustableClock();
  const location = createSimulatedLocation(clock, FIX_INTERVAL_MS);
  location.setPosition(SAMPLE_WALK[0]);
  return {
    ...createBrowserExchange(files),
    files,
    clock,
    location,
    openDatabase: openBrowserDatabase,
    keyValueStore: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
    createUuid: () => crypto.randomUUID(),
    permissions: createAdjustablePermissions(),
    network: createAdjustableNetwork(),
    haptics: { trigger: () => undefined },
    wakeLock: { acquire: () => () => undefined },
    imageResizer: createSkiaImageResizer(files),
    hideSplash: async () => document.body.setAttribute('data-started', ''),
    ConfirmDialog,
    DateTimeDialog,
  };
}
