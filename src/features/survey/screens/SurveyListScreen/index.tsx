import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList } from '@/components/GroupedList';
import { QueryScreen } from '@/components/QueryView';
import {
  Button,
  ChipGroup,
  Column,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  Screen,
  SearchField,
  Sheet,
} from '@/components/ui';
import type { SurveyJob } from '@/database/schema/survey';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ScreenProps } from '@/navigation/types';

import { EmptyListView } from '../../components/EmptyListView';
import { GataListRow } from '../../components/GataListRow';
import { SourceSheet } from '../../components/SourceSheet';
import { useJob, usePagedGatas } from '../../hooks/queries';
import { useGataActions } from '../../hooks/useGataActions';
import { formatColumn, getMainColumn } from '../../services/columns';
import { createCountOptions, formatValues } from '../../services/describeGata';
import { SetValueForm } from './SetValueForm';
import { useGataSelection } from './useGataSelection';

export function SurveyListScreen({ navigation, route }: ScreenProps<'SurveyList'>): ReactElement {
  const { t } = useTranslation('survey');
  const jobQuery = useJob(route.params.jobId);
  return (
    <QueryScreen query={jobQuery} title={t('list.title')} onBack={navigation.goBack}>
      {job => <ListEditor job={job} />}
    </QueryScreen>
  );
}

function ListEditor({ job }: { job: SurveyJob }): ReactElement {
  const { t } = useTranslation(['survey', 'common']);
  const navigation = useNavigation();
  const sourceSheet = useDisclosure();
  const valueSheet = useDisclosure();
  const [searchText, setSearchText] = useState('');
  const [emptyColumn, setEmptyColumn] = useState('');
  const filter = { jobId: job.id, searchText, emptyColumn };
  const gatas = usePagedGatas(filter);
  const selection = useGataSelection(filter);
  const actions = useGataActions(selection.end);
  const { selectedIds } = selection;
  const mainColumn = getMainColumn(job);
  const selectionTitle = t('list.selected', createCountOptions(selectedIds?.size ?? 0));

  const header = (
    <Column gap="sm">
      <RowGroup>
        <ListRow
          icon={Layers}
          title={t('commonValues.title')}
          subtitle={formatValues(t, job.columns, job.commonValues) || t('commonValues.empty')}
          onPress={() => navigation.navigate('SurveyValues', { jobId: job.id })}
        />
      </RowGroup>
      <SearchField label={t('list.search')} value={searchText} onChangeText={setSearchText} />
      {(!job.commonValues[mainColumn] || emptyColumn !== '') && (
        <ChipGroup
          options={[
            { value: '', label: t('common:all') },
            {
              value: mainColumn,
              label: t('list.withoutValue', { column: formatColumn(t, mainColumn) }),
            },
          ]}
          value={emptyColumn}
          onChange={setEmptyColumn}
        />
      )}
    </Column>
  );
  const footer = selectedIds ? (
    <Row>
      <IconButton
        variant="outlined"
        icon={Trash}
        color="danger"
        label={t('gata.remove')}
        isDisabled={selectedIds.size === 0}
        onPress={() => actions.remove([...selectedIds])}
      />
      <Button
        isFlexible
        label={t('list.setValue', { context: job.passKind })}
        isDisabled={selectedIds.size === 0}
        onPress={valueSheet.open}
      />
    </Row>
  ) : (
    <Row>
      <IconButton
        variant="outlined"
        icon={Plus}
        label={t('sources.add')}
        onPress={sourceSheet.open}
      />
      <Button isFlexible icon={CheckCheck} label={t('list.select')} onPress={selection.begin} />
    </Row>
  );

  return (
    <Screen
      title={selectedIds ? selectionTitle : t('list.title')}
      subtitle={job.title}
      onBack={selectedIds ? selection.end : navigation.goBack}
      actions={
        selectedIds
          ? [{ icon: CheckCheck, label: t('list.selectAll'), onPress: selection.selectMatches }]
          : []
      }
      isScrollable={false}
      footer={footer}
    >
      <GroupedList
        query={gatas.query}
        onEndReached={gatas.loadMore}
        header={header}
        emptyState={<EmptyListView isFiltered={searchText !== '' || emptyColumn !== ''} />}
        renderRow={gata => (
          <GataListRow
            job={job}
            gata={gata}
            isSelected={selectedIds?.has(gata.id)}
            onLongPress={() => selection.toggle(gata.id)}
            onPress={() =>
              selectedIds
                ? selection.toggle(gata.id)
                : navigation.navigate('SurveyGata', { jobId: job.id, gataId: gata.id })
            }
          />
        )}
      />
      <SourceSheet sheet={sourceSheet} passKind={job.passKind} jobId={job.id} />
      <Sheet
        isPersistent
        isVisible={valueSheet.isOpen}
        title={selectionTitle}
        onClose={valueSheet.close}
      >
        <SetValueForm
          job={job}
          gataIds={[...(selectedIds ?? [])]}
          onDone={() => {
            valueSheet.close();
            selection.end();
          }}
        />
      </Sheet>
    </Screen>
  );
}
