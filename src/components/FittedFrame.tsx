import { type ReactElement, type ReactNode, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { fitSize, type Size } from '@/imaging/geometry';

interface FittedFrameProps {
  /** Only its proportions matter. */
  contentSize: Size;
  style?: StyleProp<ViewStyle>;
  children: (frameSize: Size) => ReactNode;
}

/** Fills its parent and centres the largest frame with the proportions of `contentSize`. */
export function FittedFrame({ contentSize, style, children }: FittedFrameProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [bounds, setBounds] = useState<Size | null>(null);
  const frameSize = fitSize(contentSize, bounds ?? windowSize);
  return (
    <View style={[styles.area, style]} onLayout={event => setBounds(event.nativeEvent.layout)}>
      <View style={[styles.frame, frameSize]}>{children(frameSize)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute' },
});
