import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, type IconComponent, ProgressBar, Screen, StateView, Text } from '@/components/ui';
import { spacing } from '@/theme';

interface ToolProgressScreenProps {
  title: string;
  icon: IconComponent;
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function ToolProgressScreen({
  title,
  icon,
  progress,
  onCancel,
}: ToolProgressScreenProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  return (
    <Screen title={title} onBack={onCancel}>
      <StateView
        icon={icon}
        title={t('flow.working')}
        message={t('flow.onDevice')}
        action={{ label: t('common:cancel'), variant: 'secondary', onPress: onCancel }}
      >
        <Column gap="sm" style={styles.progress}>
          <ProgressBar fraction={progress} label={t('flow.working')} />
          <Text variant="label" align="center">{`${Math.floor(progress * 100)}%`}</Text>
        </Column>
      </StateView>
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { alignSelf: 'stretch', marginTop: spacing.lg } });
