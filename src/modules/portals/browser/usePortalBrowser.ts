import { useEffect, useState } from 'react';

import { decideNavigation } from '@/domain/portals/navigationPolicy';
import { findPortalByUrl, PORTAL_URLS, type PortalId } from '@/domain/portals/portalList';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRecognitionPause } from '@/modules/recognition/recognitionPause';
import type { PortalFailure, PortalNavigation, PortalWebViewProps } from '@/ports/portals';
import { usePorts } from '@/ports/PortsContext';

import type { PortalSession } from '../PortalSession';
import { usePortalSession } from '../usePortalSession';
import { useOpenExternalUrl } from './useOpenExternalUrl';

/** Bhulekh's first load can take over a minute, so a slow page is reported and never aborted. */
const SLOW_LOAD_THRESHOLD_MS = 20_000;

export interface PortalBrowserOptions {
  portalId: PortalId;
  /** Defaults to the portal's start page. */
  initialUrl?: string;
  /** Lets navigation pass through unlisted https hosts, where no script runs. */
  allowsPayment?: boolean;
}

interface PageState extends PortalNavigation {
  /** A new key remounts the web view. */
  webViewKey: number;
  progress: number;
  /** When the displayed page was reached. */
  navigatedAt: Date;
  /** Grows with every load event, so that an effect can run a script in each new document. */
  loadCount: number;
  failure: PortalFailure | 'unlistedHost' | null;
}

export interface PortalBrowserController extends Omit<PageState, 'failure'> {
  session: PortalSession;
  /** The listed portal that is on display, if any. */
  currentPortalId: PortalId | undefined;
  /** What covers the page. A page that has loaded stays readable when the connection drops. */
  failure: PageState['failure'] | 'offline';
  isOnline: boolean;
  isSlow: boolean;
  webViewProps: Omit<PortalWebViewProps, 'onDownload'>;
  goBack(): void;
  reload(): void;
  /** Opens the start page in a new web view. Cookies are kept. */
  restart(): void;
}

function createStartState(url: string): Omit<PageState, 'webViewKey' | 'navigatedAt'> {
  return { url, canGoBack: false, progress: 0, loadCount: 0, failure: null };
}

/** The state of one `<PortalBrowser>`. The options must not change while mounted. */
export function usePortalBrowser({
  portalId,
  initialUrl = PORTAL_URLS[portalId],
  allowsPayment = false,
}: PortalBrowserOptions): PortalBrowserController {
  const { session, webViewRef, documentStartScript } = usePortalSession(portalId);
  useRecognitionPause();
  const openExternalUrl = useOpenExternalUrl();
  const { clock } = usePorts();
  const isOnline = useIsOnline();
  const [page, setPage] = useState<PageState>({
    ...createStartState(initialUrl),
    webViewKey: 0,
    navigatedAt: clock.now(),
  });
  const updatePage = (changes: Partial<PageState>): void =>
    setPage(current => ({ ...current, ...changes }));

  const [isSlow, setIsSlow] = useState(false);
  const isLoading = page.progress < 1;
  useEffect(() => {
    setIsSlow(false);
    if (!isLoading) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_LOAD_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, [isLoading, page.webViewKey]);

  // A failure while offline says nothing about the portal, so its start page opens on reconnection.
  useEffect(() => {
    if (isOnline || !page.failure) return;
    session.handleUnload();
    setPage(current => ({ ...current, ...createStartState(initialUrl) }));
  }, [isOnline, page.failure, session, initialUrl]);

  const handleNavigate = (navigation: PortalNavigation): void => {
    session.handleNavigation(navigation.url);
    updatePage({ ...navigation, navigatedAt: clock.now() });
    if (decideNavigation(navigation.url, allowsPayment) !== 'allow') {
      webViewRef.current?.stopLoading();
      updatePage({ failure: 'unlistedHost' });
    }
  };

  const webViewProps: PortalBrowserController['webViewProps'] = {
    ref: webViewRef,
    initialUrl,
    documentStartScript,
    shouldNavigate: url => {
      const decision = decideNavigation(url, allowsPayment);
      if (decision === 'external') void openExternalUrl(url);
      return decision === 'allow';
    },
    onNavigate: handleNavigate,
    onLoad: navigation => {
      handleNavigate(navigation);
      session.handleLoad(navigation.url);
      setPage(current => ({ ...current, progress: 1, loadCount: current.loadCount + 1 }));
    },
    onProgress: progress => updatePage({ progress }),
    onMessage: (data, senderUrl) => session.handleMessage(data, senderUrl),
    onFailure: failure => {
      session.handleFailure();
      updatePage({ failure });
    },
  };

  const hasUsablePage = page.loadCount > 0 && page.failure === null;
  const currentPortalId = findPortalByUrl(page.url);
  return {
    ...page,
    session,
    currentPortalId: currentPortalId === findPortalByUrl(initialUrl) ? portalId : currentPortalId,
    failure: isOnline || hasUsablePage ? page.failure : 'offline',
    isOnline,
    isSlow,
    webViewProps,
    goBack: () => {
      updatePage({ failure: null });
      webViewRef.current?.goBack();
    },
    reload: () => {
      session.handleUnload();
      updatePage({ progress: 0, failure: null });
      webViewRef.current?.reload();
    },
    restart: () => {
      session.handleUnload();
      updatePage({ ...createStartState(initialUrl), webViewKey: page.webViewKey + 1 });
    },
  };
}
