import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { imageColors } from '@/theme/imageColors';

// In the viewfinder's 3:4 proportions.
const VIEW_BOX = '0 0 300 400';
const SURROUND =
  'M0 0H300V400H0Z M66 100H234a16 16 0 0 1 16 16V284a16 16 0 0 1-16 16H66a16 16 0 0 1-16-16V116a16 16 0 0 1 16-16Z';
const CORNERS =
  'M50 136V116a16 16 0 0 1 16-16H86 M214 100H234a16 16 0 0 1 16 16V136 M250 264V284a16 16 0 0 1-16 16H214 M86 300H66a16 16 0 0 1-16-16V264';

export function QrTargetFrame(): ReactElement {
  return (
    <Svg viewBox={VIEW_BOX} width="100%" height="100%" pointerEvents="none" style={styles.frame}>
      <Path d={SURROUND} fill={imageColors.dimmed} fillRule="evenodd" />
      <Path
        d={CORNERS}
        fill="none"
        stroke={imageColors.accent}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ frame: { position: 'absolute' } });
