import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SegmentedControl, SelectField } from '@/components/ui';
import { parseDayFirstDate } from '@/domain/dates';
import { formatNumber } from '@/domain/numbers';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/i18n/dates';

import type { CalculatorResult } from '../../calculatorResult';
import { CalculatorScreen } from '../../components/CalculatorScreen';
import { DateField } from '../../components/DateField';
import { FieldRow } from '../../components/FieldRow';
import { NumberField } from '../../components/NumberField';
import { ResultCard } from '../../components/ResultCard';
import { ResultDetails } from '../../components/ResultDetails';
import { useCalculatorInputs } from '../../hooks/useCalculatorInputs';
import {
  describeDifference,
  describeOffset,
  DIRECTIONS,
  MAX_DAY_COUNT,
  parseDayCount,
} from './describeDates';

const MODES = ['difference', 'offset'] as const;

const inputSchema = z.object({
  mode: z.enum(MODES),
  startText: z.string(),
  /** Null until the user types a date, so that the field follows today's date. */
  endText: z.string().nullable(),
  dateText: z.string().nullable(),
  dayCountText: z.string(),
  direction: z.enum(DIRECTIONS),
});

const EMPTY_TEXTS = { startText: '', endText: null, dateText: null, dayCountText: '' };
const DEFAULT_INPUTS: z.infer<typeof inputSchema> = {
  ...EMPTY_TEXTS,
  mode: 'difference',
  direction: 'after',
};

export function DatesScreen(): ReactElement {
  const { t } = useTranslation('calculators');
  const { t: translateCommon } = useTranslation();
  const todayText = formatDate(useToday());
  const { inputs, isLoaded, updateInputs, clearInputs } = useCalculatorInputs(
    'dates',
    inputSchema,
    DEFAULT_INPUTS,
  );
  const endText = inputs.endText ?? todayText;
  const dateText = inputs.dateText ?? todayText;
  const dayCount = parseDayCount(inputs.dayCountText);

  function getResult(): CalculatorResult | null {
    if (inputs.mode === 'difference') {
      const [start, end] = [parseDayFirstDate(inputs.startText), parseDayFirstDate(endText)];
      return start && end && describeDifference(t, [start, end]);
    }
    const date = parseDayFirstDate(dateText);
    if (date === null || dayCount === null) return null;
    return describeOffset(
      t,
      translateCommon,
      date,
      inputs.direction === 'after' ? dayCount : -dayCount,
    );
  }

  const result = getResult();
  return (
    <CalculatorScreen
      title={t('dates.title')}
      isLoaded={isLoaded}
      result={result}
      onClear={() => clearInputs(EMPTY_TEXTS)}
    >
      <SegmentedControl
        options={MODES.map(value => ({ value, label: t(`dates.modes.${value}`) }))}
        value={inputs.mode}
        onChange={mode => updateInputs({ mode })}
      />
      {inputs.mode === 'difference' ? (
        <FieldRow
          first={
            <DateField
              label={t('dates.start')}
              value={inputs.startText}
              onChangeText={text => updateInputs({ startText: text })}
            />
          }
          second={
            <DateField
              label={t('dates.end')}
              value={endText}
              onChangeText={text => updateInputs({ endText: text })}
            />
          }
        />
      ) : (
        <>
          <DateField
            label={t('dates.date')}
            value={dateText}
            onChangeText={text => updateInputs({ dateText: text })}
          />
          <FieldRow
            first={
              <NumberField
                label={t('dates.dayCount')}
                value={inputs.dayCountText}
                onChangeText={dayCountText => updateInputs({ dayCountText })}
                error={
                  dayCount === null
                    ? t('dates.dayCountRange', { max: formatNumber(MAX_DAY_COUNT, 0) })
                    : undefined
                }
              />
            }
            second={
              <SelectField
                label={t('dates.directionLabel')}
                options={DIRECTIONS.map(value => ({ value, label: t(`dates.direction.${value}`) }))}
                value={inputs.direction}
                onChange={direction => updateInputs({ direction })}
              />
            }
          />
        </>
      )}
      <ResultCard result={result} prompt={t(`dates.${inputs.mode}Prompt`)} />
      <ResultDetails result={result} />
    </CalculatorScreen>
  );
}
