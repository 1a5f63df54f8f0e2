import { useEffect, useState } from 'react';

import { hasErrorKind } from '@/domain/AppError';
import { useLatest } from '@/hooks/useLatest';
import type { PortalBrowserController } from '@/modules/portals';
import type { LookupOutcome, LookupProgress } from '@contracts/portalScripts/lookups';

import type { LookupQuery } from '../services/queries';
import type { RunLookup } from '../services/runLookups';
import { useRecentLookups } from './useRecentLookups';

export interface Assistance {
  progress: LookupProgress;
  /** Null while the script runs. */
  outcome: LookupOutcome | null;
  /** Hands the page over to the user. */
  stop(): void;
}

const FIRST_PROGRESS: LookupProgress = { step: 'portal', blocker: null };

/**
 * Runs `query` on the browser's page, again for each new `query` object and after a restart.
 * Losing the connection ends the run, so that nothing is queued.
 */
export function useAssistance<Query extends LookupQuery>(
  browser: PortalBrowserController,
  query: Query | null,
  runLookup: RunLookup<Query>,
): Assistance {
  const { session, webViewKey, isOnline } = browser;
  const addRecentLookup = useLatest(useRecentLookups().add);
  const [progress, setProgress] = useState(FIRST_PROGRESS);
  const [outcome, setOutcome] = useState<LookupOutcome | null>(null);
  const [activeController, setActiveController] = useState<AbortController>();

  useEffect(() => {
    if (!query) return;
    const controller = new AbortController();
    let isCurrent = true;
    setActiveController(controller);
    setProgress(FIRST_PROGRESS);
    setOutcome(null);
    addRecentLookup.current(query);
    void runLookup(session, query, { signal: controller.signal, onEvent: setProgress })
      // Whatever went wrong, the page is the user's from here; a load failure has its own view.
      .catch((error): LookupOutcome =>
        hasErrorKind(error, 'portalScriptFailed') ? 'stopped' : 'manual',
      )
      .then(result => isCurrent && setOutcome(result));
    return () => {
      isCurrent = false;
      controller.abort();
    };
  }, [session, webViewKey, query, runLookup, addRecentLookup]);

  useEffect(() => {
    if (!isOnline) activeController?.abort();
  }, [isOnline, activeController]);

  return { progress, outcome, stop: () => activeController?.abort() };
}
