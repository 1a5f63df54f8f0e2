import { createElement, useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { CameraPorts, CameraViewProps, FlashMode } from '@/ports/camera';
import type { PlatformPorts } from '@/ports/platform';
import { readFontFile } from '@dev/node/readFontFile';
import { createQuadrantPhoto } from '@test/fixtures/photos';

export interface FakeCamera {
  /** Queues the bytes of one photo. With an empty queue the camera takes a generated one. */
  setNextPhoto(bytes: Uint8Array): void;
  /** Sets what `captureFrame` writes from now on. */
  setFrame(bytes: Uint8Array): void;
  /** Applies the next time that the view is mounted. */
  isAvailable: boolean;
  /** The flash mode of every photo taken. */
  flashModes: FlashMode[];
  /** The props of the last render. */
  viewProps: CameraViewProps | null;
}

const PHOTO_SIZE = { width: 360, height: 480 };
const CAPABILITIES = { hasFlash: true, hasFrontCamera: true, maxZoom: 8 };

export function createFakeCameraPorts({
  files,
}: PlatformPorts): CameraPorts & { camera: FakeCamera } {
  const queuedPhotos: Uint8Array[] = [];
  let frame: Uint8Array | null = null;
  const camera: FakeCamera = {
    setNextPhoto: bytes => queuedPhotos.push(bytes),
    setFrame: bytes => (frame = bytes),
    isAvailable: true,
    flashModes: [],
    viewProps: null,
  };

  function CameraView(props: CameraViewProps) {
    const { ref, isActive, facing, onReady, onUnavailable } = props;
    camera.viewProps = props;
    useImperativeHandle(ref, () => ({
      takePhoto: (path, flashMode) => {
        camera.flashModes.push(flashMode);
        return files.write(path, queuedPhotos.shift() ?? createQuadrantPhoto(PHOTO_SIZE));
      },
      captureFrame: path =>
        files.write(path, frame ?? createQuadrantPhoto({ width: 120, height: 160 })),
      focus: () => undefined,
    }));
    useEffect(() => {
      if (!camera.isAvailable) onUnavailable();
      else if (isActive) onReady(CAPABILITIES);
    }, [isActive, facing, onReady, onUnavailable]);
    return createElement(View, { testID: 'camera-view' });
  }

  return { camera, CameraView, readFont: readFontFile };
}
