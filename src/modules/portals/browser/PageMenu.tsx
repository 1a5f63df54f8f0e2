import ExternalLink from 'lucide-react-native/icons/external-link';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui';
import { pageLayoutScript } from '@contracts/portalScripts/browser';

import { useOpenExternalUrl } from './useOpenExternalUrl';
import type { PortalBrowserController } from './usePortalBrowser';

const ZOOM_STEP = 0.25;
const MIN_ZOOM = 0.5;
const MAX_ZOOM = 2;

interface PageMenuProps {
  browser: PortalBrowserController;
  isVisible: boolean;
  onClose: () => void;
}

/** Holds the zoom and the desktop layout, and applies them to every page that loads. */
export function PageMenu({ browser, isVisible, onClose }: PageMenuProps): ReactElement {
  const { t } = useTranslation('records');
  const openExternalUrl = useOpenExternalUrl();
  const [zoom, setZoom] = useState(1);
  const [isDesktop, setIsDesktop] = useState(false);
  const { session, currentPortalId: portalId, loadCount } = browser;
  useEffect(() => {
    if (loadCount === 0 || !portalId) return;
    // It fails only when the page has gone, and the next page's load runs it again.
    session.run(pageLayoutScript, { zoom, isDesktop }, { portalId }).catch(() => undefined);
  }, [session, portalId, loadCount, zoom, isDesktop]);

  return (
    <ActionSheet
      isVisible={isVisible}
      title={t('browser.menu')}
      onClose={onClose}
      actions={[
        {
          icon: ZoomIn,
          label: t('browser.zoomIn'),
          isDisabled: !portalId || zoom >= MAX_ZOOM,
          onPress: () => setZoom(zoom + ZOOM_STEP),
        },
        {
          icon: ZoomOut,
          label: t('browser.zoomOut'),
          isDisabled: !portalId || zoom <= MIN_ZOOM,
          onPress: () => setZoom(zoom - ZOOM_STEP),
        },
        {
          icon: isDesktop ? Smartphone : Monitor,
          label: t(isDesktop ? 'browser.phoneLayout' : 'browser.desktopLayout'),
          isDisabled: !portalId,
          onPress: () => setIsDesktop(!isDesktop),
        },
        {
          icon: ExternalLink,
          label: t('browser.openInBrowser'),
          onPress: () => void openExternalUrl(browser.url),
        },
      ]}
    />
  );
}
