import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import BootSplash from 'react-native-bootsplash';
import { randomUUID } from 'react-native-quick-crypto';

import type { PlatformPorts } from '@/ports/platform';

import { ConfirmDialog } from './ConfirmDialog';
import { openDatabase } from './database';
import { DateTimeDialog } from './DateTimeDialog';
import { createNetworkStatus, createWakeLock, haptics } from './device';
import { files } from './files';
import { imageResizer } from './imageResizer';
import { location } from './location';
import { sweepOutgoingFiles } from './outgoingFiles';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { shareReceiver, shareSheet } from './sharing';

export function createPlatformPorts(): PlatformPorts {
  void sweepOutgoingFiles(new Date());
  return {
    openDatabase,
    files,
    keyValueStore: createAsyncStorage('sihadda'),
    clock: { now: () => new Date() },
    createUuid: () => randomUUID(),
    location,
    permissions,
    network: createNetworkStatus(),
    haptics,
    wakeLock: createWakeLock(),
    pickers,
    imageResizer,
    shareSheet,
    shareReceiver,
    clipboard: {
      getText: () => Clipboard.getString(),
      setText: text => Clipboard.setString(text),
    },
    hideSplash: () => BootSplash.hide({ fade: true }),
    ConfirmDialog,
    DateTimeDialog,
  };
}
