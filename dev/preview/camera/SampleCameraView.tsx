import { type ComponentType, useEffect, useImperativeHandle, useRef } from 'react';

import type { CameraViewProps } from '@/ports/camera';
import type { FileSystem } from '@/ports/files';

import { encodeScene, renderScene } from './renderScene';

const CAPABILITIES = { hasFlash: true, hasFrontCamera: true, maxZoom: 8 };
const PREVIEW_WIDTH = 900;
const PHOTO_WIDTH = 1800;
/** Frames are out of focus for this long, so that the QR screen can be seen before its result. */
const FOCUS_DURATION_MS = 3000;

export function createSampleCameraView(files: FileSystem): ComponentType<CameraViewProps> {
  return function SampleCameraView({ ref, isActive, subject, facing, zoom, onReady }) {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const photoCount = useRef(0);
    const startedAtMs = useRef(0);
    const getScene = (width: number) => ({ subject, width, zoom, variant: photoCount.current });

    useEffect(() => {
      startedAtMs.current = performance.now();
      if (isActive) onReady(CAPABILITIES);
    }, [isActive, facing, onReady]);

    useEffect(() => {
      void renderScene({ subject, width: PREVIEW_WIDTH, zoom, variant: 0 }).then(scene =>
        canvasRef.current?.getContext('2d')?.drawImage(scene, 0, 0),
      );
    }, [subject, zoom]);

    useImperativeHandle(ref, () => ({
      takePhoto: async path => {
        await files.write(path, await encodeScene(getScene(PHOTO_WIDTH)));
        photoCount.current += 1;
      },
      captureFrame: async path => {
        const isFocused = performance.now() - startedAtMs.current > FOCUS_DURATION_MS;
        await files.write(path, await encodeScene(getScene(isFocused ? PREVIEW_WIDTH : 24)));
      },
      focus: () => undefined,
    }));

    return (
      <canvas
        ref={canvasRef}
        data-testid="camera-view"
        width={PREVIEW_WIDTH}
        height={(PREVIEW_WIDTH * 4) / 3}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      />
    );
  };
}
