import type { PermissionName, Permissions, PermissionStatus } from '@/ports/permissions';
import type { Clock, NetworkStatus } from '@/ports/platform';

import { createSignal } from './createSignal';

export interface AdjustableClock extends Clock {
  set(date: Date): void;
  advance(durationMs: number): void;
}

/** A clock that runs in real time from any moment that it is set to. */
export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set: date => void (offsetMs = date.getTime() - Date.now()),
    advance: durationMs => void (offsetMs += durationMs),
  };
}

export interface AdjustableNetwork extends NetworkStatus {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createAdjustableNetwork(): AdjustableNetwork {
  const changes = createSignal<boolean>();
  let isOnline = true;
  return {
    subscribe: onChange => {
      onChange(isOnline);
      return changes.subscribe(onChange);
    },
    isOnline: () => isOnline,
    setOnline: newValue => {
      isOnline = newValue;
      changes.emit(newValue);
    },
  };
}

export interface AdjustablePermissions extends Permissions {
  /** A `requestable` permission is granted when it is requested. */
  statuses: Record<PermissionName, PermissionStatus>;
  settingsOpenCount: number;
}

export function createAdjustablePermissions(): AdjustablePermissions {
  const permissions: AdjustablePermissions = {
    statuses: {
      location: 'requestable',
      camera: 'requestable',
      microphone: 'requestable',
      notifications: 'requestable',
    },
    settingsOpenCount: 0,
    getStatus: async name => permissions.statuses[name],
    request: async name => {
      if (permissions.statuses[name] === 'requestable') permissions.statuses[name] = 'granted';
      return permissions.statuses[name];
    },
    openSettings: async () => void permissions.settingsOpenCount++,
  };
  return permissions;
}
