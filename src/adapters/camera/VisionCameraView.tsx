import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraRef,
  type CapturePhotoSettings,
  CommonResolutions,
  type PhotoOutputOptions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { CameraSubject, CameraViewProps } from '@/ports/camera';

import { guardWrite } from '../platform/fileErrors';
import { moveIntoDataRoot } from '../platform/files';

const MAX_USEFUL_ZOOM = 8;
const FRAME_JPEG_QUALITY = 80;

// Not a constant: the first use of the library starts the camera service, which a launch must not.
function getOutputOptions(subject: CameraSubject): Partial<PhotoOutputOptions> {
  return {
    targetResolution: subject === 'qrCode' ? CommonResolutions.FHD_4_3 : CommonResolutions.UHD_4_3,
    qualityPrioritization: subject === 'document' ? 'quality' : 'balanced',
    // The default container on iOS is HEIC, which Skia cannot decode.
    containerFormat: 'jpeg',
  };
}

/** CameraX rejects a zoom, focus or torch request when a newer one replaces it. */
function ignoreCancellation(): void {}

export function VisionCameraView({
  ref,
  isActive,
  subject,
  facing,
  zoom,
  isTorchOn,
  onReady,
  onRotationChange,
  onUnavailable,
}: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const device = useCameraDevice(facing);
  const hasFrontCamera = useCameraDevice('front') !== undefined;
  const [isRunning, setIsRunning] = useState(false);
  const photoOutput = usePhotoOutput(getOutputOptions(subject));

  useEffect(() => {
    if (!isRunning || !device) return;
    const maxZoom = Math.min(device.maxZoom, MAX_USEFUL_ZOOM);
    onReady({ hasFlash: device.hasFlash, hasFrontCamera, maxZoom });
  }, [isRunning, device, hasFrontCamera, onReady]);

  // The `zoom` and `torchMode` props would report every cancelled request to `onError`.
  useEffect(() => {
    if (isRunning) cameraRef.current?.controller?.setZoom(zoom).catch(ignoreCancellation);
  }, [isRunning, zoom]);

  useEffect(() => {
    if (!isRunning || !device?.hasTorch) return;
    cameraRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(ignoreCancellation);
  }, [isRunning, device, isTorchOn]);

  async function capturePhoto(path: string, settings: CapturePhotoSettings): Promise<void> {
    const { filePath } = await guardWrite(() => photoOutput.capturePhotoToFile(settings, {}));
    await moveIntoDataRoot(filePath, path);
  }

  async function capturePreview(path: string): Promise<void> {
    if (!cameraRef.current) throw new Error('captureFrame was called on an unmounted camera.');
    const image = await cameraRef.current.takeSnapshot();
    try {
      await moveIntoDataRoot(await image.saveToTemporaryFileAsync('jpg', FRAME_JPEG_QUALITY), path);
    } finally {
      image.dispose();
    }
  }

  useImperativeHandle(ref, () => ({
    takePhoto: (path, flashMode) =>
      capturePhoto(path, { flashMode: device?.hasFlash ? flashMode : 'off' }),
    // iOS has no preview snapshots.
    captureFrame: path =>
      Platform.OS === 'android'
        ? capturePreview(path)
        : capturePhoto(path, { enableShutterSound: false }),
    focus: point => {
      if (device?.supportsFocusMetering)
        cameraRef.current?.focusTo(point).catch(ignoreCancellation);
    },
  }));

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={facing}
      isActive={isActive}
      outputs={[photoOutput]}
      mirrorMode="off"
      orientationSource="device"
      // A SurfaceView ignores clipping and screen transitions.
      implementationMode="compatible"
      onUIRotationChanged={onRotationChange}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={() => {
        setIsRunning(false);
        onUnavailable();
      }}
    />
  );
}
