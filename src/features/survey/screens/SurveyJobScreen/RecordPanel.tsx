import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column, Icon, OptionSheet, Row, Text } from '@/components/ui';
import type { SurveyGata } from '@/database/schema/survey';
import { useConfirm } from '@/hooks/useConfirm';
import { useDisclosure } from '@/hooks/useDisclosure';

import { resolveGataValues } from '../../engine';
import { useGata } from '../../hooks/queries';
import { formatRows } from '../../services/describeGata';
import { formatStep } from '../../services/describeStep';
import { PanelLayout } from './PanelLayout';
import type { PanelProps } from './types';

interface RecordPanelProps extends PanelProps {
  gataId: string;
  /** The gatas that the user may record with instead. */
  candidates: SurveyGata[];
}

export function RecordPanel({ gataId, ...props }: RecordPanelProps): ReactElement | null {
  const gata = useGata(gataId).data;
  if (!gata) return null;
  return props.portal.isRecording ? (
    <Recording gata={gata} {...props} />
  ) : (
    <RecordingStart gata={gata} {...props} />
  );
}

function RecordingStart({
  portal,
  progress: { job },
  gata,
  candidates,
  onSetPurpose,
}: PanelProps & { gata: SurveyGata; candidates: SurveyGata[] }): ReactElement {
  const { t } = useTranslation('survey');
  const gataSheet = useDisclosure();
  const chooseGata = (gataId: string): void => onSetPurpose({ kind: 'record', gataId });
  const start = useMutation({
    mutationFn: () => {
      // Recording changes the gata's state, and with it the job's next task.
      chooseGata(gata.id);
      return portal.recorder.start(gata.id);
    },
  });

  const startButton = (
    <Button
      isFlexible
      icon={CircleDot}
      label={t('record.start')}
      isBusy={start.isPending}
      isDisabled={portal.browser.failure !== null}
      onPress={start.mutate}
    />
  );
  return (
    <PanelLayout actions={startButton}>
      <Banner
        icon={KeyRound}
        title={t('record.logInTitle')}
        message={t('record.logInMessage', { no: gata.no })}
        action={
          candidates.length > 1
            ? { label: t('record.otherGata'), onPress: gataSheet.open }
            : undefined
        }
      />
      <OptionSheet
        isVisible={gataSheet.isOpen}
        onClose={gataSheet.close}
        title={t('record.chooseGata')}
        options={candidates.map(({ id, no, rows }) => ({
          value: id,
          label: t('gata.title', { no }),
          description: formatRows(t, job.columns, rows),
        }))}
        value={gata.id}
        onChange={chooseGata}
      />
    </PanelLayout>
  );
}

function Recording({
  portal,
  progress: { job },
  gata,
  onSetPurpose,
}: PanelProps & { gata: SurveyGata }): ReactElement {
  const { t } = useTranslation('survey');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { status, steps } = portal.recording;
  const lastStep = steps.at(-1);
  const finish = useMutation({
    mutationFn: async () => {
      const isDone = await confirm({
        title: t('gata.doneByHandTitle', { no: gata.no, context: job.passKind }),
        message: t('record.finishMessage'),
        confirmLabel: t('record.finishConfirm'),
        cancelLabel: t('record.notYet'),
      });
      if (!isDone) return;
      const { passKind, landKind } = await portal.recorder.finish();
      onSetPurpose({ kind: 'continue' });
      navigation.navigate('SurveyMacro', { passKind, landKind });
    },
  });

  const values = (
    <Text variant="captionStrong" color="primary" selectable>
      {[gata.code, formatRows(t, job.columns, resolveGataValues(job, gata).rows)]
        .filter(Boolean)
        .join('\n') || t('gata.title', { no: gata.no })}
    </Text>
  );
  const finishButton = (
    <Button isFlexible label={t('record.finish')} isDisabled={!lastStep} onPress={finish.mutate} />
  );
  if (status === 'waitingForLogin') {
    return (
      <PanelLayout actions={finishButton}>
        <Banner
          icon={KeyRound}
          title={t('record.waitingTitle')}
          message={t('record.waitingMessage')}
        />
      </PanelLayout>
    );
  }
  return (
    <PanelLayout actions={finishButton} typingHint={values}>
      <Row>
        <Icon icon={CircleDot} color="danger" size={20} />
        <Column isFlexible>
          <Text variant="label">{t('record.workTitle', { no: gata.no })}</Text>
        </Column>
      </Row>
      {values}
      <Text variant="caption">{t('record.workMessage', { context: job.passKind })}</Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1} aria-live="polite">
        {lastStep
          ? t('record.lastStep', { number: steps.length, step: formatStep(t, lastStep) })
          : t('record.noStep')}
      </Text>
    </PanelLayout>
  );
}
