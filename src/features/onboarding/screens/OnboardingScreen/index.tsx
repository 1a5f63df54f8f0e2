import BadgeCheck from 'lucide-react-native/icons/badge-check';
import LandPlot from 'lucide-react-native/icons/land-plot';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Emblem } from '@/components/Emblem';
import {
  ActionBar,
  Button,
  Column,
  IconTile,
  Row,
  SegmentedControl,
  SelectField,
  Text,
} from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { LANGUAGE_OPTIONS } from '@/i18n/languages';
import { useDistrictOptions, useSettings, useUpdateSettings } from '@/modules/settings';
import { createStyleHook, radii, spacing } from '@/theme';

const POINTS = [
  { name: 'measure', icon: LandPlot },
  { name: 'offline', icon: WifiOff },
  { name: 'adFree', icon: BadgeCheck },
] as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common', 'settings']);
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const insets = useSafeAreaInsets();
  const { lang, districtCode } = useSettings();
  const updateSettings = useUpdateSettings();
  const districtOptions = useDistrictOptions();
  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <View style={styles.hero}>
          <Emblem size={hasLargeText ? 72 : 120} />
          <Text role="heading" variant="figure" color="onHeader">
            {t('common:appName')}
          </Text>
          <Text variant="detail" color="onHeaderSecondary" align="center">
            {t('tagline')}
          </Text>
        </View>
        <Column gap="lg" style={styles.content}>
          <SegmentedControl
            options={LANGUAGE_OPTIONS}
            value={lang}
            onChange={value => updateSettings({ lang: value })}
          />
          <Column gap="sm">
            {POINTS.map(({ name, icon }) => (
              <Row key={name} gap="md">
                <IconTile icon={icon} size={36} />
                <Column isFlexible>
                  <Text variant="detail">{t(`points.${name}`)}</Text>
                </Column>
              </Row>
            ))}
          </Column>
          <SelectField
            label={t('district')}
            options={districtOptions}
            value={districtCode}
            onChange={value => updateSettings({ districtCode: value })}
          />
          <Text variant="caption" color="textSecondary">
            {t('settings:about.unofficial')}
          </Text>
        </Column>
      </ScrollView>
      <ActionBar bottomInset={insets.bottom}>
        <Button label={t('start')} onPress={() => updateSettings({ hasOnboarded: true })} />
      </ActionBar>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: colors.header },
  scrollContent: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.header,
  },
  content: { padding: spacing.lg },
}));
