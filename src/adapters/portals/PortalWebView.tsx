import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';
import type { WebViewErrorEvent } from 'react-native-webview/lib/WebViewTypes';

import { findPortalByUrl } from '@/domain/portals/portalList';
import type { PortalWebViewProps } from '@/ports/portals';

const MIN_SERVER_ERROR_STATUS = 500;
/** Android has no download event, so PortalWebViewPackage.kt posts this message. */
const DOWNLOAD_MESSAGE_PREFIX = 'download:';

function isCertificateError({ domain, code, description }: WebViewErrorEvent['nativeEvent']) {
  // NSURLErrorSecureConnectionFailed is -1200, and the certificate errors follow down to -1206.
  if (domain === 'NSURLErrorDomain') return code <= -1200 && code >= -1206;
  return /SSL|ERR_CERT/.test(description);
}

export function PortalWebView({
  ref,
  initialUrl,
  documentStartScript,
  ...events
}: PortalWebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const [source] = useState({ uri: initialUrl });
  useImperativeHandle(
    ref,
    () => ({
      inject: script => webViewRef.current?.injectJavaScript(script),
      goBack: () => webViewRef.current?.goBack(),
      reload: () => webViewRef.current?.reload(),
      stopLoading: () => webViewRef.current?.stopLoading(),
    }),
    [],
  );
  return (
    <WebView
      ref={webViewRef}
      testID="portal-web-view"
      source={source}
      injectedJavaScriptBeforeContentLoaded={documentStartScript}
      // The library hands a URL outside this list to another app without asking.
      originWhitelist={['*']}
      // A second window would lose a pop-up's POST body, so pop-ups open in this one.
      setSupportMultipleWindows={false}
      allowFileAccess={false}
      allowsLinkPreview={false}
      setBuiltInZoomControls
      onShouldStartLoadWithRequest={({ url, isTopFrame }) =>
        isTopFrame === false || events.shouldNavigate(url)
      }
      onLoadStart={({ nativeEvent: { url, canGoBack } }) => events.onNavigate({ url, canGoBack })}
      onLoad={({ nativeEvent: { url, canGoBack } }) => events.onLoad({ url, canGoBack })}
      onLoadProgress={({ nativeEvent }) => events.onProgress(nativeEvent.progress)}
      onMessage={({ nativeEvent: { data, url } }) => {
        if (!data.startsWith(DOWNLOAD_MESSAGE_PREFIX)) events.onMessage(data, url);
        else if (findPortalByUrl(url))
          events.onDownload(data.slice(DOWNLOAD_MESSAGE_PREFIX.length));
      }}
      onFileDownload={({ nativeEvent }) => events.onDownload(nativeEvent.downloadUrl)}
      onError={event => {
        // Keeps the library's own error view from replacing the page.
        event.preventDefault();
        events.onFailure(isCertificateError(event.nativeEvent) ? 'certificate' : 'network');
      }}
      onHttpError={({ nativeEvent }) => {
        if (nativeEvent.statusCode >= MIN_SERVER_ERROR_STATUS) events.onFailure('server');
      }}
      onRenderProcessGone={() => events.onFailure('crash')}
      onContentProcessDidTerminate={() => events.onFailure('crash')}
    />
  );
}
