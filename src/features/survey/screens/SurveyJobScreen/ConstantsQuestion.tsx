import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/modules/services';

import { confirmConstants } from '../../engine';
import { formatStep } from '../../services/describeStep';
import type { Situation } from './describeSituation';

interface ConstantsQuestionProps {
  situation: Extract<Situation, { kind: 'confirmConstants' }>;
  onRecord: () => void;
}

/** Shows each constant of a macro from another list, for the user to confirm or record again. */
export function ConstantsQuestion({ situation, onRecord }: ConstantsQuestionProps): ReactElement {
  const { t } = useTranslation('survey');
  const services = useServices();
  const sheet = useDisclosure();
  const { mutate: confirm } = useMutation({
    mutationFn: () => confirmConstants(services, situation.gata.jobId, situation.macro),
  });
  return (
    <>
      <Button isFlexible label={t('reuse.check')} onPress={sheet.open} />
      <Sheet isVisible={sheet.isOpen} title={t('reuse.question')} onClose={sheet.close}>
        {situation.steps.map(step => (
          <Text key={step.id} variant="bodyStrong">
            {formatStep(t, step)}
          </Text>
        ))}
        <Button variant="secondary" label={t('reuse.confirm')} onPress={() => confirm()} />
        <Button variant="secondary" label={t('reuse.record')} onPress={onRecord} />
      </Sheet>
    </>
  );
}
