import { useMutation } from '@tanstack/react-query';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Hand from 'lucide-react-native/icons/hand';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Banner, Button, IconButton } from '@/components/ui';
import type { SurveyGata } from '@/database/schema/survey';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/modules/services';

import { resolveGata } from '../../engine';
import { useGataActions } from '../../hooks/useGataActions';
import { ConstantsQuestion } from './ConstantsQuestion';
import { describeSituation, type Situation } from './describeSituation';
import { PanelLayout } from './PanelLayout';
import { PrerequisiteButton } from './PrerequisiteButton';
import type { PanelProps } from './types';
import type { JobPortal } from './useJobPortal';

/** Why the run is not running, and what the user can do about it. */
export function IdlePanel({
  portal,
  progress,
  situation,
  onSetPurpose,
}: PanelProps & { situation: Exclude<Situation, { kind: 'record' }> }): ReactElement {
  const { t } = useTranslation('survey');
  const record = (gata: SurveyGata): void => onSetPurpose({ kind: 'record', gataId: gata.id });
  const renderActions = (): ReactElement => {
    switch (situation.kind) {
      case 'none':
        return <Button isFlexible label={t('job.showGatas')} onPress={onSetPurpose} />;
      case 'resolve':
        return <LockQuestion gata={situation.gata} />;
      case 'confirmConstants':
        return <ConstantsQuestion situation={situation} onRecord={() => record(situation.gata)} />;
      case 'run':
        return (
          <StartActions
            portal={portal}
            gata={situation.gata}
            isPaused={situation.pause !== null}
            onRecord={() => record(situation.gata)}
          />
        );
      default:
        return <PrerequisiteButton passKind={progress.job.passKind} situation={situation} />;
    }
  };
  return (
    <PanelLayout actions={renderActions()}>
      <Banner {...describeSituation(t, situation, progress)} />
    </PanelLayout>
  );
}

function LockQuestion({ gata }: { gata: SurveyGata }): ReactElement {
  const { t } = useTranslation('survey');
  const services = useServices();
  const { mutate: resolve } = useMutation({
    mutationFn: (isLocked: boolean) => resolveGata(services, gata.id, isLocked),
  });
  return (
    <>
      <Button
        isFlexible
        variant="secondary"
        label={t('run.isNotLocked')}
        onPress={() => resolve(false)}
      />
      <Button
        isFlexible
        variant="secondary"
        label={t('run.isLocked')}
        onPress={() => resolve(true)}
      />
    </>
  );
}

interface StartActionsProps {
  portal: JobPortal;
  gata: SurveyGata;
  isPaused: boolean;
  onRecord: () => void;
}

function StartActions({ portal, gata, isPaused, onRecord }: StartActionsProps): ReactElement {
  const { t } = useTranslation(['survey', 'common']);
  const menu = useDisclosure();
  const { mutate: start } = useMutation({ mutationFn: () => portal.runner.start() });
  const actions = useGataActions(() => isPaused && start());
  return (
    <>
      <IconButton
        variant="outlined"
        icon={EllipsisVertical}
        label={t('common:more')}
        onPress={menu.open}
      />
      <Button
        isFlexible
        icon={Play}
        label={t(isPaused ? 'run.resume' : 'run.start')}
        isDisabled={portal.browser.failure !== null}
        onPress={start}
      />
      <ActionSheet
        isVisible={menu.isOpen}
        onClose={menu.close}
        title={t('gata.title', { no: gata.no })}
        actions={[
          { icon: SkipForward, label: t('gata.skip'), onPress: () => actions.skip(gata) },
          { icon: Hand, label: t('gata.doneByHand'), onPress: () => actions.markDone(gata) },
          { icon: CircleDot, label: t('review.recordAgain'), onPress: onRecord },
        ]}
      />
    </>
  );
}
