import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { formatNumber, parseNumber } from '@/domain/numbers';
import { MAX_BIGHA_M2, MIN_BIGHA_M2 } from '@/domain/units';

import { NumberField } from '../../components/NumberField';

export function CustomBighaForm({
  onSubmit,
}: {
  onSubmit: (areaM2: number) => void;
}): ReactElement {
  const { t } = useTranslation(['calculators', 'units']);
  const [text, setText] = useState('');
  const areaM2 = parseNumber(text) ?? 0;
  const isValid = areaM2 >= MIN_BIGHA_M2 && areaM2 <= MAX_BIGHA_M2;
  const rangeText = t('bigha.customRange', {
    min: formatNumber(MIN_BIGHA_M2, 0),
    max: formatNumber(MAX_BIGHA_M2, 0),
  });
  return (
    <>
      <NumberField
        label={t('bigha.customLabel')}
        suffix={t('units:symbols.squareMetre')}
        value={text}
        onChangeText={setText}
        hint={rangeText}
        isUnfinished={areaM2 < MIN_BIGHA_M2}
        error={isValid ? undefined : rangeText}
      />
      <Button label={t('bigha.useCustom')} isDisabled={!isValid} onPress={() => onSubmit(areaM2)} />
    </>
  );
}
