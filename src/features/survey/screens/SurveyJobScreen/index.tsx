import { useIsFocused } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryScreen } from '@/components/QueryView';
import { Screen } from '@/components/ui';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDisclosure } from '@/hooks/useDisclosure';
import { PortalBrowser } from '@/modules/portals';
import type { ScreenProps } from '@/navigation/types';
import { createStyleHook } from '@/theme';

import { type JobProgress, useJobProgress } from '../../hooks/queries';
import { usePassStatus } from '../../hooks/usePassStatus';
import type { PortalPurpose } from '../../routes';
import { getSituation } from './describeSituation';
import { JobMenu } from './JobMenu';
import { Overview } from './Overview';
import { OverviewActions } from './OverviewActions';
import { PortalPanel } from './PortalPanel';
import { useJobPortal } from './useJobPortal';
import { useRecordingCancellation } from './useRecordingCancellation';

export function SurveyJobScreen(props: ScreenProps<'SurveyJob'>): ReactElement {
  const { t } = useTranslation();
  const progressQuery = useJobProgress(props.route.params.jobId);
  return (
    <QueryScreen query={progressQuery} title={t('loading')} onBack={props.navigation.goBack}>
      {progress => <JobView key={progress.job.id} progress={progress} {...props} />}
    </QueryScreen>
  );
}

function JobView({
  progress,
  navigation,
  route,
}: ScreenProps<'SurveyJob'> & { progress: JobProgress }): ReactElement {
  const { t } = useTranslation(['survey', 'common']);
  const styles = useStyles();
  const { job, task } = progress;
  const { portalPurpose } = route.params;
  const isPortalShown = portalPurpose !== undefined;
  const isFocused = useIsFocused();
  const portal = useJobPortal(job, isPortalShown && isFocused);
  const pass = usePassStatus(job.passKind);
  const situation = getSituation(task, portal.phase, pass.hasPass);
  const menu = useDisclosure();

  // The page loads when it is first needed, and then stays under the overview to keep its login.
  const [hasOpenedPortal, setHasOpenedPortal] = useState(false);
  if (isPortalShown && !hasOpenedPortal) setHasOpenedPortal(true);

  const setPurpose = (purpose?: PortalPurpose): void =>
    navigation.setParams({ portalPurpose: purpose });
  const cancelRecording = useRecordingCancellation(portal, () => setPurpose(undefined));
  const hidePortal = portal.isRecording ? cancelRecording : () => setPurpose(undefined);
  useBackHandler(isPortalShown, hidePortal);
  useDiscardGuard(portal.isRecording, {
    title: t('record.cancelTitle'),
    message: t('record.cancelMessage'),
  });

  const overviewActions = [
    {
      icon: Pencil,
      label: t('list.title'),
      onPress: () => navigation.navigate('SurveyList', { jobId: job.id }),
    },
    { icon: EllipsisVertical, label: t('common:more'), onPress: menu.open },
  ];
  const portalActions = [{ icon: ListChecks, label: t('job.showGatas'), onPress: hidePortal }];
  const panelProps = { progress, situation, onSetPurpose: setPurpose };

  return (
    <Screen
      title={t(`kinds.${job.passKind}.title`)}
      subtitle={pass.label}
      onBack={isPortalShown ? hidePortal : navigation.goBack}
      actions={isPortalShown ? portalActions : overviewActions}
      isScrollable={false}
      footer={
        portalPurpose ? (
          <PortalPanel portal={portal} purpose={portalPurpose} {...panelProps} />
        ) : (
          <OverviewActions {...panelProps} />
        )
      }
    >
      {hasOpenedPortal && (
        // A stray touch must not change the page between the runner's steps.
        <View
          style={styles.fill}
          aria-hidden={!isPortalShown}
          pointerEvents={portal.phase.status === 'running' ? 'none' : 'auto'}
        >
          <PortalBrowser browser={portal.browser} />
        </View>
      )}
      {!isPortalShown && (
        <View style={styles.overview}>
          <Overview
            progress={progress}
            situation={situation}
            gataDurationMs={portal.gataDurationMs}
          />
        </View>
      )}
      <JobMenu menu={menu} job={job} />
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  fill: { flex: 1 },
  overview: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
}));
