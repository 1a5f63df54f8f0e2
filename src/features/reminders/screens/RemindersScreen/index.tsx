import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui';
import { ReminderList } from '@/modules/reminders';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>): ReactElement {
  const { t } = useTranslation('reminders');
  return (
    <Screen title={t('title')} onBack={navigation.goBack} isScrollable={false}>
      <View style={styles.content}>
        <ReminderList />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, paddingTop: spacing.sm } });
