import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import { formatHectares } from '@/domain/units';
import type { PlotAnalysis } from '@/modules/measurements';

interface FigureRowProps {
  children: ReactNode;
  /** Shown at the end of the row, or under it when the text is large. */
  accessory?: ReactNode;
}

export function FigureRow({ children, accessory }: FigureRowProps): ReactElement {
  return (
    <Row isWrapping style={styles.figureRow}>
      {children}
      {accessory}
    </Row>
  );
}

interface PlotFiguresProps {
  /** The outline must have no defect. */
  analysis: PlotAnalysis;
  accessory?: ReactNode;
}

/** The area in every unit and against the Khatauni, or the length of a line. */
export function PlotFigures({ analysis, accessory }: PlotFiguresProps): ReactElement {
  const { t } = useTranslation('measure');
  const { plot, metrics, formatter } = analysis;
  const { areaM2, perimeterM, sideLengthsM } = metrics;

  if (plot.shape === 'length') {
    return (
      <Column>
        <FigureRow accessory={accessory}>
          <Text variant="figure">{formatter.formatLength(perimeterM)}</Text>
        </FigureRow>

        <Text variant="caption" color="textSecondary">
          {t('figures.segmentCount', { count: sideLengthsM.length })}
        </Text>
      </Column>
    );
  }

  const perimeter = t('figures.perimeter', { length: formatter.formatLength(perimeterM) });
  return (
    <Column>
      <FigureRow accessory={accessory}>
        <Text variant="figure">
          {formatHectares(areaM2)}
          <Text variant="subheading">{` ${t('figures.hectare')}`}</Text>
        </Text>
      </FigureRow>

      <Text variant="bodyStrong">{formatter.units.formatBighaParts(areaM2)}</Text>
      <Text variant="caption" color="textSecondary">
        {`${formatter.formatSquareMetres(metrics)} · ${perimeter}`}
      </Text>
      {plot.recordedAreaM2 !== null && (
        <Text variant="captionStrong" color="info">
          {t('figures.recorded', {
            area: formatter.formatHectares(plot.recordedAreaM2),
            difference: formatter.formatDifference(areaM2, plot.recordedAreaM2),
          })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ figureRow: { justifyContent: 'space-between', rowGap: 0 } });
