import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconTile, Text } from '@/components/ui';
import type { PdfTool } from '@/modules/toolFlow';
import { spacing } from '@/theme';

export function ToolIntroduction({ tool }: { tool: PdfTool }): ReactElement {
  const { t } = useTranslation(['pdfTools', 'documents']);
  return (
    <Column gap="md" align="center" style={styles.introduction}>
      <IconTile icon={tool.icon} size={96} isRound />
      <Text variant="heading" align="center">
        {t(`tools.${tool.id}.description`)}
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
