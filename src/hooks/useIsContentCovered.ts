import { createContext, useContext } from 'react';

export const IsContentCoveredContext = createContext(false);

/** True while the lock screen is shown. Native dialogs float above it, so they must hide. */
export function useIsContentCovered(): boolean {
  return useContext(IsContentCoveredContext);
}
