import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { parseShare } from '@/domain/ansh';
import { AREA_UNITS, parseAreaM2 } from '@/domain/units';
import { useUnitFormatter } from '@/modules/units';

import { AreaField } from '../../components/AreaField';
import { BighaRow } from '../../components/BighaRow';
import { CalculatorScreen } from '../../components/CalculatorScreen';
import { NumberField } from '../../components/NumberField';
import { ResultCard } from '../../components/ResultCard';
import { ResultDetails } from '../../components/ResultDetails';
import { useCalculatorInputs } from '../../hooks/useCalculatorInputs';
import { describeSingleShare } from './describeShares';

const inputSchema = z.object({
  areaText: z.string(),
  areaUnit: z.enum(AREA_UNITS),
  shareText: z.string(),
});

const EMPTY_TEXTS = { areaText: '', shareText: '' };
const DEFAULT_INPUTS: z.infer<typeof inputSchema> = { ...EMPTY_TEXTS, areaUnit: 'hectare' };

export function SingleShare({ modeControl }: { modeControl: ReactNode }): ReactElement {
  const { t } = useTranslation('calculators');
  const units = useUnitFormatter();
  const { inputs, isLoaded, updateInputs, clearInputs } = useCalculatorInputs(
    'share',
    inputSchema,
    DEFAULT_INPUTS,
  );
  const totalAreaM2 = parseAreaM2(inputs.areaText, inputs.areaUnit, units.bighaM2);
  const result = describeSingleShare(t, units, totalAreaM2, inputs.shareText);

  return (
    <CalculatorScreen
      title={t('ansh.title')}
      isLoaded={isLoaded}
      result={result}
      onClear={() => clearInputs(EMPTY_TEXTS)}
    >
      {modeControl}
      <AreaField label={t('ansh.totalArea')} value={inputs} onChange={updateInputs} />
      <NumberField
        label={t('ansh.share')}
        hint={t('ansh.shareHint')}
        extraKeys={['/', '%']}
        value={inputs.shareText}
        onChangeText={shareText => updateInputs({ shareText })}
        isUnfinished={!/[/%]./.test(inputs.shareText)}
        error={parseShare(inputs.shareText) ? undefined : t('invalid.share')}
      />
      <ResultCard result={result} prompt={t('ansh.prompt')} />
      <ResultDetails result={result} />
      {result && <BighaRow />}
    </CalculatorScreen>
  );
}
