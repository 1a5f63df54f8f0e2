import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList } from '@/components/GroupedList';
import {
  ActionBar,
  Button,
  Column,
  SearchField,
  SegmentedControl,
  StateView,
} from '@/components/ui';
import { useToday } from '@/hooks/useToday';

import { ApplicationRow } from './ApplicationRow';
import {
  APPLICATION_FILTERS,
  type ApplicationFilter,
  createApplicationMatcher,
  useApplications,
} from './applicationService';

const MAX_COUNT_WITHOUT_SEARCH = 4;

/** Fills its parent with the open or closed applications, and the button that adds one. */
export function ApplicationList(): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const [filter, setFilter] = useState<ApplicationFilter>('open');
  const [searchText, setSearchText] = useState('');
  const query = useApplications(filter);
  const applicationCount = query.data?.length ?? 0;

  const header = (
    <Column gap="md">
      <SegmentedControl
        options={APPLICATION_FILTERS.map(value => ({ value, label: t(`filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      {(applicationCount > MAX_COUNT_WITHOUT_SEARCH || searchText !== '') && (
        <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      )}
    </Column>
  );
  const emptyState = searchText ? (
    <StateView icon={SearchX} title={t('common:noMatches')} />
  ) : (
    <StateView
      icon={ClipboardList}
      title={t(`empty.${filter}.title`)}
      message={t(`empty.${filter}.message`)}
    />
  );
  return (
    <Column isFlexible>
      <GroupedList
        query={query}
        isListed={createApplicationMatcher(searchText)}
        header={header}
        emptyState={emptyState}
        renderRow={application => <ApplicationRow application={application} today={today} />}
      />
      <ActionBar>
        <Button label={t('new')} icon={Plus} onPress={() => navigation.navigate('Application')} />
      </ActionBar>
    </Column>
  );
}
