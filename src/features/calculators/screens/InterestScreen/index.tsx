import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl, SelectField } from '@/components/ui';
import { RATE_PERIODS } from '@/domain/interest';
import { parsePositiveNumber } from '@/domain/numbers';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { CalculatorScreen } from '../../components/CalculatorScreen';
import { FieldRow } from '../../components/FieldRow';
import { NumberField } from '../../components/NumberField';
import { ResultCard } from '../../components/ResultCard';
import { ResultDetails } from '../../components/ResultDetails';
import { useCalculatorInputs } from '../../hooks/useCalculatorInputs';
import {
  COMPOUNDING_COUNTS,
  describeInterest,
  INTEREST_KINDS,
  type InterestInputs,
  interestInputSchema,
  parseInterestTerms,
} from './describeInterest';
import { TimeFields } from './TimeFields';

const EMPTY_TEXTS = {
  principalText: '',
  rateText: '',
  yearsText: '',
  monthsText: '',
  daysText: '',
  startText: '',
  endText: '',
};

const DEFAULT_INPUTS: InterestInputs = {
  ...EMPTY_TEXTS,
  kind: 'simple',
  ratePeriod: 'year',
  compoundingsPerYear: 1,
  timeMode: 'duration',
};

export function InterestScreen(): ReactElement {
  const { t } = useTranslation('calculators');
  const { inputs, isLoaded, updateInputs, clearInputs } = useCalculatorInputs(
    'interest',
    interestInputSchema,
    DEFAULT_INPUTS,
  );
  const hasLargeText = useHasLargeText();
  const terms = parseInterestTerms(inputs);
  const result = terms && describeInterest(t, terms);
  const getError = (text: string): string | undefined =>
    parsePositiveNumber(text) === null ? t('invalid.positiveNumber') : undefined;
  // Pinned above the keyboard, unless large text leaves no room for it there.
  const resultCard = (
    <ResultCard result={result} prompt={t(terms ? 'interest.tooLarge' : 'interest.prompt')} />
  );

  return (
    <CalculatorScreen
      title={t('interest.title')}
      isLoaded={isLoaded}
      result={result}
      onClear={() => clearInputs(EMPTY_TEXTS)}
      footer={!hasLargeText && resultCard}
    >
      <SegmentedControl
        options={INTEREST_KINDS.map(value => ({ value, label: t(`interest.kinds.${value}`) }))}
        value={inputs.kind}
        onChange={kind => updateInputs({ kind })}
      />
      <NumberField
        label={t('interest.principal')}
        icon={IndianRupee}
        value={inputs.principalText}
        onChangeText={principalText => updateInputs({ principalText })}
        error={getError(inputs.principalText)}
      />
      <FieldRow
        first={
          <NumberField
            label={t('interest.rate')}
            suffix="%"
            value={inputs.rateText}
            onChangeText={rateText => updateInputs({ rateText })}
            error={getError(inputs.rateText)}
          />
        }
        second={
          <SelectField
            label={t('interest.ratePeriod')}
            options={RATE_PERIODS.map(value => ({
              value,
              label: t(`interest.ratePeriods.${value}`),
              description: value === 'month' ? t('interest.monthlyRateHint') : undefined,
            }))}
            value={inputs.ratePeriod}
            onChange={ratePeriod => updateInputs({ ratePeriod })}
          />
        }
      />
      {inputs.kind === 'compound' && (
        <SelectField
          label={t('interest.compounding')}
          options={COMPOUNDING_COUNTS.map(value => ({
            value,
            label: t(`interest.compoundings.times${value}`),
          }))}
          value={inputs.compoundingsPerYear}
          onChange={compoundingsPerYear => updateInputs({ compoundingsPerYear })}
        />
      )}
      <TimeFields inputs={inputs} onChange={updateInputs} />
      {hasLargeText && resultCard}
      <ResultDetails result={result} />
    </CalculatorScreen>
  );
}
