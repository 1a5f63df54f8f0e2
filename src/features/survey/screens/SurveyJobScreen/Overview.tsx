import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList } from '@/components/GroupedList';
import { Banner, Card, ChipGroup, Column, Row, Text } from '@/components/ui';
import type { PassKind } from '@contracts/api/entitlements';
import type { GataState } from '@contracts/survey/gatas';

import { EmptyListView } from '../../components/EmptyListView';
import { GataListRow } from '../../components/GataListRow';
import { SHOWN_STATES } from '../../components/stateAppearance';
import { StepNumber } from '../../components/StepNumber';
import { type JobProgress, usePagedGatas } from '../../hooks/queries';
import { formatStateName } from '../../services/describeGata';
import { describeSituation, type Situation } from './describeSituation';
import { ProgressSummary } from './ProgressSummary';

interface OverviewProps {
  progress: JobProgress;
  situation: Situation;
  gataDurationMs: number | null;
}

export function Overview({ progress, situation, gataDurationMs }: OverviewProps): ReactElement {
  const { t } = useTranslation(['survey', 'common']);
  const navigation = useNavigation();
  const { job, counts } = progress;
  const states = SHOWN_STATES.filter(state => counts[state] > 0);
  const [chosenState, setChosenState] = useState<GataState | 'all'>('all');
  const shownState = states.find(state => state === chosenState);
  const gatas = usePagedGatas({ jobId: job.id, state: shownState });

  const header = (
    <Column gap="md">
      <Card>
        <Text variant="label" numberOfLines={2}>
          {job.title}
        </Text>
        <ProgressSummary progress={progress} gataDurationMs={gataDurationMs} />
      </Card>
      {situation.kind === 'record' ? (
        <RecordingGuide passKind={job.passKind} landKind={situation.landKind} />
      ) : (
        <Banner {...describeSituation(t, situation, progress)} />
      )}
      {states.length > 1 && (
        <ChipGroup<GataState | 'all'>
          options={[
            { value: 'all', label: t('common:all') },
            ...states.map(state => ({
              value: state,
              label: formatStateName(t, state, job.passKind),
            })),
          ]}
          value={shownState ?? 'all'}
          onChange={setChosenState}
        />
      )}
    </Column>
  );
  return (
    <GroupedList
      query={gatas.query}
      onEndReached={gatas.loadMore}
      header={states.length > 0 ? header : undefined}
      emptyState={<EmptyListView isFiltered={states.length > 0} />}
      renderRow={gata => (
        <GataListRow
          job={job}
          gata={gata}
          onPress={() => navigation.navigate('SurveyGata', { jobId: job.id, gataId: gata.id })}
        />
      )}
    />
  );
}

function RecordingGuide({
  passKind,
  landKind,
}: {
  passKind: PassKind;
  landKind: string;
}): ReactElement {
  const { t } = useTranslation('survey');
  const steps = [
    t('record.guide.logIn'),
    t('record.guide.work', { context: passKind }),
    t('record.guide.review'),
  ];
  return (
    <Card>
      <Text role="heading" variant="subheading">
        {landKind ? t('record.guideTitleFor', { landKind }) : t('record.guideTitle')}
      </Text>
      {steps.map((step, index) => (
        <Row key={step} gap="md">
          <StepNumber number={index + 1} tone="primary" />
          <Column isFlexible>
            <Text variant="caption">{step}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
