import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, radii } from '@/theme';

import { BAR_COUNT } from '../services/waveform';

const MAX_BAR_HEIGHT = 72;
const BAR_WIDTH = 4;

interface WaveformProps {
  /** From 0 to 1. Missing bars are drawn as silence. */
  levels: number[];
  activeBarCount: number;
}

export function Waveform({ levels, activeBarCount }: WaveformProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bars}>
      {Array.from({ length: BAR_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < activeBarCount && styles.activeBar,
            { height: Math.max(BAR_WIDTH, (levels[index] ?? 0) * MAX_BAR_HEIGHT) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bars: {
    height: MAX_BAR_HEIGHT,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
  activeBar: { backgroundColor: colors.primary },
}));
