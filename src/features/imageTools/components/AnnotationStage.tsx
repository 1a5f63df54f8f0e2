import type { SkImage } from '@shopify/react-native-skia';
import { type ReactElement, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { FittedFrame } from '@/components/FittedFrame';
import { SkiaDrawing } from '@/components/SkiaDrawing';
import { drawAnnotatedImage, type ShapeKind } from '@/imaging/annotations';
import { type Drawing, getImageSize } from '@/imaging/bitmap';
import { clamp, type Point, type Size } from '@/imaging/geometry';
import { useImageFonts } from '@/modules/photos';

import type { Annotations } from '../hooks/useAnnotations';

interface AnnotationStageProps {
  image: SkImage;
  annotations: Annotations;
  /** What a drag draws. Null leaves only `onTap`. */
  strokeKind: ShapeKind | 'pen' | null;
  color: string;
  onTap?: (point: Point) => void;
}

export function AnnotationStage(props: AnnotationStageProps): ReactElement {
  return (
    <FittedFrame contentSize={getImageSize(props.image)}>
      {frameSize => <DrawingSurface frameSize={frameSize} {...props} />}
    </FittedFrame>
  );
}

function DrawingSurface({
  frameSize,
  image,
  annotations,
  strokeKind,
  color,
  onTap,
}: AnnotationStageProps & { frameSize: Size }): ReactElement {
  const { t } = useTranslation('camera');
  const fonts = useImageFonts();
  const touchDownPoint = useRef<Point>({ x: 0, y: 0 });
  const { list } = annotations;
  const draw = useCallback<Drawing>(
    (canvas, size) => fonts && drawAnnotatedImage(canvas, size, image, list, fonts),
    [image, list, fonts],
  );

  const toFractions = (x: number, y: number): Point => ({
    x: clamp(x / frameSize.width, 0, 1),
    y: clamp(y / frameSize.height, 0, 1),
  });
  const pan = usePanGesture({
    testID: 'annotation-pan',
    disableReanimated: true,
    enabled: strokeKind !== null,
    minDistance: 2,
    maxPointers: 1,
    // The translation restarts from zero on activation, by which time a quick finger has moved on.
    onBegin: ({ x, y }) => void (touchDownPoint.current = toFractions(x, y)),
    onActivate: ({ x, y }) => {
      if (strokeKind) annotations.startStroke(strokeKind, color, touchDownPoint.current);
      annotations.extendStroke(toFractions(x, y));
    },
    onUpdate: ({ x, y }) => annotations.extendStroke(toFractions(x, y)),
  });
  const tap = useTapGesture({
    testID: 'annotation-tap',
    disableReanimated: true,
    enabled: strokeKind === null,
    onActivate: ({ x, y }) => onTap?.(toFractions(x, y)),
  });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <GestureDetector gesture={gesture}>
      <View testID="annotation-area" style={styles.surface}>
        <SkiaDrawing size={frameSize} draw={draw} label={t('viewer.title')} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1 } });
