import { type ComponentType, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';

import { createStyleHook, fontFamilies, radii, useTheme } from '@/theme';

import { drawSketch } from './drawSketch';
import { LINE_HEIGHT_RATIO } from './labelLayout';
import type { SketchShape, SketchText } from './sketchElements';
import type { SketchInput } from './types';

const FONT_SIZE = 12;
/** Larger than any label, which is centred in it. */
const LABEL_BOX = { width: 320, height: 64 };
const SHAPE_COMPONENTS: Record<SketchShape['name'], ComponentType> = {
  circle: Circle,
  polygon: Polygon,
  polyline: Polyline,
};

/** Native text, because react-native-svg draws Android text glyph by glyph, which breaks Hindi. */
function Label({ center, lines, angleDeg, color }: SketchText): ReactElement {
  const styles = useStyles();
  const placement = {
    left: center.x - LABEL_BOX.width / 2,
    top: center.y - LABEL_BOX.height / 2,
    transform: [{ rotate: `${angleDeg.toFixed(2)}deg` }],
  };
  return (
    <View style={[styles.labelBox, placement]}>
      <Text allowFontScaling={false} style={[styles.label, { color }]}>
        {lines.join('\n')}
      </Text>
    </View>
  );
}

/** The plot to scale on a card as wide as its parent. */
export function SketchView({
  input,
  height,
}: {
  input: SketchInput;
  height: number;
}): ReactElement {
  const { t } = useTranslation('measure');
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const elements = useMemo(() => {
    if (width === 0) return [];
    const sketchColors = {
      background: colors.surface,
      fill: colors.primaryTint,
      line: colors.primary,
      text: colors.text,
      highlight: colors.mapOutline,
    };
    return drawSketch(input, { width, height, fontSize: FONT_SIZE, colors: sketchColors });
  }, [input, width, height, colors]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('sketch')}
      style={[styles.card, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={height}>
        {elements.map((element, index) => {
          if (element.name === 'text') return null;
          const Shape = SHAPE_COMPONENTS[element.name];
          return <Shape key={index} {...element.attributes} />;
        })}
      </Svg>
      {elements.map(
        (element, index) => element.name === 'text' && <Label key={index} {...element} />,
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  labelBox: { position: 'absolute', justifyContent: 'center', ...LABEL_BOX },
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: FONT_SIZE,
    lineHeight: FONT_SIZE * LINE_HEIGHT_RATIO,
    // Vowel signs overhang the line box.
    paddingVertical: FONT_SIZE / 2,
    textAlign: 'center',
  },
}));
