import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { AppError } from '@/domain/AppError';
import { useIsContentCovered } from '@/hooks/useIsContentCovered';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { clamp } from '@/imaging/geometry';
import type {
  CameraCapabilities,
  CameraFacing,
  CameraHandle,
  CameraSubject,
  CameraViewProps,
  FlashMode,
} from '@/ports/camera';

type CameraStatus = 'starting' | 'ready' | 'unavailable';

const NEXT_FLASH_MODES: Record<FlashMode, FlashMode> = { off: 'auto', auto: 'on', on: 'off' };
const NO_CAPABILITIES: CameraCapabilities = { hasFlash: false, hasFrontCamera: false, maxZoom: 1 };

export interface Camera extends Omit<CameraHandle, 'takePhoto'> {
  status: CameraStatus;
  /** True while the camera runs on the screen that the user sees. */
  isReady: boolean;
  capabilities: CameraCapabilities;
  flashMode: FlashMode;
  /** The clockwise rotation that makes an overlay upright for how the phone is held. */
  rotationDegrees: number;
  viewProps: CameraViewProps;
  /** Fails with an `AppError` of kind `storageFull` or `captureFailed`. */
  takePhoto(path: string): Promise<void>;
  cycleFlashMode(): void;
  toggleTorch(): void;
  switchFacing(): void;
  setZoom(zoom: number): void;
  scaleZoom(factor: number): void;
  retry(): void;
}

/** The state of one camera, for a `Viewfinder`. It runs only while its screen is visible. */
export function useCamera(subject: CameraSubject): Camera {
  const ref = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [capabilities, setCapabilities] = useState(NO_CAPABILITIES);
  const [facing, setFacing] = useState<CameraFacing>('back');
  const [flashMode, setFlashMode] = useState<FlashMode>('off');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoom, setZoom] = useState(1);
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isCovered = useIsContentCovered();
  const isActive = isFocused && isInForeground && !isCovered;

  const onUnavailable = useCallback(() => setStatus('unavailable'), []);
  const onReady = useCallback((newCapabilities: CameraCapabilities) => {
    setCapabilities(newCapabilities);
    setStatus('ready');
  }, []);

  function getHandle(): CameraHandle {
    if (!ref.current) throw new Error('The camera view is not mounted.');
    return ref.current;
  }

  async function takePhoto(path: string): Promise<void> {
    try {
      await getHandle().takePhoto(path, flashMode);
    } catch (error) {
      throw error instanceof AppError ? error : new AppError('captureFailed', String(error));
    }
  }

  return {
    status,
    isReady: isActive && status === 'ready',
    capabilities,
    flashMode,
    rotationDegrees,
    viewProps: {
      ref,
      isActive,
      subject,
      facing,
      zoom,
      isTorchOn,
      onReady,
      onUnavailable,
      onRotationChange: setRotationDegrees,
    },
    takePhoto,
    captureFrame: async path => getHandle().captureFrame(path),
    focus: point => ref.current?.focus(point),
    cycleFlashMode: () => setFlashMode(mode => NEXT_FLASH_MODES[mode]),
    toggleTorch: () => setIsTorchOn(isOn => !isOn),
    switchFacing: () => {
      setFacing(current => (current === 'back' ? 'front' : 'back'));
      setZoom(1);
    },
    setZoom,
    scaleZoom: factor => setZoom(current => clamp(current * factor, 1, capabilities.maxZoom)),
    retry: () => setStatus('starting'),
  };
}
