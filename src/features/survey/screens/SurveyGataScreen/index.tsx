import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { Banner, Button, RowGroup, Screen, ValueRow } from '@/components/ui';
import type { SurveyGata, SurveyJob } from '@/database/schema/survey';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/modules/services';
import type { ScreenProps } from '@/navigation/types';

import { isFrozen, resolveGataValues } from '../../engine';
import { useGata, useJob } from '../../hooks/queries';
import { useValuesForm } from '../../hooks/useValuesForm';
import { formatColumn } from '../../services/columns';
import { formatFailure, formatState } from '../../services/describeGata';
import { saveGataRows } from '../../services/listEdits';
import { GataMenu } from './GataMenu';
import { RowFields } from './RowFields';

export function SurveyGataScreen({ navigation, route }: ScreenProps<'SurveyGata'>): ReactElement {
  const { t } = useTranslation('survey');
  const jobQuery = useJob(route.params.jobId);
  const gataQuery = useGata(route.params.gataId);
  const header = { title: t('list.title'), onBack: navigation.goBack };
  return (
    <QueryScreen query={jobQuery} {...header}>
      {job => (
        <QueryScreen query={gataQuery} {...header}>
          {gata => <GataEditor job={job} gata={gata} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

function GataEditor({ job, gata }: { job: SurveyJob; gata: SurveyGata }): ReactElement {
  const { t } = useTranslation(['survey', 'common']);
  const navigation = useNavigation();
  const services = useServices();
  const menu = useDisclosure();
  const form = useValuesForm(gata.rows, rows => saveGataRows(services, { ...gata, rows }));

  return (
    <Screen
      title={t('gata.title', { no: gata.no })}
      subtitle={[formatState(t, gata, job.passKind), gata.code].filter(Boolean).join(' · ')}
      onBack={navigation.goBack}
      actions={[
        {
          icon: EllipsisVertical,
          label: t('common:more'),
          onPress: () => form.saveAndRun(menu.open),
        },
      ]}
      footer={
        <Button
          label={t('common:done')}
          isDisabled={!form.isValid}
          onPress={() => form.saveAndRun(navigation.goBack)}
        />
      }
    >
      {gata.failure && (
        <Banner tone="danger" title={t('states.failed')} message={formatFailure(t, gata.failure)} />
      )}
      {isFrozen(gata) ? <FrozenRows job={job} gata={gata} /> : <RowFields job={job} form={form} />}
      <GataMenu menu={menu} gata={gata} />
    </Screen>
  );
}

function FrozenRows({ job, gata }: { job: SurveyJob; gata: SurveyGata }): ReactElement {
  const { t } = useTranslation('survey');
  return (
    <>
      <Banner
        icon={Lock}
        tone={gata.isLockPending ? 'warning' : 'primary'}
        message={t(gata.isLockPending ? 'gata.uncertain' : 'gata.frozen')}
      />
      {resolveGataValues(job, gata).rows.map((row, rowIndex) => (
        <RowGroup key={rowIndex}>
          {Object.entries(row).map(([column, value]) => (
            <ValueRow key={column} label={formatColumn(t, column)} value={value} />
          ))}
        </RowGroup>
      ))}
    </>
  );
}
