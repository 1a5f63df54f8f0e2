import { useNavigation } from '@react-navigation/native';
import FileArchive from 'lucide-react-native/icons/file-archive';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup, Screen, SectionHeader } from '@/components/ui';
import { useProfile } from '@/modules/profile';
import { useDistrictOptions, useSettings, useUpdateSettings } from '@/modules/settings';
import { useUnitFormatter } from '@/modules/units';
import { usePorts } from '@/ports/PortsContext';

import { AccountSettings } from '../../components/AccountSettings';
import { ChoiceRow } from '../../components/ChoiceRow';
import { DisplaySettings } from '../../components/DisplaySettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { navigate } = useNavigation();
  const { backend } = usePorts();
  const { districtCode } = useSettings();
  const updateSettings = useUpdateSettings();
  const districtOptions = useDistrictOptions();
  const { formatBighaDefinition } = useUnitFormatter();
  const { data: profile } = useProfile();
  const profileDetails = [profile?.post, profile?.halka, profile?.tehsil].filter(Boolean);
  return (
    <Screen title={t('title')}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={UserRound} size={56} isRound />}
          title={profile?.name || t('profile.prompt')}
          subtitle={profileDetails.join(' · ') || t('profile.hint')}
          onPress={() => navigate('Profile')}
        />
      </RowGroup>

      <SectionHeader title={t('groups.display')} />
      <DisplaySettings />

      {backend && (
        <>
          <SectionHeader title={t('groups.account')} />
          <AccountSettings />
        </>
      )}

      <SectionHeader title={t('groups.land')} />
      <RowGroup>
        <ChoiceRow
          icon={MapPin}
          title={t('district')}
          options={districtOptions}
          value={districtCode}
          onChange={code => updateSettings({ districtCode: code })}
        />
        <ListRow
          icon={Ruler}
          title={t('bigha')}
          subtitle={formatBighaDefinition()}
          onPress={() => navigate('BighaSettings')}
        />
        <ListRow
          icon={MapIcon}
          title={t('offlineMaps')}
          subtitle={t('offlineMapsHint')}
          onPress={() => navigate('OfflineMaps')}
        />
      </RowGroup>

      <SectionHeader title={t('groups.data')} />
      <RowGroup>
        <ListRow
          icon={Lock}
          title={t('lock')}
          subtitle={t('lockHint')}
          onPress={() => navigate('LockSettings')}
        />
        <ListRow
          icon={FileArchive}
          title={t('export')}
          subtitle={t('exportHint')}
          onPress={() => navigate('DataExport')}
        />
        <ListRow icon={HardDrive} title={t('storage')} onPress={() => navigate('StorageUse')} />
      </RowGroup>

      <SectionHeader title={t('groups.app')} />
      <RowGroup>
        <ListRow icon={Info} title={t('about.title')} onPress={() => navigate('About')} />
        <ListRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          onPress={() => navigate('Privacy')}
        />
        <ListRow icon={Scale} title={t('licenses.title')} onPress={() => navigate('Licenses')} />
      </RowGroup>
    </Screen>
  );
}
