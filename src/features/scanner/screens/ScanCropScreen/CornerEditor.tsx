import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MIN_TOUCH_SIZE, radii } from '@/theme';
import { imageColors } from '@/theme/imageColors';
import type { Size } from '@contracts/documentWorker/files';
import type { Point, Quad } from '@contracts/documentWorker/scanOperations';

import { Magnifier } from './Magnifier';
import { moveCorner } from './moveCorner';

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;
const KNOB_SIZE = 26;
/** A screen reader's moves, as fractions of the photo. */
const NUDGES = {
  left: { x: -0.02, y: 0 },
  right: { x: 0.02, y: 0 },
  up: { x: 0, y: -0.02 },
  down: { x: 0, y: 0.02 },
};
type NudgeName = keyof typeof NUDGES;

interface CornerEditorProps {
  uri: string;
  /** Of the photo on the screen. */
  size: Size;
  corners: Quad;
  onChange(corners: Quad): void;
}

interface Drag {
  cornerIndex: number;
  startCorner: Point;
  startTouch: Point;
}

function getTouch({ nativeEvent }: GestureResponderEvent): Point {
  return { x: nativeEvent.pageX, y: nativeEvent.pageY };
}

export function CornerEditor({ uri, size, corners, onChange }: CornerEditorProps): ReactElement {
  const { t } = useTranslation('scanner');
  const [drag, setDrag] = useState<Drag | null>(null);
  const { width, height } = size;
  const outline = `M${corners.map(({ x, y }) => `${x * width} ${y * height}`).join('L')}Z`;
  const nudgeActions = (Object.keys(NUDGES) as NudgeName[]).map(name => ({
    name,
    label: t(`crop.nudges.${name}`),
  }));

  function dragCorner(event: GestureResponderEvent): void {
    if (!drag) return;
    const touch = getTouch(event);
    const x = drag.startCorner.x + (touch.x - drag.startTouch.x) / width;
    const y = drag.startCorner.y + (touch.y - drag.startTouch.y) / height;
    onChange(moveCorner(corners, drag.cornerIndex, { x, y }));
  }

  return (
    <>
      <Image source={{ uri }} style={size} />
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path
          d={`M0 0H${width}V${height}H0Z${outline}`}
          fill={imageColors.dimmed}
          fillRule="evenodd"
        />
        <Path d={outline} fill="none" stroke={imageColors.accent} strokeWidth={2} />
      </Svg>
      {CORNER_NAMES.map((name, cornerIndex) => {
        const corner = corners[cornerIndex] as Point;
        return (
          <View
            key={name}
            accessible
            aria-label={t(`crop.corners.${name}`)}
            accessibilityActions={nudgeActions}
            onAccessibilityAction={({ nativeEvent }) => {
              const nudge = NUDGES[nativeEvent.actionName as NudgeName];
              onChange(
                moveCorner(corners, cornerIndex, { x: corner.x + nudge.x, y: corner.y + nudge.y }),
              );
            }}
            onStartShouldSetResponder={() => true}
            onResponderTerminationRequest={() => false}
            onResponderGrant={event =>
              setDrag({ cornerIndex, startCorner: corner, startTouch: getTouch(event) })
            }
            onResponderMove={dragCorner}
            onResponderRelease={() => setDrag(null)}
            onResponderTerminate={() => setDrag(null)}
            style={[styles.handle, { left: corner.x * width, top: corner.y * height }]}
          >
            <View style={styles.knob} />
          </View>
        );
      })}
      {drag && <Magnifier uri={uri} photoSize={size} focus={corners[drag.cornerIndex] as Point} />}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderWidth: 3,
    borderColor: imageColors.accent,
    borderRadius: radii.pill,
    backgroundColor: imageColors.guideLine,
    pointerEvents: 'none',
  },
});
