import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SegmentedControl } from '@/components/ui';
import { getFasliYear } from '@/domain/dates';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/i18n/dates';

import { CalculatorScreen } from '../../components/CalculatorScreen';
import { DateField } from '../../components/DateField';
import { NumberField } from '../../components/NumberField';
import { ResultCard } from '../../components/ResultCard';
import { ResultDetails } from '../../components/ResultDetails';
import { useCalculatorInputs } from '../../hooks/useCalculatorInputs';
import { describeDate, describeFasliYear, FASLI_YEAR_RANGE } from './describeFasliYear';

const MODES = ['fromDate', 'fromYear'] as const;
const YEAR_DIGIT_COUNT = 4;

const inputSchema = z.object({
  mode: z.enum(MODES),
  /** Null until the user types, so that the field follows today's date. */
  dateText: z.string().nullable(),
  yearText: z.string().nullable(),
});

const EMPTY_TEXTS = { dateText: null, yearText: null };
const DEFAULT_INPUTS: z.infer<typeof inputSchema> = { ...EMPTY_TEXTS, mode: 'fromDate' };

export function FasliYearScreen(): ReactElement {
  const { t } = useTranslation('calculators');
  const today = useToday();
  const { inputs, isLoaded, updateInputs, clearInputs } = useCalculatorInputs(
    'fasliYear',
    inputSchema,
    DEFAULT_INPUTS,
  );
  const dateText = inputs.dateText ?? formatDate(today);
  const yearText = inputs.yearText ?? String(getFasliYear(today));
  const isFromDate = inputs.mode === 'fromDate';
  const result = isFromDate ? describeDate(t, dateText) : describeFasliYear(t, yearText);

  return (
    <CalculatorScreen
      title={t('fasli.title')}
      isLoaded={isLoaded}
      result={result}
      onClear={() => clearInputs(EMPTY_TEXTS)}
    >
      <SegmentedControl
        options={MODES.map(value => ({ value, label: t(`fasli.modes.${value}`) }))}
        value={inputs.mode}
        onChange={mode => updateInputs({ mode })}
      />
      {isFromDate ? (
        <DateField
          label={t('dates.date')}
          value={dateText}
          onChangeText={text => updateInputs({ dateText: text })}
        />
      ) : (
        <NumberField
          label={t('fasli.title')}
          value={yearText}
          onChangeText={text => updateInputs({ yearText: text })}
          isUnfinished={yearText.length < YEAR_DIGIT_COUNT}
          error={result ? undefined : t('fasli.yearRange', FASLI_YEAR_RANGE)}
        />
      )}
      <ResultCard
        result={result}
        prompt={t(isFromDate ? 'fasli.datePrompt' : 'fasli.yearPrompt')}
      />
      <ResultDetails result={result} />
    </CalculatorScreen>
  );
}
