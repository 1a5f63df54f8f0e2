import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePorts } from '@/ports/PortsContext';

import { AddressBar } from './AddressBar';
import { FailureView } from './FailureView';
import { useOpenExternalUrl } from './useOpenExternalUrl';
import type { PortalBrowserController } from './usePortalBrowser';

/** The address bar and the page. It fills its parent. */
export function PortalBrowser({ browser }: { browser: PortalBrowserController }): ReactElement {
  const { PortalWebView } = usePorts();
  const openExternalUrl = useOpenExternalUrl();
  return (
    <View style={styles.fill}>
      <AddressBar browser={browser} onOpenMenu={() => void openExternalUrl(browser.url)} />
      <View style={styles.fill}>
        <PortalWebView
          key={browser.webViewKey}
          {...browser.webViewProps}
          onDownload={url => void openExternalUrl(url)}
        />
        <FailureView browser={browser} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
