import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Touchable } from '@/components/ui';
import { radii } from '@/theme';
import { imageColors, markupColors } from '@/theme/imageColors';

interface ShutterBarProps {
  left?: ReactNode;
  right?: ReactNode;
  isDisabled?: boolean;
  /** Turns the shutter into a stop button. */
  isCountingDown?: boolean;
  onCapture: () => void;
}

export function ShutterBar({
  left,
  right,
  isDisabled,
  isCountingDown = false,
  onCapture,
}: ShutterBarProps): ReactElement {
  const { t } = useTranslation('camera');
  return (
    <Row>
      <Column isFlexible align="center">
        {left}
      </Column>
      <Touchable
        aria-label={t(isCountingDown ? 'controls.stopTimer' : 'controls.shutter')}
        disabled={isDisabled}
        onPress={() => onCapture()}
        style={styles.ring}
      >
        <View style={isCountingDown ? styles.stop : styles.shutter} />
      </Touchable>
      <Column isFlexible align="center">
        {right}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: imageColors.white,
    borderRadius: radii.pill,
  },
  shutter: { width: 70, height: 70, borderRadius: radii.pill, backgroundColor: imageColors.white },
  stop: { width: 32, height: 32, borderRadius: radii.small, backgroundColor: markupColors.red },
});
