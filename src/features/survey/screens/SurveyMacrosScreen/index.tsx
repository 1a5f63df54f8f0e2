import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList } from '@/components/GroupedList';
import { Badge, ListRow, Screen, StateView } from '@/components/ui';
import { formatDate } from '@/i18n/dates';
import type { ScreenProps } from '@/navigation/types';

import { useMacros } from '../../hooks/queries';

export function SurveyMacrosScreen({
  navigation,
  route,
}: ScreenProps<'SurveyMacros'>): ReactElement {
  const { passKind } = route.params;
  const { t } = useTranslation('survey');
  return (
    <Screen
      title={t('macros.title')}
      subtitle={t(`kinds.${passKind}.title`)}
      onBack={navigation.goBack}
      isScrollable={false}
    >
      <GroupedList
        query={useMacros(passKind)}
        renderRow={({ landKind, macro, updatedAt }) => (
          <ListRow
            icon={ListOrdered}
            title={landKind || t('macros.anyLand')}
            subtitle={t('macros.details', {
              number: macro.steps.length,
              date: formatDate(updatedAt),
            })}
            trailing={
              macro.isReviewed ? undefined : <Badge tone="warning" label={t('states.uncertain')} />
            }
            onPress={() => navigation.navigate('SurveyMacro', { passKind, landKind })}
          />
        )}
        emptyState={
          <StateView
            icon={ListOrdered}
            title={t('macros.emptyTitle')}
            message={t('macros.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
