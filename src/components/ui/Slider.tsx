import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { Row } from './Stack';
import { Text } from './Text';

interface SliderProps {
  label: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

const THUMB_SIZE = 24;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function Slider({
  label,
  valueText,
  value,
  min,
  max,
  step,
  onChange,
}: SliderProps): ReactElement {
  const styles = useStyles();
  const [travelWidth, setTravelWidth] = useState(1);
  const trackPageX = useRef(0);
  const thumbOffset = ((value - min) / (max - min)) * travelWidth;

  const changeValue = (rawValue: number): void =>
    onChange(Math.min(max, Math.max(min, min + Math.round((rawValue - min) / step) * step)));
  const handleMove = ({ nativeEvent }: GestureResponderEvent): void => {
    const fraction = (nativeEvent.pageX - trackPageX.current - THUMB_SIZE / 2) / travelWidth;
    changeValue(min + fraction * (max - min));
  };
  const handleGrant = (event: GestureResponderEvent): boolean => {
    trackPageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    handleMove(event);
    // Returning true stops an enclosing native scroll view from taking over the drag.
    return true;
  };

  return (
    <View>
      <Row>
        <Text variant="captionStrong" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        <Text variant="label">{valueText}</Text>
      </Row>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          changeValue(value + (nativeEvent.actionName === 'increment' ? step : -step))
        }
        onLayout={({ nativeEvent }) => setTravelWidth(nativeEvent.layout.width - THUMB_SIZE)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        style={styles.target}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: thumbOffset + THUMB_SIZE / 2 }]} />
        </View>
        <View style={[styles.thumb, { left: thumbOffset }]} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  label: { flex: 1 },
  target: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { borderRadius: radii.pill, backgroundColor: colors.divider, pointerEvents: 'none' },
  fill: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
