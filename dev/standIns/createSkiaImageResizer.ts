import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  type SkImage,
  Skia,
} from '@shopify/react-native-skia';

import { AppError } from '@/domain/AppError';
import type { ImageResizer } from '@/ports/exchange';
import type { FileSystem } from '@/ports/files';

const JPEG_QUALITY = 92;

/** Decodes at full size, which a computer can afford and a phone cannot. */
export function createSkiaImageResizer(files: FileSystem): ImageResizer {
  async function decodeImage(path: string): Promise<SkImage> {
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await files.read(path)));
    if (!image) throw new AppError('imageUnreadable', `Skia cannot decode "${path}".`);
    return image;
  }

  return {
    getSize: async path => {
      const image = await decodeImage(path);
      const size = { width: image.width(), height: image.height() };
      image.dispose();
      return size;
    },
    writeJpeg: async (sourcePath, targetPath, maxPixelCount) => {
      const image = await decodeImage(sourcePath);
      const scale = Math.min(1, Math.sqrt(maxPixelCount / (image.width() * image.height())));
      const width = Math.floor(image.width() * scale);
      const height = Math.floor(image.height() * scale);
      const surface = Skia.Surface.Make(width, height);
      if (!surface) throw new Error(`Skia cannot create a ${width}×${height} surface.`);
      const canvas = surface.getCanvas();
      canvas.clear(Skia.Color('white'));
      canvas.scale(scale, scale);
      canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
      const snapshot = surface.makeImageSnapshot();
      const bytes = snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
      [snapshot, surface, image].forEach(resource => resource.dispose());
      await files.write(targetPath, bytes);
    },
  };
}
