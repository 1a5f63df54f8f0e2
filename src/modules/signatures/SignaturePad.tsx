import { type Dispatch, type ReactElement, type SetStateAction, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Text } from '@/components/ui';
import { createStrokePath, type Stroke } from '@/domain/signature';
import { createStyleHook, radii, spacing } from '@/theme';

import { InkPath } from './SignatureView';

const PAD_HEIGHT = 240;

interface SignaturePadProps {
  strokes: Stroke[];
  onChange: Dispatch<SetStateAction<Stroke[]>>;
}

export function SignaturePad({ strokes, onChange }: SignaturePadProps): ReactElement {
  const { t } = useTranslation('signatures');
  const styles = useStyles();
  // Android's locationX refers to whichever view is under the finger, so moves use page coordinates.
  const pageOrigin = useRef({ x: 0, y: 0 });

  const startStroke = ({ nativeEvent }: GestureResponderEvent): void => {
    const { pageX, pageY, locationX, locationY } = nativeEvent;
    pageOrigin.current = { x: pageX - locationX, y: pageY - locationY };
    onChange(current => [...current, [{ x: locationX, y: locationY }]]);
  };

  const extendStroke = ({ nativeEvent }: GestureResponderEvent): void => {
    const point = {
      x: nativeEvent.pageX - pageOrigin.current.x,
      y: nativeEvent.pageY - pageOrigin.current.y,
    };
    onChange(current => [...current.slice(0, -1), [...(current.at(-1) ?? []), point]]);
  };

  return (
    <View
      accessible
      aria-label={t('pad')}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={extendStroke}
      style={styles.pad}
    >
      <View style={styles.overlay}>
        <View style={styles.baseline}>
          <Text variant="caption" color="textSecondary" align="center" selectable={false}>
            {t('instruction')}
          </Text>
        </View>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          {strokes.map((stroke, index) => (
            <InkPath key={index} pathData={createStrokePath(stroke)} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  pad: {
    height: PAD_HEIGHT,
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.controlBorder,
    backgroundColor: colors.background,
  },
  overlay: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'none' },
  baseline: {
    margin: spacing.lg,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.controlBorder,
  },
}));
