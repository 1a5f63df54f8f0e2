import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  Field,
  IconButton,
  Row,
  SegmentedControl,
  SelectField,
  Slider,
} from '@/components/ui';
import { type CutDirection, getCutBearing } from '@/domain/geometry/cutDirection';
import { normalizeBearing } from '@/domain/geometry/planar';
import type { PlotAnalysis } from '@/modules/measurements';

const DIRECTION_KINDS = ['perpendicular', 'parallel', 'bearing'] as const;
/** A boundary of hundreds of short sides offers only its longest, which have a clear direction. */
const MAX_SIDE_OPTION_COUNT = 60;

interface DirectionControlsProps {
  direction: CutDirection;
  analysis: PlotAnalysis;
  onChange: (direction: CutDirection) => void;
}

function BearingControl({
  bearingDeg,
  onChange,
}: {
  bearingDeg: number;
  onChange: (bearingDeg: number) => void;
}) {
  const { t } = useTranslation('partition');
  return (
    <Row align="flex-end">
      <IconButton
        icon={RotateCcw}
        label={t('direction.turnLeft')}
        onPress={() => onChange(bearingDeg - 1)}
      />
      <Column isFlexible>
        <Slider
          label={t('direction.angle')}
          valueText={`${bearingDeg}°`}
          value={bearingDeg}
          min={0}
          max={359}
          step={1}
          onChange={onChange}
        />
      </Column>
      <IconButton
        icon={RotateCw}
        label={t('direction.turnRight')}
        onPress={() => onChange(bearingDeg + 1)}
      />
    </Row>
  );
}

export function DirectionControls({
  direction,
  analysis,
  onChange,
}: DirectionControlsProps): ReactElement {
  const { t } = useTranslation(['partition', 'measure']);
  const { metrics, formatter } = analysis;
  const sideIndex = direction.kind === 'bearing' ? 0 : direction.sideIndex;

  const sideOptions = useMemo(() => {
    const sides = metrics.sideLengthsM.map((lengthM, index) => ({ lengthM, index }));
    const longestSides = [...sides]
      .sort((first, second) => second.lengthM - first.lengthM)
      .slice(0, MAX_SIDE_OPTION_COUNT);
    return sides
      .filter(side => side.index === sideIndex || longestSides.includes(side))
      .map(({ lengthM, index }) => ({
        value: index,
        label: `${t('measure:side', { side: formatter.formatSide(index) })} · ${formatter.formatLength(lengthM)}`,
      }));
  }, [metrics, formatter, sideIndex, t]);

  const changeBearing = (bearingDeg: number) =>
    onChange({ kind: 'bearing', bearingDeg: normalizeBearing(Math.round(bearingDeg)) });

  function changeKind(kind: CutDirection['kind']): void {
    if (kind === 'bearing') changeBearing(getCutBearing(metrics.planarPoints, direction));
    else onChange({ kind, sideIndex });
  }

  return (
    <>
      <Field label={t('direction.title')}>
        <SegmentedControl
          options={DIRECTION_KINDS.map(kind => ({ value: kind, label: t(`direction.${kind}`) }))}
          value={direction.kind}
          onChange={changeKind}
        />
      </Field>
      {direction.kind === 'bearing' ? (
        <BearingControl bearingDeg={direction.bearingDeg} onChange={changeBearing} />
      ) : (
        <SelectField
          label={t('direction.side')}
          hint={t(`direction.${direction.kind}Hint`)}
          options={sideOptions}
          value={sideIndex}
          onChange={index => onChange({ kind: direction.kind, sideIndex: index })}
        />
      )}
    </>
  );
}
