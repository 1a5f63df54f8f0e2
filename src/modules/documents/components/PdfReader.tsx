import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { Card, Column, IconTile, Row, Text } from '@/components/ui';
import { spacing, useTheme } from '@/theme';
import type { PdfSource } from '@contracts/documentWorker/files';

import { isPasswordError, usePdfInfo } from '../usePdfInfo';
import { PasswordForm } from './PasswordForm';
import { PdfErrorView } from './PdfErrorView';
import { PdfPageList } from './PdfPageList';

/** Fills its parent with a PDF's pages, its password prompt, or the reason that it cannot open. */
export function PdfReader({ path, password: knownPassword }: PdfSource): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const { colors } = useTheme();
  const [typedPassword, setTypedPassword] = useState<string>();
  const source = { path, password: typedPassword ?? knownPassword };
  const info = usePdfInfo(source);

  if (info.data) return <PdfPageList source={source} pageSizes={info.data.pageSizes} />;
  const isAskingForPassword = info.isPending
    ? typedPassword !== undefined
    : isPasswordError(info.error);
  if (info.isPending && !isAskingForPassword) {
    return (
      <ActivityIndicator
        aria-label={t('common:loading')}
        size="large"
        color={colors.primary}
        style={styles.fill}
      />
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {isAskingForPassword ? (
        <Card>
          <Column gap="md">
            <Row gap="md">
              <IconTile icon={KeyRound} tone="warning" />
              <Text role="heading" variant="heading" style={styles.fill}>
                {t('password.title')}
              </Text>
            </Row>
            <PasswordForm error={info.error} isBusy={info.isPending} onSubmit={setTypedPassword} />
          </Column>
        </Card>
      ) : (
        <PdfErrorView error={info.error} onRetry={info.refetch} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.lg },
});
