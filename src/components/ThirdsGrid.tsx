import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { imageColors } from '@/theme/imageColors';

const THIRD = '33.33%';

/** Divides its parent into thirds, over a viewfinder or a crop. */
export function ThirdsGrid(): ReactElement {
  return (
    <>
      <View testID="thirds-grid" style={[styles.band, styles.column]} />
      <View style={[styles.band, styles.row]} />
    </>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', borderColor: imageColors.guideLine, pointerEvents: 'none' },
  column: { top: 0, bottom: 0, left: THIRD, right: THIRD, borderLeftWidth: 1, borderRightWidth: 1 },
  row: { left: 0, right: 0, top: THIRD, bottom: THIRD, borderTopWidth: 1, borderBottomWidth: 1 },
});
