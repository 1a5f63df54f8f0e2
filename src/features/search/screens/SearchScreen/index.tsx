import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { RowGroup, Screen, SearchField, StateView, Text } from '@/components/ui';
import { items } from '@/database/schema/items';
import { workFiles } from '@/database/schema/workFiles';
import { createApplicationMatcher, useApplications } from '@/modules/applications';
import { useItemActions } from '@/modules/items';
import { RecognitionBanner } from '@/modules/recognition/RecognitionBanner';
import { useDatabaseQuery } from '@/modules/services';
import { useWorkFileTitle } from '@/modules/workFiles';
import type { ScreenProps } from '@/navigation/types';

import { ApplicationResults } from '../../components/ApplicationResults';
import { SearchResultRow } from '../../components/SearchResultRow';
import { MAX_RESULT_COUNT, type SearchResult, searchRecords } from '../../services/searchRecords';

const MAX_APPLICATION_COUNT = 5;

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation(['work', 'common']);
  const { openItem } = useItemActions();
  const workFileId = route.params?.workFileId;
  const workFileTitle = useWorkFileTitle(workFileId);
  const [query, setQuery] = useState('');
  const resultsQuery = useDatabaseQuery({
    key: ['search', query, workFileId],
    tables: [items, workFiles],
    read: ({ database }) => searchRecords(database, query, workFileId),
    keepsPreviousData: true,
  });
  const { data: applications = [] } = useApplications('all');
  const matchingApplications = applications
    .filter(application => workFileId === undefined || application.workFileId === workFileId)
    .filter(createApplicationMatcher(query))
    .slice(0, MAX_APPLICATION_COUNT);

  const openResult = ({ id, item }: SearchResult): void =>
    item ? openItem(item) : navigation.navigate('WorkFile', { workFileId: id });

  function renderResults(results: SearchResult[]): ReactElement | null {
    if (query.trim() === '') {
      return (
        <StateView
          icon={Search}
          title={t(workFileId === undefined ? 'search.promptTitle' : 'file.search')}
          message={t('search.promptMessage')}
        />
      );
    }
    if (results.length === 0 && matchingApplications.length === 0) {
      return resultsQuery.isPlaceholderData ? null : (
        <StateView
          icon={SearchX}
          tone="info"
          title={t('search.noResultsTitle')}
          message={t('search.noResultsMessage')}
        />
      );
    }
    return (
      <>
        {results.length > 0 && (
          <RowGroup>
            {results.map(result => (
              <SearchResultRow key={result.id} result={result} onPress={() => openResult(result)} />
            ))}
          </RowGroup>
        )}
        {results.length === MAX_RESULT_COUNT && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('search.moreResults')}
          </Text>
        )}
        {matchingApplications.length > 0 && (
          <ApplicationResults applications={matchingApplications} />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('common:search')}
      subtitle={workFileId === undefined ? undefined : workFileTitle}
      onBack={navigation.goBack}
    >
      <SearchField autoFocus label={t('search.label')} value={query} onChangeText={setQuery} />
      <RecognitionBanner />
      <QueryView query={resultsQuery}>{renderResults}</QueryView>
    </Screen>
  );
}
