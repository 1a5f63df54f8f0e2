import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { StateView } from '@/components/ui';
import { getHostName } from '@/domain/portals/navigationPolicy';
import { createStyleHook, spacing } from '@/theme';

import { useOpenExternalUrl } from './useOpenExternalUrl';
import type { PortalBrowserController } from './usePortalBrowser';

const FAILURE_ICONS = {
  offline: WifiOff,
  network: CloudAlert,
  server: CloudAlert,
  crash: CloudAlert,
  certificate: ShieldAlert,
  unlistedHost: ShieldAlert,
};

/** Covers the web view while its page cannot be used. */
export function FailureView({
  browser,
}: {
  browser: PortalBrowserController;
}): ReactElement | null {
  const { t } = useTranslation('records');
  const styles = useStyles();
  const openExternalUrl = useOpenExternalUrl();
  const { failure, url } = browser;
  if (!failure) return null;
  const isUnsafe = failure === 'certificate' || failure === 'unlistedHost';
  const openInBrowser = {
    label: t('browser.openInBrowser'),
    onPress: () => void openExternalUrl(url),
  };
  return (
    <ScrollView style={styles.cover} contentContainerStyle={styles.content}>
      <StateView
        icon={FAILURE_ICONS[failure]}
        tone={isUnsafe ? 'danger' : 'warning'}
        title={t(`browser.failures.${failure}.title`)}
        message={t(`browser.failures.${failure}.message`, { host: getHostName(url) })}
        action={{
          label: t(failure === 'unlistedHost' ? 'browser.backToPortal' : 'browser.retry'),
          onPress: browser.restart,
        }}
        secondaryAction={isUnsafe || failure === 'offline' ? undefined : openInBrowser}
      />
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.lg },
}));
