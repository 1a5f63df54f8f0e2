import type { ComponentType } from 'react';

import type { ConfirmDialogProps, DateTimeDialogProps } from './dialogs';
import type { Clipboard, ImageResizer, Pickers, ShareReceiver, ShareSheet } from './exchange';
import type { FileSystem } from './files';
import type { LocationProvider } from './location';
import type { Permissions } from './permissions';
import type { SqlConnection } from './sql';

export interface Clock {
  now(): Date;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkStatus {
  /** Calls `onChange` with the current state, then on every change. Returns the unsubscribe. */
  subscribe(onChange: (isOnline: boolean) => void): () => void;
}

export interface Haptics {
  trigger(kind: 'tick' | 'success' | 'warning'): void;
}

export interface WakeLock {
  /** Keeps the screen on until every returned release function has been called. */
  acquire(): () => void;
}

export interface PlatformPorts {
  openDatabase(): Promise<SqlConnection>;
  files: FileSystem;
  keyValueStore: KeyValueStore;
  clock: Clock;
  createUuid(): string;
  location: LocationProvider;
  permissions: Permissions;
  network: NetworkStatus;
  haptics: Haptics;
  wakeLock: WakeLock;
  pickers: Pickers;
  imageResizer: ImageResizer;
  shareSheet: ShareSheet;
  shareReceiver: ShareReceiver;
  clipboard: Clipboard;
  hideSplash(): Promise<void>;
  ConfirmDialog: ComponentType<ConfirmDialogProps>;
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
}
