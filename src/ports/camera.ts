import type { ComponentType, Ref } from 'react';

import type { FONT_FILES } from '@contracts/fonts';

export type CameraFacing = 'back' | 'front';
export type FlashMode = 'off' | 'auto' | 'on';
/** Selects the resolution and the balance between capture speed and sharpness. */
export type CameraSubject = 'scene' | 'document' | 'qrCode';

export interface CameraCapabilities {
  hasFlash: boolean;
  hasFrontCamera: boolean;
  maxZoom: number;
}

/** Usable after `onReady`. Each path is new and relative to the data root. */
export interface CameraHandle {
  /**
   * Writes an unmirrored 4:3 JPEG of about 12 megapixels. Its EXIF orientation may be any of the
   * eight. The file is not flushed.
   */
  takePhoto(path: string, flashMode: FlashMode): Promise<void>;
  /** Silently writes a low-resolution JPEG of what the preview shows. */
  captureFrame(path: string): Promise<void>;
  /** `point` is in the view's coordinates. A camera with a fixed focus ignores the call. */
  focus(point: { x: number; y: number }): void;
}

/** The view fills its parent. A 3:4 parent shows exactly what a photo will hold. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  subject: CameraSubject;
  facing: CameraFacing;
  /** From 1 to `maxZoom`. */
  zoom: number;
  isTorchOn: boolean;
  /** Called whenever the camera starts, and after `facing` changes. */
  onReady: (capabilities: CameraCapabilities) => void;
  /** Reports the clockwise rotation that makes an overlay upright for how the phone is held. */
  onRotationChange?: (degrees: number) => void;
  /** The camera is missing, disabled by policy or held by another app. */
  onUnavailable: () => void;
}

export type FontName = keyof typeof FONT_FILES;

export interface CameraPorts {
  CameraView: ComponentType<CameraViewProps>;
  /** Reads a bundled font file, for text that Skia draws. */
  readFont(name: FontName): Promise<Uint8Array>;
}
