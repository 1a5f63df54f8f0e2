import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Screen, Text } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';

import licenses from '../../licenses.json';

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('licenses.title')} onBack={navigation.goBack}>
      <Text variant="detail" color="textSecondary">
        {t('licenses.intro')}
      </Text>
      <RowGroup>
        {licenses.map(({ name, license, copyright }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={[license, copyright].filter(Boolean).join('\n')}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
