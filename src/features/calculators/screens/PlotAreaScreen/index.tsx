import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, SelectField } from '@/components/ui';
import { PLOT_SHAPES } from '@/domain/plotArea';
import { LENGTH_UNITS } from '@/domain/units';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useUnitFormatter } from '@/modules/units';

import { BighaRow } from '../../components/BighaRow';
import { CalculatorScreen } from '../../components/CalculatorScreen';
import { FieldRow } from '../../components/FieldRow';
import { ResultCard } from '../../components/ResultCard';
import { ResultDetails } from '../../components/ResultDetails';
import { UnitField } from '../../components/UnitField';
import { describeImpossiblePlot, describeSolvedPlot } from './describePlot';
import { LengthFields } from './LengthFields';
import { PlotDiagram } from './PlotDiagram';
import { SavePlotButton } from './SavePlotButton';
import { EMPTY_PLOT_LENGTHS, usePlotArea } from './usePlotArea';

export function PlotAreaScreen(): ReactElement {
  const { t } = useTranslation('calculators');
  const units = useUnitFormatter();
  const { inputs, isLoaded, updateInputs, clearInputs, plot, solution } = usePlotArea();
  const hasLargeText = useHasLargeText();
  const { shape, lengthUnit } = inputs;
  const result =
    solution.status === 'solved'
      ? describeSolvedPlot(t, units, { plot, solution, lengthUnit })
      : null;
  const corners = solution.status === 'solved' ? solution.corners : null;
  const canSaveShape = shape !== 'average' && shape !== 'trapezium';
  const diagonalAction = {
    label: t('plotArea.addDiagonal'),
    onPress: () => updateInputs({ shape: 'quadrilateral' }),
  };

  function renderSolution(): ReactElement {
    if (solution.status === 'impossible') {
      return (
        <Banner
          tone="danger"
          title={t('plotArea.impossibleTitle')}
          message={describeImpossiblePlot(t, plot, solution)}
        />
      );
    }
    if (solution.status === 'overlapping') {
      return (
        <Banner
          tone="danger"
          title={t('plotArea.overlappingTitle')}
          message={t('plotArea.overlapping')}
        />
      );
    }
    return <ResultCard result={result} prompt={t('plotArea.prompt')} />;
  }

  // Pinned above the keyboard, unless large text leaves no room for it there.
  const outcome = (
    <>
      {renderSolution()}
      {canSaveShape && <SavePlotButton corners={corners} lengthUnit={lengthUnit} />}
    </>
  );

  return (
    <CalculatorScreen
      title={t('plotArea.title')}
      isLoaded={isLoaded}
      result={result}
      onClear={() => clearInputs(EMPTY_PLOT_LENGTHS)}
      footer={!hasLargeText && outcome}
    >
      <FieldRow
        first={
          <SelectField
            label={t('plotArea.shape')}
            options={PLOT_SHAPES.map(value => ({
              value,
              label: t(`plotArea.shapes.${value}`),
              description: t(`plotArea.shapeHints.${value}`),
            }))}
            value={shape}
            onChange={newShape => updateInputs({ shape: newShape })}
          />
        }
        second={
          <UnitField
            label={t('plotArea.lengthUnit')}
            units={LENGTH_UNITS}
            value={lengthUnit}
            onChange={unit => updateInputs({ lengthUnit: unit })}
          />
        }
      />
      <PlotDiagram plot={plot} solution={solution} />
      <LengthFields inputs={inputs} onChange={updateInputs} />
      {hasLargeText && outcome}
      {shape === 'average' && (
        <Banner
          tone="warning"
          title={t('plotArea.estimateTitle')}
          message={t('plotArea.estimate')}
          action={diagonalAction}
        />
      )}
      {shape === 'trapezium' && result && (
        <Banner message={t('plotArea.outlineUnknown')} action={diagonalAction} />
      )}
      <ResultDetails result={result} />
      {result && <BighaRow />}
    </CalculatorScreen>
  );
}
