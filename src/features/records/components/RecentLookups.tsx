import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeader } from '@/components/ui';

import { useRecentLookups } from '../hooks/useRecentLookups';
import { describeQuery, type LookupQuery } from '../services/queries';
import { LOOKUP_ICONS } from './lookupIcons';

export function RecentLookups(): ReactElement | null {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const { lookups, clear } = useRecentLookups();
  if (lookups.length === 0) return null;

  function repeatLookup(query: LookupQuery): void {
    if (query.kind === 'case') return navigation.navigate('CaseStatus', query);
    const { searchText, ...params } = query;
    navigation.navigate('LandRecord', { ...params, number: searchText });
  }

  return (
    <>
      <SectionHeader
        title={t('recent.title')}
        action={{ label: t('recent.clear'), onPress: () => clear() }}
      />
      <RowGroup>
        {lookups.map(query => (
          <ListRow
            key={JSON.stringify(query)}
            icon={LOOKUP_ICONS[query.kind]}
            title={describeQuery(t, query)}
            subtitle={t(`kinds.${query.kind}.title`)}
            onPress={() => repeatLookup(query)}
          />
        ))}
      </RowGroup>
    </>
  );
}
