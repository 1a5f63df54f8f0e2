import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StateView } from '@/components/ui';

export function MissingMapScreen(): ReactElement {
  const { t } = useTranslation('maps');
  const navigation = useNavigation();
  return (
    <Screen title={t('offline.title')} onBack={navigation.goBack}>
      <StateView icon={MapIcon} title={t('deletion.done')} />
    </Screen>
  );
}
