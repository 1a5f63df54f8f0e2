import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePorts } from '@/ports/PortsContext';

import { savePin } from '../services/pinService';
import { PinPad } from './PinPad';

/** Asks for a new PIN twice, and saves it. */
export function PinChooser({ onSaved }: { onSaved: () => unknown }): ReactElement {
  const { t } = useTranslation('lock');
  const ports = usePorts();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [isMismatch, setIsMismatch] = useState(false);
  const saving = useMutation({
    mutationFn: async (pin: string) => {
      await savePin(ports, pin);
      await onSaved();
    },
  });

  const handleSubmit = (pin: string): void => {
    if (pin === firstPin) return saving.mutate(pin);
    const isFirstEntry = firstPin === null;
    setIsMismatch(!isFirstEntry);
    setFirstPin(isFirstEntry ? pin : null);
  };

  return (
    <PinPad
      title={t(firstPin === null ? 'choosePin' : 'repeatPin')}
      hint={t('pinLength')}
      errorMessage={isMismatch ? t('mismatch') : undefined}
      isBusy={saving.isPending}
      onSubmit={handleSubmit}
    />
  );
}
