import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SegmentedControl } from '@/components/ui';
import { AREA_UNITS, LENGTH_UNITS } from '@/domain/units';
import { useUnitFormatter } from '@/modules/units';

import { AreaField } from '../../components/AreaField';
import { BighaRow } from '../../components/BighaRow';
import { CalculatorScreen } from '../../components/CalculatorScreen';
import { FieldRow } from '../../components/FieldRow';
import { NumberField } from '../../components/NumberField';
import { ResultCard } from '../../components/ResultCard';
import { ResultDetails } from '../../components/ResultDetails';
import { UnitField } from '../../components/UnitField';
import { useCalculatorInputs } from '../../hooks/useCalculatorInputs';
import { convertArea, convertLength } from './convertUnits';

const QUANTITIES = ['area', 'length'] as const;

const inputSchema = z.object({
  quantity: z.enum(QUANTITIES),
  areaText: z.string(),
  areaUnit: z.enum(AREA_UNITS),
  lengthText: z.string(),
  lengthUnit: z.enum(LENGTH_UNITS),
});

const DEFAULT_INPUTS: z.infer<typeof inputSchema> = {
  quantity: 'area',
  areaText: '1',
  areaUnit: 'hectare',
  lengthText: '1',
  lengthUnit: 'gunterJarib',
};

export function LandUnitsScreen(): ReactElement {
  const { t } = useTranslation('calculators');
  const units = useUnitFormatter();
  const { inputs, isLoaded, updateInputs } = useCalculatorInputs(
    'landUnits',
    inputSchema,
    DEFAULT_INPUTS,
  );
  const isArea = inputs.quantity === 'area';
  const result = isArea
    ? convertArea(t, units, inputs.areaText, inputs.areaUnit)
    : convertLength(t, units, inputs.lengthText, inputs.lengthUnit);

  return (
    <CalculatorScreen title={t('landUnits.title')} isLoaded={isLoaded} result={result}>
      <SegmentedControl
        options={QUANTITIES.map(value => ({ value, label: t(`landUnits.${value}`) }))}
        value={inputs.quantity}
        onChange={quantity => updateInputs({ quantity })}
      />
      {isArea ? (
        <AreaField
          label={t('landUnits.area')}
          isLabelHidden
          value={inputs}
          onChange={updateInputs}
        />
      ) : (
        <FieldRow
          first={
            <NumberField
              label={t('landUnits.length')}
              isLabelHidden
              value={inputs.lengthText}
              onChangeText={lengthText => updateInputs({ lengthText })}
              error={result ? undefined : t('invalid.number')}
            />
          }
          second={
            <UnitField
              isLabelHidden
              units={LENGTH_UNITS}
              value={inputs.lengthUnit}
              onChange={lengthUnit => updateInputs({ lengthUnit })}
            />
          }
        />
      )}
      <ResultCard result={result} prompt={t(`landUnits.${inputs.quantity}Prompt`)} />
      <ResultDetails result={result}>{isArea && <BighaRow />}</ResultDetails>
    </CalculatorScreen>
  );
}
