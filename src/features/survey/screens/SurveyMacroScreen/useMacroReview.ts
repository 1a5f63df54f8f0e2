import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { SurveyMacro } from '@/database/schema/survey';
import { useAutosavedState } from '@/hooks/useAutosavedState';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/modules/services';
import type { Macro, MacroProblem, MacroStep } from '@contracts/survey/macro';

import { listMacroProblems, saveMacro } from '../../engine';
import { deleteMacro } from '../../services/deleteMacro';

export interface MacroReview {
  macro: Macro;
  problems: MacroProblem[];
  /** Any change must be accepted again. */
  change: (changes: Partial<Macro>) => void;
  changeStep: (stepId: number, changes: Partial<MacroStep>) => void;
  /** Offers Undo. */
  removeStep: (stepId: number) => void;
  accept: () => void;
  recordAgain: () => void;
}

export function findStepProblem(
  problems: MacroProblem[],
  step: MacroStep,
): MacroProblem | undefined {
  return problems.find(problem => 'stepId' in problem && problem.stepId === step.id);
}

export function useMacroReview(stored: SurveyMacro): MacroReview {
  const { t } = useTranslation(['survey', 'common']);
  const navigation = useNavigation();
  const services = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const state = useAutosavedState(stored.macro, macro => saveMacro(services, { ...stored, macro }));
  const macro = state.value;
  const change = (changes: Partial<Macro>): void =>
    state.update(current => ({ ...current, ...changes, isReviewed: false }));

  const { mutate: remove } = useMutation({
    mutationFn: () => deleteMacro(services, stored.id),
    onSuccess: () => navigation.goBack(),
  });
  const askAndRemove = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('review.recordAgain'),
      message: t('review.recordAgainMessage'),
      confirmLabel: t('review.recordAgain'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Neither a waiting save nor a step's Undo may bring the macro back.
    showToast(null);
    state.saveAndRun(() => remove());
  };

  return {
    macro,
    problems: listMacroProblems(macro, stored.passKind),
    change,
    changeStep: (stepId, changes) =>
      change({
        steps: macro.steps.map(step => (step.id === stepId ? { ...step, ...changes } : step)),
      }),
    removeStep: stepId => {
      const { steps, lockStepId, success, employeeCodeMark } = macro;
      change({
        steps: steps.filter(step => step.id !== stepId),
        lockStepId: lockStepId === stepId ? null : lockStepId,
        success: success?.stepId === stepId ? null : success,
        employeeCodeMark: employeeCodeMark?.stepId === stepId ? null : employeeCodeMark,
      });
      const restoreStep = (): void => change({ steps, lockStepId, success, employeeCodeMark });
      showToast({
        message: t('review.stepRemoved'),
        action: { label: t('common:undo'), onPress: restoreStep },
      });
    },
    accept: () => {
      if (macro.isReviewed && state.status === 'idle') return navigation.goBack();
      showToast(null);
      state.update(current => ({ ...current, isReviewed: true }));
      state.saveAndRun(navigation.goBack);
    },
    recordAgain: () => void askAndRemove(),
  };
}
