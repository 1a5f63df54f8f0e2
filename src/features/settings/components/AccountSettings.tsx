import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Crown from 'lucide-react-native/icons/crown';
import Share2 from 'lucide-react-native/icons/share-2';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, RowGroup } from '@/components/ui';
import { useAccount } from '@/modules/account';
import { useEntitlement } from '@/modules/entitlements';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation(['account', 'shares', 'backup', 'passes']);
  const { navigate } = useNavigation();
  const { data: account } = useAccount();
  const { isPro } = useEntitlement();
  return (
    <RowGroup>
      <ListRow
        icon={AtSign}
        title={t('title')}
        subtitle={account?.email ?? t('signedOutHint')}
        trailing={account ? <Badge label={t(isPro ? 'tiers.pro' : 'tiers.free')} /> : undefined}
        onPress={() => navigate(account ? 'Account' : 'SignIn')}
      />
      <ListRow
        icon={Crown}
        tone="warning"
        title={t('passes:pro.title')}
        subtitle={t('passes:pro.hint')}
        onPress={() => navigate('Pro')}
      />
      <ListRow
        icon={Ticket}
        title={t('passes:title')}
        subtitle={t('passes:hint')}
        onPress={() => navigate('Passes')}
      />
      <ListRow
        icon={Share2}
        title={t('shares:title')}
        subtitle={t('shares:hint')}
        onPress={() => navigate('Shares')}
      />
      <ListRow icon={CloudUpload} title={t('backup:title')} onPress={() => navigate('Backup')} />
    </RowGroup>
  );
}
