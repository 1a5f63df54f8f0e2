import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { toByteArray } from 'react-native-quick-base64';

import type { CameraPorts, FontName } from '@/ports/camera';
import type { PlatformPorts } from '@/ports/platform';

import { VisionCameraView } from './VisionCameraView';

async function readFont(name: FontName): Promise<Uint8Array> {
  const assetPath = `fonts/${name}.ttf`;
  const base64 =
    Platform.OS === 'android'
      ? await RNFS.readFileAssets(assetPath, 'base64')
      : await RNFS.readFile(`${RNFS.MainBundlePath}/${assetPath}`, 'base64');
  return toByteArray(base64);
}

export function createCameraPorts(_platform: PlatformPorts): CameraPorts {
  return { CameraView: VisionCameraView, readFont };
}
