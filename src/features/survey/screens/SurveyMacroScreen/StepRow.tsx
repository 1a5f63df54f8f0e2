import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow } from '@/components/ui';
import type { MacroStep } from '@contracts/survey/macro';

import { StepNumber } from '../../components/StepNumber';
import { formatStep, formatStepDetails } from '../../services/describeStep';
import { findStepProblem, type MacroReview } from './useMacroReview';

interface StepRowProps {
  review: MacroReview;
  step: MacroStep;
  onPress: () => void;
}

export function StepRow({
  review: { macro, problems },
  step,
  onPress,
}: StepRowProps): ReactElement {
  const { t } = useTranslation('survey');
  const problem = findStepProblem(problems, step);
  const isLockStep = step.id === macro.lockStepId;
  const details = problem
    ? [t(`problems.${problem.kind}`)]
    : [isLockStep && t('review.lockBadge'), formatStepDetails(t, step)];
  return (
    <ListRow
      leading={
        <StepNumber number={macro.steps.indexOf(step) + 1} tone={problem ? 'warning' : 'primary'} />
      }
      title={formatStep(t, step)}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={isLockStep ? <Icon icon={Lock} color="primary" size={20} /> : undefined}
      onPress={onPress}
    />
  );
}
