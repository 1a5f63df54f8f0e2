import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ChipGroup, Field } from '@/components/ui';
import type { PassKind } from '@contracts/api/entitlements';
import { COLUMNS } from '@contracts/survey/gatas';
import { type MacroStep, STEP_REPEATS } from '@contracts/survey/macro';

import { listColumns } from '../../engine';
import { DEFAULT_COLUMNS, formatColumn } from '../../services/columns';
import { findStepProblem, type MacroReview } from './useMacroReview';

/** No column has an empty name. */
const CONSTANT_OPTION = '';

interface StepFormProps {
  review: MacroReview;
  step: MacroStep;
  passKind: PassKind;
  onDone: () => void;
}

export function StepForm({ review, step, passKind, onDone }: StepFormProps): ReactElement {
  const { t } = useTranslation(['survey', 'common']);
  const { recordedGata } = review.macro;
  const columns = new Set([
    ...listColumns(recordedGata),
    ...DEFAULT_COLUMNS[passKind],
    COLUMNS.no,
    ...(recordedGata.code ? [COLUMNS.code] : []),
  ]);
  const bindingOptions = [
    { value: CONSTANT_OPTION, label: t('steps.constant') },
    ...[...columns].map(column => ({
      value: column,
      label: t('steps.fromColumn', { column: formatColumn(t, column) }),
    })),
  ];
  const { binding } = step;
  const problem = findStepProblem(review.problems, step);

  return (
    <>
      {problem && <Banner tone="warning" message={t(`problems.${problem.kind}`)} />}
      {step.value !== null && (
        <Field label={t('review.source')}>
          <ChipGroup
            isWrapping
            options={bindingOptions}
            value={binding && (binding.kind === 'column' ? binding.column : CONSTANT_OPTION)}
            onChange={column =>
              review.changeStep(step.id, {
                binding:
                  column === CONSTANT_OPTION ? { kind: 'constant' } : { kind: 'column', column },
              })
            }
          />
        </Field>
      )}
      <Field label={t('review.repeat')}>
        <ChipGroup
          isWrapping
          options={STEP_REPEATS.map(repeat => ({ value: repeat, label: t(`repeats.${repeat}`) }))}
          value={step.repeat}
          onChange={repeat => review.changeStep(step.id, { repeat })}
        />
      </Field>
      <Button label={t('common:done')} onPress={onDone} />
      <Button
        variant="text"
        icon={Trash}
        label={t('review.removeStep')}
        onPress={() => {
          onDone();
          review.removeStep(step.id);
        }}
      />
    </>
  );
}
