import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ChipGroup, Column, Field, SegmentedControl, Text, TextField } from '@/components/ui';
import { formatNumber } from '@/domain/numbers';
import { formatByteSize } from '@/i18n/quantities';
import { BYTES_PER_KB } from '@contracts/limits';

import {
  MAX_TARGET_KB,
  MIN_TARGET_KB,
  parseSizeChoice,
  SIZE_KINDS,
  type SizeChoice,
} from './useSizeChoice';

const COMMON_TARGETS = [100, 200, 500, 1000].map(targetKb => ({
  value: String(targetKb),
  label: formatByteSize(targetKb * BYTES_PER_KB),
}));

interface SizeFieldProps {
  choice: SizeChoice;
  onChange(choice: SizeChoice): void;
}

export function SizeField({ choice, onChange }: SizeFieldProps): ReactElement {
  const { t } = useTranslation('scanner');
  const changeTarget = (targetText: string): void => onChange({ ...choice, targetText });
  const limits = { min: MIN_TARGET_KB, max: formatNumber(MAX_TARGET_KB, 0) };
  return (
    <Card>
      <Column gap="md">
        <Field label={t('save.size')}>
          <SegmentedControl
            options={SIZE_KINDS.map(kind => ({ value: kind, label: t(`sizes.${kind}.label`) }))}
            value={choice.kind}
            onChange={kind => onChange({ ...choice, kind })}
          />
        </Field>
        <Text variant="caption" color="textSecondary">
          {t(`sizes.${choice.kind}.description`)}
        </Text>
        {choice.kind === 'target' && (
          <>
            <TextField
              label={t('save.target')}
              suffix="KB"
              keyboardType="number-pad"
              value={choice.targetText}
              error={parseSizeChoice(choice) ? undefined : t('save.targetInvalid', limits)}
              onChangeText={changeTarget}
            />
            <ChipGroup options={COMMON_TARGETS} value={choice.targetText} onChange={changeTarget} />
          </>
        )}
      </Column>
    </Card>
  );
}
