import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, IconButton, Row, Screen, StateView, Text } from '@/components/ui';
import type { Item } from '@/database/schema/items';
import { useConfirm } from '@/hooks/useConfirm';
import { usePermission } from '@/hooks/usePermission';
import { useToast } from '@/hooks/useToast';
import { formatDateTime } from '@/i18n/dates';
import { formatDuration } from '@/i18n/quantities';
import { useWorkFileTitle } from '@/modules/workFiles';
import { usePorts } from '@/ports/PortsContext';
import { spacing } from '@/theme';

import { RoundButton } from '../../components/RoundButton';
import { Waveform } from '../../components/Waveform';
import { useRecorder } from '../../hooks/useRecorder';

interface RecorderViewProps {
  workFileId: string | null;
  visitId: string | null;
  onSaved: (item: Item) => void;
  onBack: () => void;
}

export function RecorderView({
  workFileId,
  visitId,
  onSaved,
  onBack,
}: RecorderViewProps): ReactElement {
  const { t } = useTranslation(['voiceNotes', 'common']);
  const { clock } = usePorts();
  const confirm = useConfirm();
  const showToast = useToast();
  const microphone = usePermission('microphone');
  const recorder = useRecorder();
  const header = { title: t('title'), subtitle: useWorkFileTitle(workFileId), onBack };
  const { status, isBusy, recentLevels } = recorder;

  if (microphone.status === 'denied') {
    return (
      <Screen {...header}>
        <StateView
          icon={MicOff}
          tone="warning"
          title={t('denied.title')}
          message={t('denied.message')}
          action={{ label: t('common:openSettings'), onPress: microphone.openSettings }}
        />
      </Screen>
    );
  }

  const handleStart = (): void =>
    recorder.start({
      workFileId,
      visitId,
      title: t('defaultTitle', { time: formatDateTime(clock.now()) }),
    });

  const handleSave = (): void =>
    recorder.save(item =>
      item ? onSaved(item) : showToast({ message: t('tooShort'), isError: true }),
    );

  const confirmDiscard = async (): Promise<void> => {
    const question = {
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('common:delete'),
    };
    if (await confirm({ ...question, isDestructive: true })) recorder.discard();
  };

  const controls = {
    idle: { icon: Mic, label: t('start'), onPress: handleStart },
    recording: { icon: Pause, label: t('pause'), onPress: recorder.pause },
    paused: { icon: Mic, label: t('resume'), onPress: recorder.resume },
    stopped: { icon: Check, label: t('common:save'), onPress: handleSave },
  };

  const footer = (
    <Row>
      <IconButton
        variant="outlined"
        icon={Trash}
        label={t('discard.action')}
        isDisabled={status === 'idle'}
        onPress={() => void confirmDiscard()}
      />
      <Button
        isFlexible
        icon={Check}
        label={t('finish')}
        isDisabled={status === 'idle'}
        onPress={handleSave}
      />
    </Row>
  );

  return (
    <Screen {...header} footer={footer}>
      <Card style={styles.card}>
        <Text variant="figure">{formatDuration(recorder.durationMs)}</Text>
        <Waveform
          levels={recentLevels}
          activeBarCount={status === 'recording' ? recentLevels.length : 0}
        />
        <RoundButton {...controls[status]} isDisabled={isBusy} />
        <Text aria-live="polite" variant="label" align="center">
          {t(`status.${status}`)}
        </Text>
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        {t('hint')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
