import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChipGroup, Text, TextField } from '@/components/ui';
import { MIN_CORNER_COUNTS } from '@/domain/geometry/measurePolygon';
import type { Plot } from '@/domain/measurement/plot';
import { parseCount } from '@/domain/numbers';
import { MAX_CORNER_COUNT } from '@contracts/limits';

const COMMON_CORNER_COUNTS = [3, 4, 5, 6, 7, 8];
const NO_TARGET = 0;

interface TargetFormProps {
  plot: Plot;
  onSubmit: (targetCorners: number | null) => void;
}

export function TargetForm({ plot, onSubmit }: TargetFormProps): ReactElement {
  const { t } = useTranslation(['measure', 'common']);
  const [text, setText] = useState('');
  const [isRejected, setIsRejected] = useState(false);
  const limits = { min: MIN_CORNER_COUNTS[plot.shape], max: MAX_CORNER_COUNT };

  function submitText(): void {
    const count = parseCount(text);
    if (count !== null && count >= limits.min && count <= limits.max) onSubmit(count);
    else setIsRejected(true);
  }

  return (
    <>
      <Text variant="detail" color="textSecondary">
        {t('target.hint')}
      </Text>
      <ChipGroup
        isWrapping
        options={[
          ...COMMON_CORNER_COUNTS.map(count => ({
            value: count,
            label: t('target.placed', { count }),
          })),
          { value: NO_TARGET, label: t('target.none') },
        ]}
        value={plot.targetCorners ?? NO_TARGET}
        onChange={count => onSubmit(count === NO_TARGET ? null : count)}
      />
      <TextField
        label={t('target.label')}
        value={text}
        error={isRejected ? t('target.invalid', limits) : undefined}
        inputMode="numeric"
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Button label={t('common:done')} isDisabled={text === ''} onPress={submitText} />
    </>
  );
}
