import { useState } from 'react';

import { limitLongEdge, type Size } from '@/imaging/geometry';

import { type CountRange, parseCountInRange } from '../components/CountField';

/** A square of the largest side is within `MAX_DECODED_PIXEL_COUNT`. */
export const PIXEL_RANGE: CountRange = { min: 16, max: 3500 };
export const DEFAULT_LONG_EDGE = 1024;

export interface PixelSize {
  texts: Record<keyof Size, string>;
  /** Null while either side is invalid. */
  size: Size | null;
  keepsProportions: boolean;
  setSide: (side: keyof Size, text: string) => void;
  setKeepsProportions: (keepsProportions: boolean) => void;
}

/** Width and height fields, of which one follows the other while proportions are kept. */
export function usePixelSize(imageSize: Size | undefined): PixelSize {
  const [keepsProportions, setKeepsProportions] = useState(true);
  const [typedTexts, setTypedTexts] = useState<PixelSize['texts']>();
  const defaultSize = imageSize && limitLongEdge(imageSize, DEFAULT_LONG_EDGE);
  const texts = typedTexts ?? {
    width: String(defaultSize?.width ?? ''),
    height: String(defaultSize?.height ?? ''),
  };

  function changeSide(side: keyof Size, text: string, isProportional: boolean): void {
    const otherSide = side === 'width' ? 'height' : 'width';
    const length = parseCountInRange(text, PIXEL_RANGE);
    const otherText =
      isProportional && length && imageSize
        ? String(Math.round((length * imageSize[otherSide]) / imageSize[side]))
        : texts[otherSide];
    setTypedTexts({ ...texts, [side]: text, [otherSide]: otherText });
  }

  const width = parseCountInRange(texts.width, PIXEL_RANGE);
  const height = parseCountInRange(texts.height, PIXEL_RANGE);
  return {
    texts,
    size: width && height ? { width, height } : null,
    keepsProportions,
    setSide: (side, text) => changeSide(side, text, keepsProportions),
    setKeepsProportions: isProportional => {
      setKeepsProportions(isProportional);
      changeSide('width', texts.width, isProportional);
    },
  };
}
