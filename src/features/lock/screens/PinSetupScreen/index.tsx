import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';
import { useToast } from '@/hooks/useToast';
import { useLockMode } from '@/modules/lock';
import type { ScreenProps } from '@/navigation/types';
import { usePorts } from '@/ports/PortsContext';

import { PinChooser } from '../../components/PinChooser';
import { PinPrompt } from '../../components/PinPrompt';
import { removePin } from '../../services/pinService';

export function PinSetupScreen({ navigation, route }: ScreenProps<'PinSetup'>): ReactElement {
  const { purpose } = route.params;
  const { t } = useTranslation('lock');
  const ports = usePorts();
  const showToast = useToast();
  const { saveLockMode } = useLockMode();
  const [isChoosingPin, setIsChoosingPin] = useState(purpose === 'enable');

  const { mutate: disableLock } = useMutation({
    mutationFn: async () => {
      await saveLockMode('off');
      await removePin(ports);
      navigation.goBack();
    },
  });
  const handleVerified = (): void =>
    purpose === 'disable' ? disableLock() : setIsChoosingPin(true);
  const handleSaved = async (): Promise<void> => {
    if (purpose === 'enable') await saveLockMode('pin');
    else showToast({ message: t('settings.pinChanged') });
    navigation.goBack();
  };

  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      {isChoosingPin ? (
        <PinChooser onSaved={handleSaved} />
      ) : (
        <PinPrompt
          title={t('currentPin')}
          onVerified={handleVerified}
          onScreenLockConfirmed={handleVerified}
        />
      )}
    </Screen>
  );
}
