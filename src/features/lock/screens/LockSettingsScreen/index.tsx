import { useMutation, useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListRow, RowGroup, Screen, SectionHeader, SwitchRow } from '@/components/ui';
import { useLockMode } from '@/modules/lock';
import type { ScreenProps } from '@/navigation/types';
import { usePorts } from '@/ports/PortsContext';

import { useHasBiometrics } from '../../hooks/useHasBiometrics';

const EFFECTS = [
  { name: 'notifications', icon: Bell },
  { name: 'switcher', icon: EyeOff },
  { name: 'reset', icon: Smartphone },
] as const;

export function LockSettingsScreen({ navigation }: ScreenProps<'LockSettings'>): ReactElement {
  const { t } = useTranslation('lock');
  const { screenLock } = usePorts();
  const isEnabled = useLockMode().lockMode !== 'off';
  const { data: hasScreenLock } = useQuery({
    queryKey: ['hasScreenLock'],
    queryFn: () => screenLock.isEnabled(),
    refetchOnWindowFocus: true,
  });

  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <RowGroup>
        <SwitchRow
          icon={LockKeyhole}
          title={t('settings.enable')}
          subtitle={t('settings.enableHint')}
          value={isEnabled}
          onChange={() =>
            navigation.navigate('PinSetup', { purpose: isEnabled ? 'disable' : 'enable' })
          }
        />
        {isEnabled && <BiometricsRow />}
        {isEnabled && (
          <ListRow
            icon={KeyRound}
            title={t('settings.changePin')}
            onPress={() => navigation.navigate('PinSetup', { purpose: 'change' })}
          />
        )}
      </RowGroup>
      {hasScreenLock === false && <Banner tone="warning" message={t('settings.noScreenLock')} />}
      <SectionHeader title={t('settings.effects')} />
      <RowGroup>
        {EFFECTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="info"
            title={t(`settings.${name}Title`)}
            subtitle={t(`settings.${name}Hint`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

function BiometricsRow(): ReactElement {
  const { t } = useTranslation(['lock', 'common']);
  const { biometrics } = usePorts();
  const { lockMode, saveLockMode } = useLockMode();
  const hasBiometrics = useHasBiometrics();
  const { mutate: setUsesBiometrics } = useMutation({
    mutationFn: async (usesBiometrics: boolean) => {
      if (!usesBiometrics) return saveLockMode('pin');
      const prompt = { title: t('useBiometrics'), cancelLabel: t('common:cancel') };
      if (await biometrics.authenticate(prompt)) await saveLockMode('bio');
    },
  });

  const rowProps = { icon: Fingerprint, title: t('settings.biometrics') };
  if (hasBiometrics === false) {
    return <ListRow {...rowProps} subtitle={t('settings.biometricsUnavailable')} />;
  }
  return (
    <SwitchRow
      {...rowProps}
      subtitle={t('settings.biometricsHint')}
      value={lockMode === 'bio'}
      onChange={setUsesBiometrics}
    />
  );
}
