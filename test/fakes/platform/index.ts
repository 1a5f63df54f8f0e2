import { randomUUID } from 'node:crypto';

import {
  createAdjustableClock,
  createAdjustableNetwork,
  createAdjustablePermissions,
} from '@dev/standIns/deviceState';
import { createSimulatedLocation } from '@dev/standIns/simulatedLocation';

import { createFakeExchange } from './exchange';
import { createFakeStorage } from './storage';

const FIX_INTERVAL_MS = 100;

/** Loads Skia only in the tests that resize an image. */
function createLazyImageResizer(files) {
  const getResizer = () =>
    require('@dev/standIns/createSkiaImageResizer').createSkiaImageResizer(files);
  return {
    getSize: path => getResizer().getSize(path),
    writeJpeg: (...parameters) => getResizer().writeJpeg(...parameters),
  };
}

/** Every platform port except the two dialogs, which need React Native. */
export function createFakePlatformPorts(rootDirectory: string) {
  const storage = createFakeStorage(rootDirectory);
  const clock = createAdjustableClock();
  const haptics = { triggered: [] as string[], trigger: kind => void haptics.triggered.push(kind) };
  const wakeLock = {
    holderCount: 0,
    acquire: () => {
      wakeLock.holderCount++;
      return () => void wakeLock.holderCount--;
    },
  };
  return {
    ...storage,
    ...createFakeExchange(storage.files),
    clock,
    haptics,
    wakeLock,
    createUuid: randomUUID,
    location: createSimulatedLocation(clock, FIX_INTERVAL_MS),
    permissions: createAdjustablePermissions(),
    network: createAdjustableNetwork(),
    imageResizer: createLazyImageResizer(storage.files),
    hideSplash: async () => {},
  };
}
