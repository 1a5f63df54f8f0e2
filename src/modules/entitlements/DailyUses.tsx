import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, ProgressBar, Row, SectionHeader, Text, Touchable } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { DAILY_USE_COUNT, LIMITED_TOOLS, type LimitedTool } from './dailyUsage';
import { useEntitlement } from './entitlement';
import { useDailyLimit } from './useDailyLimit';

/** Home's card of remaining uses. Pro has no limits, and so no card. */
export function DailyUses(): ReactElement | null {
  const { t } = useTranslation('entitlements');
  const { isPro, isLoaded } = useEntitlement();
  const hasLargeText = useHasLargeText();
  if (isPro || !isLoaded) return null;
  const MeterGroup = hasLargeText ? Column : Row;
  return (
    <>
      <SectionHeader title={t('dailyUses')} />
      <Card style={styles.card}>
        <MeterGroup gap="md" align="stretch">
          {LIMITED_TOOLS.map(tool => (
            <Column key={tool} isFlexible={!hasLargeText}>
              <UsageMeter tool={tool} />
            </Column>
          ))}
        </MeterGroup>
      </Card>
    </>
  );
}

function UsageMeter({ tool }: { tool: LimitedTool }): ReactElement | null {
  const { t } = useTranslation('entitlements');
  const navigation = useNavigation();
  const { remainingCount } = useDailyLimit(tool);
  if (remainingCount === undefined) return null;

  const name = t(`tools.${tool}`);
  const label = t('remaining', { tool: name, remainingCount });
  const openers: Record<LimitedTool, () => void> = {
    readText: () => navigation.navigate('ReadText'),
    compressPdf: () => navigation.navigate('PdfTool', { tool: 'fitToSize' }),
    exportKmz: () => navigation.navigate('VillageMaps'),
  };
  return (
    <Touchable aria-label={label} onPress={openers[tool]} style={styles.meter}>
      <Row align="flex-end">
        <Text variant="caption" color="textSecondary" style={styles.name}>
          {name}
        </Text>
        <Text variant="label" color={remainingCount === 0 ? 'warning' : 'text'}>
          {remainingCount}
        </Text>
      </Row>
      <ProgressBar label={name} fraction={Math.min(1, remainingCount / DAILY_USE_COUNT)} />
    </Touchable>
  );
}

/** The line under a limited tool's main action. */
export function RemainingUses({ tool }: { tool: LimitedTool }): ReactElement | null {
  const { t } = useTranslation('entitlements');
  const { remainingCount } = useDailyLimit(tool);
  if (remainingCount === undefined) return null;
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {t('usesLeft', { count: remainingCount })}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  meter: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'flex-end', gap: spacing.xs },
  name: { flex: 1 },
});
