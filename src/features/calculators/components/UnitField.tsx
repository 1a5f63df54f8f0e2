import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type FieldProps, SelectField } from '@/components/ui';
import type { AreaUnit, LengthUnit } from '@/domain/units';

interface UnitFieldProps<Unit> extends Partial<FieldProps> {
  units: readonly Unit[];
  value: Unit;
  onChange: (unit: Unit) => void;
}

export function UnitField<Unit extends AreaUnit | LengthUnit>({
  units,
  ...fieldProps
}: UnitFieldProps<Unit>): ReactElement {
  const { t } = useTranslation(['calculators', 'units']);
  const getUnitName = (unit: AreaUnit | LengthUnit): string => t(`units:names.${unit}`);
  const options = units.map(unit => ({ value: unit, label: getUnitName(unit) }));
  return <SelectField label={t('unit')} options={options} {...fieldProps} />;
}
