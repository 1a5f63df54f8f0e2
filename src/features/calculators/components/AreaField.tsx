import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Text } from '@/components/ui';
import { AREA_UNITS, type AreaUnit, DEFAULT_BIGHA_M2, parseAreaM2 } from '@/domain/units';

import { FieldRow } from './FieldRow';
import { NumberField } from './NumberField';
import { UnitField } from './UnitField';

export interface AreaInput {
  areaText: string;
  areaUnit: AreaUnit;
}

interface AreaFieldProps {
  label: string;
  isLabelHidden?: boolean;
  value: AreaInput;
  onChange: (changes: Partial<AreaInput>) => void;
}

/** An area and its unit. */
export function AreaField({
  label,
  isLabelHidden,
  value: { areaText, areaUnit },
  onChange,
}: AreaFieldProps): ReactElement {
  const { t } = useTranslation('calculators');
  const isBigha = areaUnit === 'bigha';
  const isInvalid = parseAreaM2(areaText, areaUnit, DEFAULT_BIGHA_M2) === null;
  return (
    <Column gap="xs">
      <FieldRow
        first={
          <NumberField
            label={label}
            isLabelHidden={isLabelHidden}
            value={areaText}
            onChangeText={text => onChange({ areaText: text })}
            extraKeys={isBigha ? ['-'] : []}
            error={isInvalid ? t(isBigha ? 'invalid.bigha' : 'invalid.number') : undefined}
          />
        }
        second={
          <UnitField
            isLabelHidden={isLabelHidden}
            units={AREA_UNITS}
            value={areaUnit}
            onChange={unit => onChange({ areaUnit: unit })}
          />
        }
      />
      {isBigha && (!isInvalid || areaText === '') && (
        <Text variant="caption" color="textSecondary">
          {t('landUnits.bighaHint')}
        </Text>
      )}
    </Column>
  );
}
