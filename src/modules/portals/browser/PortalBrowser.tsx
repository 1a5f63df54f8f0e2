import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui';
import { getHostName } from '@/domain/portals/navigationPolicy';
import { getFormMode } from '@/domain/portals/portalList';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePorts } from '@/ports/PortsContext';
import { spacing } from '@/theme';
import { downloadScript, pageHooksScript } from '@contracts/portalScripts/browser';
import { getHttpsOrigin } from '@contracts/portalScripts/origins';

import { AddressBar } from './AddressBar';
import { FailureView } from './FailureView';
import { PageMenu } from './PageMenu';
import { UploadSheet } from './UploadSheet';
import { useOpenExternalUrl } from './useOpenExternalUrl';
import type { PortalBrowserController } from './usePortalBrowser';

interface PortalBrowserProps {
  browser: PortalBrowserController;
  /** The work file whose items are offered first for an upload. */
  workFileId?: string;
}

/** The address bar and the page. It fills its parent. */
export function PortalBrowser({ browser, workFileId }: PortalBrowserProps): ReactElement {
  const { PortalWebView } = usePorts();
  const openExternalUrl = useOpenExternalUrl();
  const menu = useDisclosure();
  const { session, currentPortalId: portalId, loadCount } = browser;

  useEffect(() => {
    if (loadCount === 0 || !portalId) return;
    const input = { formMode: getFormMode(portalId) };
    // It fails only when the page has gone, and the next page's load runs it again.
    session.run(pageHooksScript, input, { portalId }).catch(() => undefined);
  }, [session, portalId, loadCount]);

  const { mutate: download } = useMutation({
    mutationFn: async (url: string) => {
      // A page can read only the files of its own origin.
      const isReadable = portalId && getHttpsOrigin(url) === getHttpsOrigin(browser.url);
      await (isReadable
        ? session.run(downloadScript, { url }, { portalId })
        : openExternalUrl(url));
    },
  });

  return (
    <View style={styles.fill}>
      <AddressBar browser={browser} onOpenMenu={menu.open} />
      <PageNotice browser={browser} />
      <View style={styles.fill}>
        {browser.failure !== 'offline' && (
          <PortalWebView key={browser.webViewKey} {...browser.webViewProps} onDownload={download} />
        )}
        <FailureView browser={browser} />
      </View>
      <PageMenu browser={browser} isVisible={menu.isOpen} onClose={menu.close} />
      <UploadSheet browser={browser} workFileId={workFileId} />
    </View>
  );
}

function PageNotice({ browser }: { browser: PortalBrowserController }): ReactElement | null {
  const { t } = useTranslation('records');
  const notice = (
    [
      ['offline', !browser.isOnline],
      ['payment', !browser.currentPortalId],
      ['slow', browser.isSlow],
    ] as const
  ).find(([, isActive]) => isActive)?.[0];
  if (!notice || browser.failure) return null;
  return (
    <View style={styles.notice}>
      <Banner
        tone="warning"
        message={t(`browser.notices.${notice}`, { host: getHostName(browser.url) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, notice: { padding: spacing.sm } });
