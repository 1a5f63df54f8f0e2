import MoveDiagonal2 from 'lucide-react-native/icons/move-diagonal-2';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from '@/components/ui';
import { moveBox, type PagePoint, resizeBox, scaleBox } from '@/domain/pdf/pageBoxes';
import { usePorts } from '@/ports/PortsContext';
import { lightColors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import type { Size } from '@contracts/documentWorker/files';
import type { PageBox } from '@contracts/documentWorker/pdfToolOperations';

import type { Placement } from '../hooks/usePlacements';

/** How far one screen reader action moves or resizes a box. */
const STEP = 0.02;
const MOVES = {
  moveLeft: { x: -STEP, y: 0 },
  moveRight: { x: STEP, y: 0 },
  moveUp: { x: 0, y: -STEP },
  moveDown: { x: 0, y: STEP },
};
const MOVE_NAMES = Object.keys(MOVES) as (keyof typeof MOVES)[];
const RESIZE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PlacementBoxProps {
  placement: Placement;
  label: string;
  /** The page on the screen. */
  frameSize: Size;
  isSelected: boolean;
  onChange: (box: PageBox) => void;
  onDragChange: (isDragging: boolean) => void;
}

/** A box that is dragged to move it, with a corner handle to resize it. */
export function PlacementBox({
  placement: { box, mark },
  label,
  frameSize,
  isSelected,
  onChange,
  onDragChange,
}: PlacementBoxProps): ReactElement {
  const { t } = useTranslation('pdfTools');
  const { files } = usePorts();
  const dragStart = useRef({ box, x: 0, y: 0 });
  const changeSize = mark ? scaleBox : resizeBox;

  const createDragHandlers = (
    changeBox: (start: PageBox, distance: PagePoint) => PageBox,
  ): ViewProps => ({
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: ({ nativeEvent }) => {
      dragStart.current = { box, x: nativeEvent.pageX, y: nativeEvent.pageY };
      onDragChange(true);
      // Returning true stops the enclosing native scroll views from taking over the drag.
      return true;
    },
    onResponderMove: ({ nativeEvent: { pageX, pageY } }) => {
      const start = dragStart.current;
      onChange(
        changeBox(start.box, {
          x: (pageX - start.x) / frameSize.width,
          y: (pageY - start.y) / frameSize.height,
        }),
      );
    },
    onResponderRelease: () => onDragChange(false),
    onResponderTerminate: () => onDragChange(false),
  });

  const frame = {
    left: box.x * frameSize.width,
    top: box.y * frameSize.height,
    width: box.width * frameSize.width,
    height: box.height * frameSize.height,
  };
  const handlePosition = {
    left: Math.min(frame.left + frame.width - spacing.md, frameSize.width - MIN_TOUCH_SIZE),
    top: Math.min(frame.top + frame.height - spacing.md, frameSize.height - MIN_TOUCH_SIZE),
  };
  return (
    <>
      <View
        accessible
        aria-label={label}
        accessibilityActions={MOVE_NAMES.map(name => ({ name, label: t(`editor.${name}`) }))}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(moveBox(box, MOVES[nativeEvent.actionName as keyof typeof MOVES]))
        }
        hitSlop={Math.max(0, (MIN_TOUCH_SIZE - frame.height) / 2)}
        style={[styles.box, frame, !mark && styles.redaction, isSelected && styles.selected]}
        {...createDragHandlers(moveBox)}
      >
        <View pointerEvents="none" style={StyleSheet.absoluteFill}>
          {mark && (
            <Image
              source={{ uri: files.getUri(mark.previewPath) }}
              resizeMode="stretch"
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      </View>
      {isSelected && (
        <View
          accessible
          role="slider"
          aria-label={t('editor.resize')}
          accessibilityActions={RESIZE_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => {
            const step = nativeEvent.actionName === 'increment' ? STEP : -STEP;
            onChange(changeSize(box, { x: step, y: step / 2 }));
          }}
          style={[styles.handleTarget, handlePosition]}
          {...createDragHandlers(changeSize)}
        >
          <View style={styles.handle}>
            <Icon icon={MoveDiagonal2} color="onHeader" size={16} />
          </View>
        </View>
      )}
    </>
  );
}

// A page is white paper in both themes, so what lies on it takes the light colours.
const styles = StyleSheet.create({
  box: { position: 'absolute' },
  redaction: { backgroundColor: lightColors.scrim },
  selected: { outlineWidth: 1.5, outlineStyle: 'dashed', outlineColor: lightColors.primary },
  handleTarget: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-start',
    padding: spacing.sm,
  },
  handle: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: lightColors.primary,
    pointerEvents: 'none',
  },
});
