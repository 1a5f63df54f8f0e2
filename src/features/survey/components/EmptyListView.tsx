import ListPlus from 'lucide-react-native/icons/list-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/ui';

export function EmptyListView({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const { t } = useTranslation('survey');
  return isFiltered ? (
    <StateView icon={SearchX} title={t('list.noMatchTitle')} />
  ) : (
    <StateView icon={ListPlus} title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
  );
}
