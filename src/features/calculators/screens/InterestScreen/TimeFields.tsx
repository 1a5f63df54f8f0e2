import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, SegmentedControl } from '@/components/ui';

import { DateField } from '../../components/DateField';
import { FieldRow } from '../../components/FieldRow';
import { NumberField } from '../../components/NumberField';
import {
  type InterestInputs,
  isEndBeforeStart,
  parseDurationPart,
  TIME_MODES,
} from './describeInterest';

interface TimeFieldsProps {
  inputs: InterestInputs;
  onChange: (changes: Partial<InterestInputs>) => void;
}

export function TimeFields({ inputs, onChange }: TimeFieldsProps): ReactElement {
  const { t } = useTranslation('calculators');
  return (
    <>
      <SegmentedControl
        options={TIME_MODES.map(value => ({ value, label: t(`interest.timeModes.${value}`) }))}
        value={inputs.timeMode}
        onChange={timeMode => onChange({ timeMode })}
      />
      {inputs.timeMode === 'duration' ? (
        <Row align="flex-start">
          {(['years', 'months', 'days'] as const).map(part => (
            <NumberField
              key={part}
              isFlexible
              label={t(`interest.${part}`)}
              value={inputs[`${part}Text`]}
              onChangeText={text => onChange({ [`${part}Text`]: text })}
              error={
                parseDurationPart(inputs[`${part}Text`]) === null ? t('invalid.count') : undefined
              }
            />
          ))}
        </Row>
      ) : (
        <FieldRow
          first={
            <DateField
              label={t('dates.start')}
              value={inputs.startText}
              onChangeText={startText => onChange({ startText })}
            />
          }
          second={
            <DateField
              label={t('dates.end')}
              value={inputs.endText}
              onChangeText={endText => onChange({ endText })}
              error={isEndBeforeStart(inputs) ? t('interest.endBeforeStart') : undefined}
            />
          }
        />
      )}
    </>
  );
}
