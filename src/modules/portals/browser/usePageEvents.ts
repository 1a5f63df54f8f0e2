import { useEffect } from 'react';

import { useLatest } from '@/hooks/useLatest';
import { type PageEvent, pageEventSchema } from '@contracts/portalScripts/browser';

import type { PortalSession } from '../PortalSession';

export function usePageEvents(session: PortalSession, onEvent: (event: PageEvent) => void): void {
  const onEventRef = useLatest(onEvent);
  useEffect(
    () =>
      session.subscribeToPageEvents(value => {
        const event = pageEventSchema.safeParse(value);
        if (event.success) onEventRef.current(event.data);
      }),
    [session, onEventRef],
  );
}
