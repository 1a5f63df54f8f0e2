import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Rect, Text as SvgText } from 'react-native-svg';

import { Card } from '@/components/ui';
import type { PlotSolution, TapePlot } from '@/domain/plotArea';
import { fontFamilies, spacing, useTheme } from '@/theme';

import { formatPlotNumber } from './describePlot';
import { DIAGRAM_SIZE, layOutDiagram } from './layOutDiagram';

const FONT_SIZE = 12;
const DIGIT_WIDTH = 7;
const LABEL_HEIGHT = 20;
const CORNER_RADIUS = 10;
const TEXT_PROPS = {
  y: FONT_SIZE * 0.35,
  fontSize: FONT_SIZE,
  fontFamily: fontFamilies.semiBold,
  textAnchor: 'middle',
} as const;

export function PlotDiagram({
  plot,
  solution,
}: {
  plot: TapePlot;
  solution: PlotSolution;
}): ReactElement {
  const { t } = useTranslation('calculators');
  const { colors } = useTheme();
  const { corners, segments } = layOutDiagram(plot);
  const faultySegments =
    solution.status === 'impossible' ? [solution.longSegment, ...solution.otherSegments] : [];
  const getColor = (segment: string): string =>
    faultySegments.includes(segment) ? colors.danger : colors.primary;

  return (
    <Card accessible role="img" aria-label={t('plotArea.diagram')} style={styles.card}>
      <Svg
        width="100%"
        height={DIAGRAM_SIZE.height}
        viewBox={`0 0 ${DIAGRAM_SIZE.width} ${DIAGRAM_SIZE.height}`}
      >
        <Polygon
          points={corners.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill={colors.primaryTint}
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {segments.map(({ name, start, end, isInterior }) => (
          <Line
            key={name}
            x1={start.x}
            y1={start.y}
            x2={end.x}
            y2={end.y}
            stroke={getColor(name)}
            strokeWidth={isInterior ? 1.5 : 2.5}
            strokeDasharray={isInterior ? '5 4' : undefined}
          />
        ))}
        {segments
          .filter(segment => segment.isLongEnoughForLabel)
          .map(({ name, middle }) => {
            const text =
              plot.lengths[name] === undefined ? '?' : formatPlotNumber(plot.lengths[name]);
            const width = text.length * DIGIT_WIDTH + spacing.md;
            return (
              <G key={name} transform={`translate(${middle.x} ${middle.y})`}>
                <Rect
                  x={-width / 2}
                  y={-LABEL_HEIGHT / 2}
                  width={width}
                  height={LABEL_HEIGHT}
                  rx={LABEL_HEIGHT / 2}
                  fill={colors.surface}
                  stroke={getColor(name)}
                />
                <SvgText {...TEXT_PROPS} fill={colors.text}>
                  {text}
                </SvgText>
              </G>
            );
          })}
        {corners.map(({ label, x, y }) => (
          <G key={label} transform={`translate(${x} ${y})`}>
            <Circle r={CORNER_RADIUS} fill={colors.primary} />
            <SvgText {...TEXT_PROPS} fill={colors.onPrimary}>
              {label}
            </SvgText>
          </G>
        ))}
      </Svg>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.xs } });
