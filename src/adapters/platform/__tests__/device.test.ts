import { DeviceEventEmitter, Platform } from 'react-native';

import { mockNativeModule } from '@test/native/mockNativeModule';

import type * as DeviceModule from '../device';
import type * as LocationModule from '../location';
import type * as PermissionsModule from '../permissions';

const fusedLocation = mockNativeModule('RNFusedLocation', ['startObserving', 'stopObserving']);
const keepAwake = mockNativeModule('ReactNativeKCKeepAwake', ['activate', 'deactivate']);
const nativePermissions = mockNativeModule('RNPermissions', [
  'check',
  'checkLocationAccuracy',
  'request',
]);
const netInfo = mockNativeModule('RNCNetInfo', ['configure', 'getCurrentState']);
mockNativeModule('RNHapticFeedback', []);

const { createNetworkStatus, createWakeLock }: typeof DeviceModule = require('../device');
const { location }: typeof LocationModule = require('../location');
const { permissions }: typeof PermissionsModule = require('../permissions');

afterEach(() => jest.restoreAllMocks());

describe('location', () => {
  const onFix = jest.fn();
  const onFailure = jest.fn();
  let stopWatching: () => void;

  beforeEach(() => {
    stopWatching = location.watch(onFix, onFailure);
  });
  afterEach(() => stopWatching());

  it('asks for a high-accuracy fix every second, with or without a network', () => {
    expect(fusedLocation.startObserving.mock.calls[0][0]).toMatchObject({
      accuracy: { android: 'high', ios: 'best' },
      distanceFilter: 0,
      interval: 1000,
      forceRequestLocation: true,
    });
  });

  it('never opens the location settings dialog', () => {
    expect(fusedLocation.startObserving.mock.calls[0][0].showLocationDialog).toBe(false);
  });

  it('converts a position to a fix', () => {
    const coords = { latitude: 26.85, longitude: 80.95, accuracy: 4 };
    DeviceEventEmitter.emit('geolocationDidChange', { coords, timestamp: 1000, mocked: true });
    expect(onFix).toHaveBeenLastCalledWith({
      lat: 26.85,
      lng: 80.95,
      accuracyM: 4,
      timestampMs: 1000,
      isMocked: true,
    });
  });

  it.each([
    ['android', 1, 'permissionDenied'],
    ['android', 2, 'servicesDisabled'],
    ['android', 5, 'servicesDisabled'],
    ['ios', 2, 'unavailable'],
  ] as const)('on %s reports error %d as %s', (system, code, expectedFailure) => {
    jest.replaceProperty(Platform, 'OS', system);
    DeviceEventEmitter.emit('geolocationError', { code });
    expect(onFailure).toHaveBeenLastCalledWith(expectedFailure);
  });

  it('turns the receiver off when the last watcher stops', () => {
    stopWatching();
    expect(fusedLocation.stopObserving).toHaveBeenCalledTimes(1);
  });
});

describe('stopping a location watch on Android', () => {
  const position = { coords: { latitude: 26.85, longitude: 80.95, accuracy: 4 }, timestamp: 1000 };

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.useFakeTimers();
    fusedLocation.stopObserving.mockClear();
  });
  afterEach(() => {
    jest.runOnlyPendingTimers();
    jest.useRealTimers();
  });

  it('turns the receiver off only once it has started', () => {
    location.watch(jest.fn(), jest.fn())();
    expect(fusedLocation.stopObserving).not.toHaveBeenCalled();
    DeviceEventEmitter.emit('geolocationDidChange', position);
    expect(fusedLocation.stopObserving).toHaveBeenCalledTimes(1);
  });

  it('reports no fix after the stop', () => {
    const onFix = jest.fn();
    location.watch(onFix, jest.fn())();
    DeviceEventEmitter.emit('geolocationDidChange', position);
    expect(onFix).not.toHaveBeenCalled();
  });

  it('turns the receiver off after 5 seconds without an event', () => {
    location.watch(jest.fn(), jest.fn())();
    jest.advanceTimersByTime(5000);
    expect(fusedLocation.stopObserving).toHaveBeenCalledTimes(1);
  });

  it('stops at once after a failure, so that a retry restarts the receiver', () => {
    const stopWatching = location.watch(jest.fn(), jest.fn());
    DeviceEventEmitter.emit('geolocationError', { code: 2 });
    stopWatching();
    expect(fusedLocation.stopObserving).toHaveBeenCalledTimes(1);
  });
});

describe('permissions', () => {
  it.each([
    ['denied', 'requestable'],
    ['blocked', 'denied'],
    ['granted', 'granted'],
  ])("reports the library's %s as %s", async (libraryStatus, expectedStatus) => {
    nativePermissions.check.mockResolvedValue(libraryStatus);
    expect(await permissions.getStatus('camera')).toBe(expectedStatus);
  });

  it('reports a refused request as denied', async () => {
    nativePermissions.request.mockResolvedValue('denied');
    expect(await permissions.request('microphone')).toBe('denied');
  });

  it('reports reduced accuracy on iOS as approximate', async () => {
    nativePermissions.check.mockResolvedValue('granted');
    nativePermissions.checkLocationAccuracy.mockResolvedValue('reduced');
    expect(await permissions.getStatus('location')).toBe('approximate');
  });
});

describe('wakeLock', () => {
  it('keeps the screen on while another holder remains, even after a repeated release', () => {
    const wakeLock = createWakeLock();
    const release = wakeLock.acquire();
    wakeLock.acquire();
    release();
    release();
    expect(keepAwake.deactivate).not.toHaveBeenCalled();
  });

  it('lets the screen sleep after the last release', () => {
    createWakeLock().acquire()();
    expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });
});

describe('network', () => {
  it('reports the connection without probing any server', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
    netInfo.getCurrentState.mockResolvedValue({ type: 'cellular', isConnected: true });
    expect(await new Promise(resolve => createNetworkStatus().subscribe(resolve))).toBe(true);
    expect(fetchSpy).not.toHaveBeenCalled();
  });
});
