import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drawing } from '@/imaging/bitmap';
import type { Size } from '@/imaging/geometry';

interface SkiaDrawingProps {
  size: Size;
  /** The function that also draws the saved image. Memoize it. */
  draw: Drawing;
  /** Read by screen readers. */
  label: string;
}

export function SkiaDrawing({ size, draw, label }: SkiaDrawingProps): ReactElement {
  const { width, height } = size;
  const picture = useMemo(() => {
    const recorder = Skia.PictureRecorder();
    draw(recorder.beginRecording(Skia.XYWHRect(0, 0, width, height)), { width, height });
    return recorder.finishRecordingAsPicture();
  }, [draw, width, height]);
  return (
    <View accessible role="img" aria-label={label} style={styles.overlay}>
      <Canvas style={{ width, height }}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', pointerEvents: 'none' } });
