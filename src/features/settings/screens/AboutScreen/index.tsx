import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Emblem } from '@/components/Emblem';
import { Banner, Card, Column, Screen, Text } from '@/components/ui';
import { buildConfig } from '@/config/buildConfig';
import { PortalDirectory } from '@/modules/portals';
import type { ScreenProps } from '@/navigation/types';
import { createStyleHook, radii, spacing } from '@/theme';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const styles = useStyles();
  return (
    <Screen title={t('about.title')} onBack={navigation.goBack}>
      <Card>
        <Column gap="xs" align="center">
          <View style={styles.icon}>
            <Emblem size={72} />
          </View>
          <Text variant="title">{t('common:appName')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('about.version', { version: buildConfig.version })}
          </Text>
          <Text variant="detail" align="center">
            {t('about.meaning')}
          </Text>
        </Column>
      </Card>
      <Banner title={t('about.unofficialTitle')} message={t('about.unofficial')} />
      <Banner tone="warning" title={t('about.approximateTitle')} message={t('about.approximate')} />
      <PortalDirectory />
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  icon: {
    padding: spacing.md,
    marginVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.header,
  },
}));
