import { type RefObject, useEffect, useRef, useState } from 'react';

import type { PortalId } from '@/domain/portals/portalList';
import type { PortalWebViewHandle } from '@/ports/portals';
import { usePorts } from '@/ports/PortsContext';

import { PortalSession } from './PortalSession';

/** `portalId` must not change while mounted. Unmounting fails the pending calls. */
export function usePortalSession(portalId: PortalId): {
  session: PortalSession;
  webViewRef: RefObject<PortalWebViewHandle | null>;
  documentStartScript: string | undefined;
} {
  const { loadPortalScript, createUuid } = usePorts();
  const webViewRef = useRef<PortalWebViewHandle>(null);
  const [documentStartScript, setDocumentStartScript] = useState<string>();
  const [session] = useState(() => {
    const inject = (source: string): void => webViewRef.current?.inject(source);
    return new PortalSession(portalId, {
      inject,
      setDocumentStartScript,
      loadPortalScript,
      createUuid,
    });
  });
  useEffect(() => () => session.handleFailure(), [session]);
  return { session, webViewRef, documentStartScript };
}
