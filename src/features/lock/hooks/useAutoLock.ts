import { useCallback, useEffect, useState } from 'react';
import { AppState, Keyboard } from 'react-native';

import { usePorts } from '@/ports/PortsContext';

const AWAY_TIMEOUT_MS = 60_000;

export interface AutoLock {
  isLocked: boolean;
  /** False until the first unlock after a launch. */
  hasUnlocked: boolean;
  /** In the background, with the decision to lock still to come. */
  isAway: boolean;
  unlock: () => void;
}

/** Locks at launch and after a minute away. Turning the lock on does not itself lock. */
export function useAutoLock(isEnabled: boolean): AutoLock {
  const { clock } = usePorts();
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [hasUnlocked, setHasUnlocked] = useState(!isEnabled);
  const [isAway, setIsAway] = useState(false);

  useEffect(() => {
    if (!isEnabled) return;
    let leftAtMs: number | null = null;
    const subscription = AppState.addEventListener('change', appState => {
      const nowMs = clock.now().getTime();
      if (appState === 'background') {
        leftAtMs ??= nowMs;
        setIsAway(true);
      } else if (appState === 'active' && leftAtMs !== null) {
        // A negative duration means that the clock was set back.
        if (nowMs - leftAtMs >= AWAY_TIMEOUT_MS || nowMs < leftAtMs) {
          Keyboard.dismiss();
          setIsLocked(true);
        }
        leftAtMs = null;
        setIsAway(false);
      }
    });
    return () => {
      subscription.remove();
      setIsAway(false);
    };
  }, [clock, isEnabled]);

  const unlock = useCallback(() => {
    setIsLocked(false);
    setHasUnlocked(true);
  }, []);
  return { isLocked, hasUnlocked, isAway, unlock };
}
