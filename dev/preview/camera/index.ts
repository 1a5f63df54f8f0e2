import anekSemiBoldUrl from '@expo-google-fonts/anek-devanagari/600SemiBold/AnekDevanagari_600SemiBold.ttf?url';
import fallbackUrl from '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf?url';
import regularUrl from '@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf?url';
import semiBoldUrl from '@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf?url';

import type { CameraPorts, FontName } from '@/ports/camera';
import type { PlatformPorts } from '@/ports/platform';

import { createSampleCameraView } from './SampleCameraView';

const FONT_URLS: Record<FontName, string> = {
  'AnekDevanagari-SemiBold': anekSemiBoldUrl,
  'NotoSansDevanagari-Regular': regularUrl,
  'NotoSansDevanagari-SemiBold': semiBoldUrl,
  'NotoSans-Regular': fallbackUrl,
};

export function createPreviewCameraPorts({ files }: PlatformPorts): CameraPorts {
  return {
    CameraView: createSampleCameraView(files),
    readFont: async name => new Uint8Array(await (await fetch(FONT_URLS[name])).arrayBuffer()),
  };
}
