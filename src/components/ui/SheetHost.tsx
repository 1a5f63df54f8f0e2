import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';

import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';

import { Column } from './Stack';

const OpenSheetCountContext = createContext<(change: (count: number) => number) => void>(
  () => undefined,
);

/** Renders sheets above its children, and keeps a screen reader out of those while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <Column
          isFlexible
          collapsable={false}
          aria-hidden={isScreenReaderEnabled && openSheetCount > 0}
        >
          {children}
        </Column>
      </PortalProvider>
    </OpenSheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useOpenSheetRegistration(): void {
  const setOpenSheetCount = useContext(OpenSheetCountContext);
  useEffect(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [setOpenSheetCount]);
}
