import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Hand from 'lucide-react-native/icons/hand';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui';
import type { SurveyGata } from '@/database/schema/survey';
import type { Disclosure } from '@/hooks/useDisclosure';
import type { RootRoutes } from '@/navigation/types';

import { isFrozen } from '../../engine';
import { useGataActions } from '../../hooks/useGataActions';

export function GataMenu({ menu, gata }: { menu: Disclosure; gata: SurveyGata }): ReactElement {
  const { t } = useTranslation('survey');
  const navigation = useNavigation<NativeStackNavigationProp<RootRoutes>>();
  const actions = useGataActions(navigation.goBack);
  const openRecorder = (): void =>
    navigation.popTo('SurveyJob', {
      jobId: gata.jobId,
      portalPurpose: { kind: 'record', gataId: gata.id },
    });

  return (
    <ActionSheet
      isVisible={menu.isOpen}
      onClose={menu.close}
      title={t('gata.title', { no: gata.no })}
      actions={[
        (gata.state !== 'queued' || gata.isLockPending) && {
          icon: RotateCcw,
          label: t('gata.requeue'),
          onPress: () => actions.requeue(gata),
        },
        gata.state !== 'locked' && {
          icon: Hand,
          label: t('gata.doneByHand'),
          onPress: () => actions.markDone(gata),
        },
        !isFrozen(gata) && { icon: CircleDot, label: t('gata.record'), onPress: openRecorder },
        !isFrozen(gata) && {
          icon: Trash,
          label: t('gata.remove'),
          isDestructive: true,
          onPress: () => actions.remove([gata.id]),
        },
      ]}
    />
  );
}
