import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { PassKind } from '@contracts/api/entitlements';

import type { Situation } from './describeSituation';

interface PrerequisiteButtonProps {
  passKind: PassKind;
  situation: Extract<Situation, { kind: 'needsPass' | 'review' }>;
}

/** Leads to the other screen that the job is waiting for. */
export function PrerequisiteButton({ passKind, situation }: PrerequisiteButtonProps): ReactElement {
  const { t } = useTranslation('survey');
  const { navigate } = useNavigation();
  return situation.kind === 'needsPass' ? (
    <Button isFlexible label={t('pass.action')} onPress={() => navigate('Passes', { passKind })} />
  ) : (
    <Button
      isFlexible
      label={t('review.title')}
      onPress={() => navigate('SurveyMacro', { passKind, landKind: situation.landKind })}
    />
  );
}
