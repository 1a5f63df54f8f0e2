import { useMutation } from '@tanstack/react-query';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconTile, Screen } from '@/components/ui';
import { useLockMode } from '@/modules/lock';
import { usePorts } from '@/ports/PortsContext';
import { spacing } from '@/theme';

import { useHasBiometrics } from '../hooks/useHasBiometrics';
import { PinChooser } from './PinChooser';
import { PinPrompt } from './PinPrompt';

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { t } = useTranslation(['lock', 'common']);
  const { lockMode } = useLockMode();
  const hasBiometrics = useHasBiometrics();
  const [isChoosingPin, setIsChoosingPin] = useState(false);
  return (
    <Screen title={t('common:appName')}>
      <View style={styles.emblem}>
        <IconTile icon={LockKeyhole} size={72} isRound />
      </View>
      {isChoosingPin ? (
        <PinChooser onSaved={onUnlock} />
      ) : (
        <PinPrompt
          title={t('enterPin')}
          onVerified={onUnlock}
          onScreenLockConfirmed={() => setIsChoosingPin(true)}
        >
          {lockMode === 'bio' && hasBiometrics && <BiometricButton onAuthenticated={onUnlock} />}
        </PinPrompt>
      )}
    </Screen>
  );
}

/** Shows the system prompt when it mounts, and again on each press. */
function BiometricButton({ onAuthenticated }: { onAuthenticated: () => void }): ReactElement {
  const { t } = useTranslation('lock');
  const { biometrics } = usePorts();
  const { mutate: showPrompt } = useMutation({
    mutationFn: async () => {
      const prompt = { title: t('biometricTitle'), cancelLabel: t('usePin') };
      if (await biometrics.authenticate(prompt)) onAuthenticated();
    },
  });
  useEffect(() => showPrompt(), [showPrompt]);
  return (
    <Button variant="text" icon={Fingerprint} label={t('useBiometrics')} onPress={showPrompt} />
  );
}

const styles = StyleSheet.create({ emblem: { alignItems: 'center', paddingTop: spacing.lg } });
