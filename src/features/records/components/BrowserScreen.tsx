import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, type ButtonProps, Row, Screen } from '@/components/ui';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import {
  PortalBrowser,
  type PortalBrowserController,
  type RecordSubject,
  SaveRecordSheet,
  useRecordSaving,
} from '@/modules/portals';
import { createStyleHook, spacing } from '@/theme';

interface BrowserScreenProps {
  title: string;
  subtitle?: string;
  browser: PortalBrowserController;
  subject: RecordSubject;
  workFileId?: string;
  /** Guidance under the page. */
  panel?: ReactNode;
  /** Shown beside Save as PDF. */
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy'> | false;
  /** Covers the browser, which goes on loading underneath and stays alive between searches. */
  form?: { content: ReactNode; footer: ReactNode } | false;
  onBack: () => void;
  /** Android's back button; defaults to `onBack`. */
  onHardwareBack?: () => void;
}

export function BrowserScreen({
  browser,
  subject,
  workFileId,
  panel,
  action,
  form,
  onHardwareBack,
  ...headerProps
}: BrowserScreenProps): ReactElement {
  const { t } = useTranslation('records');
  const styles = useStyles();
  const saving = useRecordSaving(browser, subject);
  const isKeyboardVisible = useIsKeyboardVisible();
  useBackHandler(!form, onHardwareBack ?? headerProps.onBack);

  // The keyboard leaves little of the page, so the actions make way for it.
  const pageFooter = !browser.failure && !isKeyboardVisible && (
    <>
      {panel}
      <Row>
        {action && <Button variant="secondary" isFlexible {...action} />}
        <Button
          isFlexible
          icon={action ? undefined : FileDown}
          label={t(saving.isDownloading ? 'save.downloading' : 'save.action')}
          isDisabled={saving.isDownloading || browser.loadCount === 0 || !browser.currentPortalId}
          onPress={saving.openSheet}
        />
      </Row>
    </>
  );
  return (
    <Screen {...headerProps} isScrollable={false} footer={form ? form.footer : pageFooter}>
      <View style={styles.fill} aria-hidden={Boolean(form)}>
        <PortalBrowser browser={browser} workFileId={workFileId} />
      </View>
      {form && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.form}
          contentContainerStyle={styles.formContent}
        >
          {form.content}
        </ScrollView>
      )}
      <SaveRecordSheet
        saving={saving}
        defaults={{ title: subject.title, workFileId: workFileId ?? null }}
      />
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  fill: { flex: 1 },
  form: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  formContent: { padding: spacing.lg, gap: spacing.md },
}));
