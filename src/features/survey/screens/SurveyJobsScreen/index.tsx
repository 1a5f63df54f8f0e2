import ListChecks from 'lucide-react-native/icons/list-checks';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList } from '@/components/GroupedList';
import { Badge, Banner, Button, ListRow, Screen, StateView } from '@/components/ui';
import type { SurveyJob } from '@/database/schema/survey';
import { formatNumber } from '@/domain/numbers';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDate } from '@/i18n/dates';
import { PASS_ICONS } from '@/modules/toolTiles';
import type { ScreenProps } from '@/navigation/types';

import { SourceSheet } from '../../components/SourceSheet';
import type { GataCounts } from '../../engine';
import { useJobs } from '../../hooks/queries';
import { usePassStatus } from '../../hooks/usePassStatus';
import { formatStateCount } from '../../services/describeGata';
import { measureProgress } from '../../services/progress';

export function SurveyJobsScreen({ navigation, route }: ScreenProps<'SurveyJobs'>): ReactElement {
  const { passKind } = route.params;
  const { t } = useTranslation('survey');
  const jobs = useJobs(passKind);
  const pass = usePassStatus(passKind);
  const sourceSheet = useDisclosure();
  const openPasses = (): void => navigation.navigate('Passes', { passKind });

  const passBanner = (
    <Banner
      icon={Ticket}
      title={t('pass.title')}
      message={t('pass.message')}
      action={{ label: t('pass.action'), onPress: openPasses }}
    />
  );
  return (
    <Screen
      title={t(`kinds.${passKind}.title`)}
      subtitle={pass.label}
      onBack={navigation.goBack}
      isScrollable={false}
      actions={[
        {
          icon: ListOrdered,
          label: t('macros.title'),
          onPress: () => navigation.navigate('SurveyMacros', { passKind }),
        },
        { icon: Ticket, label: t('pass.action'), onPress: openPasses },
      ]}
      footer={<Button icon={Plus} label={t('jobs.new')} onPress={sourceSheet.open} />}
    >
      <GroupedList
        query={jobs}
        header={pass.hasPass ? undefined : passBanner}
        renderRow={job => (
          <JobRow job={job} onPress={() => navigation.navigate('SurveyJob', { jobId: job.id })} />
        )}
        emptyState={
          <StateView
            icon={PASS_ICONS[passKind]}
            title={t('jobs.emptyTitle')}
            message={t(`kinds.${passKind}.introduction`)}
          />
        }
      />
      <SourceSheet sheet={sourceSheet} passKind={passKind} />
    </Screen>
  );
}

interface JobRowProps {
  job: SurveyJob & { counts: GataCounts };
  onPress: () => void;
}

function JobRow({ job, onPress }: JobRowProps): ReactElement {
  const { t } = useTranslation('survey');
  const { totalCount } = measureProgress(job, job.counts);
  const isComplete = totalCount > 0 && job.counts.locked === totalCount;
  const details = [
    t('jobs.progress', {
      done: formatNumber(job.counts.locked, 0),
      total: formatNumber(totalCount, 0),
    }),
    job.counts.failed > 0 && formatStateCount(t, 'failed', job.counts.failed, job.passKind),
  ];
  return (
    <ListRow
      icon={ListChecks}
      tone={isComplete ? 'primary' : 'info'}
      title={job.title}
      subtitle={`${details.filter(Boolean).join(' · ')}\n${formatDate(job.createdAt)}`}
      trailing={isComplete ? <Badge label={t('jobs.complete')} /> : undefined}
      onPress={onPress}
    />
  );
}
