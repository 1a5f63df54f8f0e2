import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { AppError } from '@/domain/AppError';
import { useLatest } from '@/hooks/useLatest';
import type { Camera } from '@/modules/capture';
import { prepareJpeg } from '@/modules/photos';
import { createTemporaryPath, type Services, useServices } from '@/modules/services';

const FRAME_INTERVAL_MS = 250;

export interface QrReader {
  text: string | null;
  isReadingPicture: boolean;
  /** The failure that stopped the reading of camera frames. */
  frameError: unknown;
  readPicture: () => void;
  reset: () => void;
}

async function decodeFrame(
  services: Services,
  camera: Camera,
  signal: AbortSignal,
): Promise<string | null> {
  const { documentWorker, files } = services.ports;
  const path = createTemporaryPath(services, 'jpg');
  try {
    await camera.captureFrame(path);
  } catch {
    // The preview has no frame to give while the camera starts or stops.
    return null;
  }
  try {
    return (await documentWorker.run('decode-qr', { path }, { signal })).text;
  } finally {
    await files.remove(path);
  }
}

/** Resolves to null if the user cancels the picker. */
async function decodePickedImage(services: Services): Promise<string | null> {
  const { documentWorker, pickers } = services.ports;
  const [file] = await pickers.pickImages({ isMultiple: false });
  if (!file) return null;
  const path = await prepareJpeg(services, file.path);
  const { text } = await documentWorker.run('decode-qr', { path });
  if (text === null) throw new AppError('qrCodeNotFound', `No QR code is in "${file.name}".`);
  return text;
}

/** Decodes camera frames, one at a time, until it finds a code. */
export function useQrReader(camera: Camera): QrReader {
  const services = useServices();
  const cameraRef = useLatest(camera);
  const [text, setText] = useState<string | null>(null);
  const [frameError, setFrameError] = useState<unknown>(null);
  const picture = useMutation({
    mutationFn: () => decodePickedImage(services),
    onSuccess: setText,
  });
  const isScanning = camera.isReady && text === null && !frameError && !picture.isPending;

  useEffect(() => {
    if (!isScanning) return;
    const controller = new AbortController();
    const { signal } = controller;

    async function scanFrames(): Promise<void> {
      while (!signal.aborted) {
        const decodedText = await decodeFrame(services, cameraRef.current, signal);
        if (decodedText !== null && !signal.aborted) {
          services.ports.haptics.trigger('success');
          return setText(decodedText);
        }
        await new Promise<void>(resolve => setTimeout(resolve, FRAME_INTERVAL_MS));
      }
    }

    scanFrames().catch(error => signal.aborted || setFrameError(error));
    return () => controller.abort();
  }, [isScanning, services, cameraRef]);

  return {
    text,
    isReadingPicture: picture.isPending,
    frameError,
    readPicture: () => picture.mutate(),
    reset: () => {
      setText(null);
      setFrameError(null);
    },
  };
}
