import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, SelectField } from '@/components/ui';
import type { PassKind } from '@contracts/api/entitlements';
import type { MacroProblem } from '@contracts/survey/macro';

import { listSuccessCandidates } from '../../engine';
import { formatStep } from '../../services/describeStep';
import type { MacroReview } from './useMacroReview';

interface MarkFieldsProps {
  review: MacroReview;
  passKind: PassKind;
}

/** The lock step, the success message and the location of the employee code. */
export function MarkFields({ review, passKind }: MarkFieldsProps): ReactElement {
  const { t } = useTranslation('survey');
  const { macro, problems, change } = review;
  const { steps, success, employeeCodeMark } = macro;
  const findError = (...kinds: MacroProblem['kind'][]): string | undefined => {
    const problem = problems.find(({ kind }) => kinds.includes(kind));
    return problem && t(`problems.${problem.kind}`);
  };
  const getStepNumber = (stepId: number): number => steps.findIndex(step => step.id === stepId) + 1;
  const describeStep = (stepId: number): string =>
    t('review.atStep', { number: getStepNumber(stepId) });

  const lockOptions = steps
    .filter(step => step.value === null)
    .map(step => ({
      value: step.id,
      label: formatStep(t, step),
      description: describeStep(step.id),
    }))
    .reverse();
  const messages = listSuccessCandidates(macro);
  const codeMarks = macro.employeeCodeCandidates.filter(mark => getStepNumber(mark.stepId) > 0);

  return (
    <Card>
      <SelectField
        label={t('review.lockStep', { context: passKind })}
        hint={t('review.lockHint')}
        error={findError('lockUnmarked')}
        options={lockOptions}
        value={macro.lockStepId}
        onChange={lockStepId => change({ lockStepId })}
      />
      {messages.length === 0 ? (
        <Banner tone="danger" message={t('review.noSuccessMessage')} />
      ) : (
        <SelectField
          label={t('review.success')}
          error={findError('successUnmarked', 'successBeforeLock')}
          options={messages.map(({ stepId, text }, index) => ({
            value: index,
            label: text,
            description: describeStep(stepId),
          }))}
          value={messages.findIndex(
            ({ stepId, text }) => stepId === success?.stepId && text === success.text,
          )}
          onChange={index => change({ success: messages[index] })}
        />
      )}
      {passKind === 'survey' && codeMarks.length === 0 && (
        <Banner tone="danger" message={t('review.noEmployeeCode')} />
      )}
      {passKind === 'survey' && codeMarks.length > 0 && (
        <SelectField
          label={t('review.employeeCode')}
          error={findError('employeeCodeUnmarked')}
          options={codeMarks.map(({ stepId, label, text }, index) => ({
            value: index,
            label: [label, text].filter(Boolean).join(': '),
            description: describeStep(stepId),
          }))}
          value={codeMarks.findIndex(
            ({ stepId, label }) =>
              stepId === employeeCodeMark?.stepId && label === employeeCodeMark.label,
          )}
          onChange={index => change({ employeeCodeMark: codeMarks[index] })}
        />
      )}
    </Card>
  );
}
