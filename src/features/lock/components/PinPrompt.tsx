import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column } from '@/components/ui';

import { usePinVerification } from '../hooks/usePinVerification';
import { PinPad } from './PinPad';

interface PinPromptProps {
  title: string;
  onVerified: () => void;
  /** The user forgot the PIN and passed the phone's screen lock instead. */
  onScreenLockConfirmed: () => void;
  /** Further ways to unlock. */
  children?: ReactNode;
}

export function PinPrompt({ title, children, ...callbacks }: PinPromptProps): ReactElement {
  const { t } = useTranslation('lock');
  const verification = usePinVerification(callbacks);
  return (
    <PinPad
      title={title}
      errorMessage={verification.errorMessage}
      isBusy={verification.isBusy}
      isDisabled={verification.isLockedOut}
      onSubmit={verification.submitPin}
    >
      <Column>
        {children}
        <Button variant="text" label={t('forgotPin')} onPress={verification.confirmScreenLock} />
      </Column>
    </PinPad>
  );
}
