import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { mapColors } from '@/theme/mapColors';

const SIZE = 44;
/** Four arms and a dot, with a gap that keeps the ground under the centre visible. */
const OUTLINE = 'M22 3v12M22 29v12M3 22h12M29 22h12M22 22h0.01';

/** Marks the middle of its parent. */
export function Crosshair(): ReactElement {
  return (
    <View style={styles.layer}>
      <Svg width={SIZE} height={SIZE}>
        <Path d={OUTLINE} stroke={mapColors.halo} strokeWidth={5} strokeLinecap="round" />
        <Path d={OUTLINE} stroke={mapColors.crosshair} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
