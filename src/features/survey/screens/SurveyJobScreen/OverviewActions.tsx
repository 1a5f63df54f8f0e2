import { useMutation } from '@tanstack/react-query';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import FileText from 'lucide-react-native/icons/file-text';
import LogIn from 'lucide-react-native/icons/log-in';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps, IconButton, Row } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/modules/services';

import { SourceSheet } from '../../components/SourceSheet';
import { retryFailedGatas } from '../../engine';
import { measureProgress } from '../../services/progress';
import type { Situation } from './describeSituation';
import { PrerequisiteButton } from './PrerequisiteButton';
import { RunOptionsSheet } from './RunOptionsSheet';
import { SummarySheet } from './SummarySheet';
import type { FooterProps } from './types';

export function OverviewActions({
  progress,
  situation,
  onSetPurpose,
}: FooterProps & { situation: Situation }): ReactElement {
  const { t } = useTranslation('survey');
  const services = useServices();
  const { job, counts } = progress;
  const sourceSheet = useDisclosure();
  const optionsSheet = useDisclosure();
  const summarySheet = useDisclosure();
  const { mutate: retry } = useMutation({ mutationFn: () => retryFailedGatas(services, job.id) });

  if (measureProgress(job, counts).totalCount === 0) {
    return (
      <>
        <Button icon={Plus} label={t('sources.add')} onPress={sourceSheet.open} />
        <SourceSheet sheet={sourceSheet} passKind={job.passKind} jobId={job.id} />
      </>
    );
  }

  const getMainAction = (): ButtonProps => {
    const onPress = (): void => onSetPurpose({ kind: 'continue' });
    if (situation.kind === 'record') return { icon: CircleDot, label: t('record.begin'), onPress };
    if (situation.kind !== 'none') {
      const isLoggedOut = situation.kind === 'run' && situation.pause?.reason === 'sessionExpired';
      return { icon: LogIn, label: t(isLoggedOut ? 'job.logIn' : 'job.openPortal'), onPress };
    }
    return counts.failed > 0
      ? { icon: RotateCcw, label: t('job.retryFailed'), onPress: retry }
      : { icon: FileText, label: t('summary.action'), onPress: summarySheet.open };
  };

  return (
    <Row>
      <IconButton
        variant="outlined"
        icon={SlidersHorizontal}
        label={t('job.options')}
        onPress={optionsSheet.open}
      />
      {situation.kind === 'needsPass' || situation.kind === 'review' ? (
        <PrerequisiteButton passKind={job.passKind} situation={situation} />
      ) : (
        <Button isFlexible {...getMainAction()} />
      )}
      <RunOptionsSheet sheet={optionsSheet} job={job} onRetry={counts.failed > 0 ? retry : null} />
      <SummarySheet sheet={summarySheet} job={job} />
    </Row>
  );
}
