import { type ComponentType, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Polygon, Polyline, Text } from 'react-native-svg';

import { createStyleHook, fontFamilies, radii, useTheme } from '@/theme';

import { drawSketch } from './drawSketch';
import type { SvgElement } from './svgElements';
import type { SketchInput } from './types';

const FONT_SIZE = 12;
const COMPONENTS: Record<SvgElement['name'], ComponentType<{ children?: string }>> = {
  circle: Circle,
  polygon: Polygon,
  polyline: Polyline,
  text: Text,
};

/** The plot to scale on a card as wide as its parent. */
export function SketchView({ input, height }: { input: SketchInput; height: number }): ReactElement {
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
      highlight: colors.warning,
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
        {elements.map(({ name, attributes, text }, index) => {
          const Component = COMPONENTS[name];
          const font = text !== undefined && { fontFamily: fontFamilies.semiBold };
          return (
            <Component key={index} {...attributes} {...font}>
              {text}
            </Component>
          );
        })}
      </Svg>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.card },
}));
