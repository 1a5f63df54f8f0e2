import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { radii } from '@/theme';
import { imageColors } from '@/theme/imageColors';

const CIRCLE_SIZE = 132;

export function CountdownFigure({ seconds }: { seconds: number }): ReactElement {
  return (
    <View style={styles.circle}>
      <Text aria-live="assertive" allowFontScaling={false} variant="figure" style={styles.figure}>
        {seconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    top: '32%',
    alignSelf: 'center',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.pill,
    backgroundColor: imageColors.dimmed,
    pointerEvents: 'none',
  },
  figure: { fontSize: 80, lineHeight: 112 },
});
