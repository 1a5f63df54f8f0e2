import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconTile, Text } from '@/components/ui';
import { spacing } from '@/theme';

import type { Tool } from './tools';

export function ToolIntroduction({ tool }: { tool: Tool }): ReactElement {
  const { t } = useTranslation(['pdfTools', 'imageTools', 'documents']);
  return (
    <Column gap="md" align="center" style={styles.introduction}>
      <IconTile icon={tool.icon} size={96} isRound />
      <Text variant="heading" align="center">
        {t(`${tool.textKey}.description`)}
      </Text>
      <Text variant="detail" color="textSecondary" align="center">
        {t('documents:flow.onDevice')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
