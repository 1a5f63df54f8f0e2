import type { SkImage } from '@shopify/react-native-skia';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { FittedFrame } from '@/components/FittedFrame';
import { SkiaDrawing } from '@/components/SkiaDrawing';
import { type Adjustments, drawAdjustedImage } from '@/imaging/adjustments';
import { type Drawing, getImageSize } from '@/imaging/bitmap';
import { getRotatedSize, type Rect } from '@/imaging/geometry';

import { CropOverlay } from './CropOverlay';

interface AdjustStageProps {
  image: SkImage;
  adjustments: Adjustments;
  onCrop: (crop: Rect) => void;
}

export function AdjustStage({ image, adjustments, onCrop }: AdjustStageProps): ReactElement {
  const { t } = useTranslation('camera');
  const draw = useCallback<Drawing>(
    (canvas, size) => drawAdjustedImage(canvas, size, image, adjustments),
    [image, adjustments],
  );
  return (
    <FittedFrame contentSize={getRotatedSize(getImageSize(image), adjustments.quarterTurnCount)}>
      {frameSize => (
        <>
          <SkiaDrawing size={frameSize} draw={draw} label={t('viewer.title')} />
          <CropOverlay frameSize={frameSize} crop={adjustments.crop} onChange={onCrop} />
        </>
      )}
    </FittedFrame>
  );
}
