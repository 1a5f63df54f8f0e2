import { AppState } from 'react-native';
import Share from 'react-native-share';

import type { ShareReceiver, ShareSheet } from '@/ports/exchange';

import PlatformSupport from '../specs/NativePlatformSupport';
import { moveIncomingFile } from './incomingFiles';
import { stageOutgoingFile } from './outgoingFiles';

export const shareSheet: ShareSheet = {
  async sendFiles(files) {
    const urls = await Promise.all(files.map(stageOutgoingFile));
    const mimeTypes = [...new Set(files.map(file => file.mimeType))];
    await Share.open({
      // `urls` sends ACTION_SEND_MULTIPLE on Android, which fewer apps accept.
      ...(urls.length === 1 ? { url: urls[0] } : { urls }),
      type: mimeTypes.length === 1 ? mimeTypes[0] : '*/*',
      failOnCancel: false,
    });
  },
  async sendText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};

export const shareReceiver: ShareReceiver = {
  subscribe(onFiles) {
    async function deliverSharedFiles(): Promise<void> {
      const sharedFiles = await PlatformSupport.takeSharedFiles();
      if (sharedFiles.length === 0) return;
      onFiles(await Promise.all(sharedFiles.map(file => moveIncomingFile(file.path, file.name))));
    }

    // Both systems hand the files over before they bring the app to the foreground.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') void deliverSharedFiles();
    });
    void deliverSharedFiles();
    return () => subscription.remove();
  },
};
