import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, IconButton, Row, Screen, StateView } from '@/components/ui';
import { formatDate } from '@/i18n/dates';

import { useLinkActions } from '../../hooks/useLinkActions';
import type { CreatedShare } from '../../services/createShareUpload';

export function ShareResult({ share }: { share: CreatedShare }): ReactElement {
  const { t } = useTranslation(['shares', 'common']);
  const navigation = useNavigation();
  const { sendLink, copyLink } = useLinkActions();
  const { shareId, linkKey: key, title, summary } = share;
  const footer = key ? (
    <Row>
      <IconButton
        variant="outlined"
        icon={Copy}
        label={t('link.copy')}
        onPress={() => copyLink({ shareId, key })}
      />
      <Button
        isFlexible
        icon={Send}
        label={t('link.send')}
        onPress={() => sendLink({ shareId, key })}
      />
    </Row>
  ) : (
    <Button label={t('common:done')} onPress={navigation.goBack} />
  );
  return (
    <Screen title={t('action')} onBack={navigation.goBack} footer={footer}>
      <StateView
        icon={Check}
        title={
          key ? t('create.linkReady') : t('create.sentTo', { name: summary.recipientName ?? '' })
        }
        message={`${title}\n${t('until', { date: formatDate(new Date(summary.endsAt)) })}`}
      />
      {summary.hasPin && <Banner tone="info" icon={KeyRound} message={t('create.tellPin')} />}
    </Screen>
  );
}
