import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Column, Text, Touchable } from '@/components/ui';
import type { OutlineDefect } from '@/domain/geometry/measurePolygon';
import type { Plot } from '@/domain/measurement/plot';
import { MIN_TOUCH_SIZE } from '@/theme';

import { Footnote } from '../../components/Footnote';
import { FigureRow, PlotFigures } from '../../components/PlotFigures';
import type { MeasureSession } from '../../hooks/useMeasureSession';

/** The height of an area's figures, so that the map does not shift when they appear. */
export const MIN_FIGURES_HEIGHT = 92;

type Translate = TFunction<'measure'>;

function getTargetBadge(
  t: Translate,
  { points, targetCorners }: Plot,
): ComponentProps<typeof Badge> {
  const count = points.length;
  if (targetCorners === null) {
    const label = count === 0 ? t('target.set') : t('target.placed', { count });
    return { tone: 'info', icon: Flag, label };
  }
  const leftCount = targetCorners - count;
  if (leftCount > 0) return { tone: 'info', label: t('target.left', { count: leftCount }) };
  if (leftCount < 0) return { tone: 'warning', label: t('target.extra', { count: -leftCount }) };
  return { tone: 'primary', icon: Check, label: t('target.complete') };
}

function explainDefect(t: Translate, defect: OutlineDefect, { analysis, mode }: MeasureSession) {
  const { plot, formatter } = analysis;
  switch (defect.kind) {
    case 'crossing': {
      const first = formatter.formatSide(defect.sideIndexes[0]);
      const second = formatter.formatSide(defect.sideIndexes[1]);
      return {
        title: t('prompts.crossingTitle'),
        message: t('prompts.crossing', { first, second }),
      };
    }
    case 'noArea':
      return { title: t('prompts.noAreaTitle'), message: t('prompts.noArea') };
    case 'tooFewCorners':
      return {
        title: t(`prompts.${plot.shape}Title`),
        message:
          plot.points.length === 0 ? t(`prompts.${mode}`) : t(`prompts.${plot.shape}Minimum`),
      };
  }
}

interface MeasureSummaryProps {
  session: MeasureSession;
  onTargetPress: () => void;
}

/** The live figures, or what the outline needs before it has any. */
export function MeasureSummary({ session, onTargetPress }: MeasureSummaryProps): ReactElement {
  const { t } = useTranslation('measure');
  const { analysis } = session;
  const { defect } = analysis.metrics;
  const explanation = defect && explainDefect(t, defect, session);
  const targetButton = (
    <Touchable accessibilityHint={t('target.title')} onPress={onTargetPress} style={styles.target}>
      <Badge {...getTargetBadge(t, analysis.plot)} />
    </Touchable>
  );

  return (
    <>
      <Column aria-live="polite" style={styles.figures}>
        {explanation ? (
          <>
            <FigureRow accessory={targetButton}>
              <Text variant="title" color={defect.kind === 'tooFewCorners' ? 'text' : 'danger'}>
                {explanation.title}
              </Text>
            </FigureRow>
            <Text variant="caption" color="textSecondary">
              {explanation.message}
            </Text>
          </>
        ) : (
          <PlotFigures analysis={analysis} accessory={targetButton} />
        )}
      </Column>
      <Footnote text={t('approximate')} />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { minHeight: MIN_FIGURES_HEIGHT },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
