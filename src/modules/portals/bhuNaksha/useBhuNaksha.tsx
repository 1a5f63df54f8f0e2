import { Mutex } from 'async-mutex';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppError } from '@/domain/AppError';
import { findPortalByUrl, PORTAL_URLS } from '@/domain/portals/portalList';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLatest } from '@/hooks/useLatest';
import { usePorts } from '@/ports/PortsContext';

import { usePortalSession } from '../usePortalSession';
import { type BhuNakshaClient, requestBhuNaksha } from './requestBhuNaksha';

function ignoreEvent(): void {}

/**
 * Makes BhuNaksha's login-free requests, one at a time, from a hidden page on its origin. The
 * caller renders `webView`, which is null until the first request and after a load failure.
 */
export function useBhuNaksha(): { request: BhuNakshaClient; webView: ReactNode } {
  const { PortalWebView } = usePorts();
  const { session, webViewRef } = usePortalSession('bhuNaksha');
  const isOnlineRef = useLatest(useIsOnline());
  const [mutex] = useState(() => new Mutex());
  const [page, setPage] = useState({ key: 0, isMounted: false });

  const request = useCallback<BhuNakshaClient>(
    (portalRequest, signal) =>
      mutex.runExclusive(() => {
        if (!isOnlineRef.current) throw new AppError('portalOffline', 'The device is offline.');
        setPage(current => (current.isMounted ? current : { ...current, isMounted: true }));
        return requestBhuNaksha(session, portalRequest, signal);
      }),
    [isOnlineRef, mutex, session],
  );

  const handleFailure = (): void => {
    setPage(({ key }) => ({ key: key + 1, isMounted: false }));
    session.handleFailure();
  };

  const webView = page.isMounted ? (
    <View key={page.key} style={styles.hidden} pointerEvents="none" aria-hidden>
      <PortalWebView
        ref={webViewRef}
        initialUrl={PORTAL_URLS.bhuNaksha}
        shouldNavigate={url => findPortalByUrl(url) === 'bhuNaksha'}
        onNavigate={({ url }) => session.handleNavigation(url)}
        onLoad={({ url }) => session.handleLoad(url)}
        onMessage={(data, senderUrl) => session.handleMessage(data, senderUrl)}
        onFailure={handleFailure}
        onProgress={ignoreEvent}
        onDownload={ignoreEvent}
      />
    </View>
  ) : null;
  return { request, webView };
}

const styles = StyleSheet.create({
  // A view with no area may have its JavaScript suspended.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden' },
});
