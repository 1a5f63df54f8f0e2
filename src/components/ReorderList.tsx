import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useLatest } from '@/hooks/useLatest';
import { createStyleHook, radii, spacing } from '@/theme';

import { Icon } from './ui';

const HANDLE_WIDTH = 64;
const SCROLL_STEP = 8;
const SCROLL_INTERVAL_MS = 16;

interface ReorderListProps<Value> {
  values: readonly Value[];
  /** Of every row, the gap below it included. */
  rowHeight: number;
  getKey(value: Value): string;
  /** Read by screen readers, which move a row by adjusting its handle. */
  getHandleLabel(value: Value, index: number): string;
  renderRow(value: Value, index: number): ReactNode;
  onChange(values: Value[]): void;
}

interface Drag {
  fromIndex: number;
  /** The touch's position in the scrolled content when the drag began. */
  startY: number;
  pageY: number;
}

function moveValue<Value>(values: readonly Value[], fromIndex: number, toIndex: number): Value[] {
  const moved = [...values];
  moved.splice(toIndex, 0, ...moved.splice(fromIndex, 1));
  return moved;
}

/** Fills its parent with rows that are dragged by a handle. It scrolls when one reaches an edge. */
export function ReorderList<Value>({
  values,
  rowHeight,
  getKey,
  getHandleLabel,
  renderRow,
  onChange,
}: ReorderListProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [scrollY, setScrollY] = useState(0);
  const [drag, setDrag] = useState<Drag | null>(null);

  const lastTop = (values.length - 1) * rowHeight;
  const draggedTop = drag
    ? Math.min(
        lastTop,
        Math.max(0, drag.fromIndex * rowHeight + drag.pageY + scrollY - drag.startY),
      )
    : 0;
  const order = drag
    ? moveValue(values, drag.fromIndex, Math.round(draggedTop / rowHeight))
    : values;

  const isAboveViewport = draggedTop < scrollY;
  const isBelowViewport = draggedTop + rowHeight + spacing.lg > scrollY + viewportHeight;
  const scrollDirection = drag ? Number(isBelowViewport) - Number(isAboveViewport) : 0;
  const scrollYRef = useLatest(scrollY);
  useEffect(() => {
    if (scrollDirection === 0) return;
    const timer = setInterval(() => {
      const y = Math.max(0, scrollYRef.current + scrollDirection * SCROLL_STEP);
      scrollView.current?.scrollTo({ y, animated: false });
    }, SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [scrollDirection, scrollYRef]);

  return (
    <ScrollView
      ref={scrollView}
      scrollEnabled={!drag}
      scrollEventThrottle={SCROLL_INTERVAL_MS}
      onScroll={({ nativeEvent }) => setScrollY(nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      contentContainerStyle={styles.content}
    >
      <View style={{ height: values.length * rowHeight }}>
        {values.map((value, index) => {
          const isDragged = index === drag?.fromIndex;
          const shownIndex = order.indexOf(value);
          const position = {
            top: isDragged ? draggedTop : shownIndex * rowHeight,
            height: rowHeight - spacing.sm,
          };
          return (
            <View
              key={getKey(value)}
              style={[styles.row, position, isDragged && styles.draggedRow]}
            >
              <View style={styles.rowContent}>{renderRow(value, shownIndex)}</View>
              <View
                accessible
                role="slider"
                aria-label={getHandleLabel(value, index)}
                accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
                onAccessibilityAction={({ nativeEvent }) =>
                  onChange(
                    moveValue(
                      values,
                      index,
                      Math.max(0, index + (nativeEvent.actionName === 'increment' ? 1 : -1)),
                    ),
                  )
                }
                onStartShouldSetResponder={() => true}
                onResponderTerminationRequest={() => false}
                onResponderGrant={({ nativeEvent: { pageY } }) => {
                  setDrag({ fromIndex: index, startY: pageY + scrollY, pageY });
                  // Returning true stops the native scroll view from taking over the drag.
                  return true;
                }}
                onResponderMove={({ nativeEvent: { pageY } }) =>
                  setDrag(current => current && { ...current, pageY })
                }
                onResponderRelease={() => {
                  setDrag(null);
                  onChange([...order]);
                }}
                onResponderTerminate={() => setDrag(null)}
                style={styles.handle}
              >
                <Icon icon={GripVertical} color={isDragged ? 'primary' : 'textSecondary'} />
              </View>
            </View>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  content: { padding: spacing.lg },
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  draggedRow: { zIndex: 1, backgroundColor: colors.primaryTint, boxShadow: shadows.floating },
  rowContent: { flex: 1, justifyContent: 'center', paddingLeft: spacing.md },
  handle: { width: HANDLE_WIDTH, alignItems: 'center', justifyContent: 'center' },
}));
