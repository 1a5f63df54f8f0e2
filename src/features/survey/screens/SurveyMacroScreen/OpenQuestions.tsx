import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, RowGroup, SectionHeader } from '@/components/ui';
import type { MacroProblem } from '@contracts/survey/macro';

import { formatColumn } from '../../services/columns';
import { StepRow } from './StepRow';
import { findStepProblem, type MacroReview } from './useMacroReview';

/** The other problems belong to a step or to a mark, and are shown with it. */
const MACRO_PROBLEM_KINDS: MacroProblem['kind'][] = [
  'gataUnselected',
  'identityUnverified',
  'decisionUnbound',
];

interface OpenQuestionsProps {
  review: MacroReview;
  unboundColumns: string[];
  onOpenStep: (stepId: number) => void;
}

/** Everything that the user must settle, gathered above the long list of steps. */
export function OpenQuestions({
  review,
  unboundColumns,
  onOpenStep,
}: OpenQuestionsProps): ReactElement | null {
  const { t } = useTranslation('survey');
  const { macro, problems } = review;
  const macroProblems = problems.filter(({ kind }) => MACRO_PROBLEM_KINDS.includes(kind));
  const steps = macro.steps.filter(step => findStepProblem(problems, step));
  const unboundIds = problems.flatMap(problem =>
    problem.kind === 'valueUnbound' ? problem.stepId : [],
  );
  const confirmConstants = (): void =>
    review.change({
      steps: macro.steps.map(step =>
        unboundIds.includes(step.id) ? { ...step, binding: { kind: 'constant' } } : step,
      ),
    });
  if (macroProblems.length + steps.length + unboundColumns.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('review.questions')} />
      {macroProblems.map(({ kind }) => (
        <Banner key={kind} tone="warning" message={t(`problems.${kind}`)} />
      ))}
      {steps.length > 0 && (
        <RowGroup>
          {steps.map(step => (
            <StepRow
              key={step.id}
              review={review}
              step={step}
              onPress={() => onOpenStep(step.id)}
            />
          ))}
        </RowGroup>
      )}
      {unboundIds.length > 0 && (
        <Button
          variant="secondary"
          label={t('review.allConstant', { count: unboundIds.length })}
          onPress={confirmConstants}
        />
      )}
      {unboundColumns.map(column => (
        <Banner
          key={column}
          tone="warning"
          title={t('review.unusedColumn', { column: formatColumn(t, column) })}
          message={t('review.unusedColumnHint')}
          action={{
            label: t('review.ignoreColumn'),
            onPress: () => review.change({ ignoredColumns: [...macro.ignoredColumns, column] }),
          }}
        />
      ))}
    </>
  );
}
