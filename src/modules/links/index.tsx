import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { Linking } from 'react-native';

import { useLatest } from '@/hooks/useLatest';

/** An object, so that the same URL opened twice is two values. */
interface IncomingLink {
  url: string;
}

const IncomingLinkContext = createContext<IncomingLink | null>(null);

/** Holds the latest link for handlers that mount later, after the lock or onboarding. */
export function IncomingLinkProvider({ children }: { children: ReactNode }): ReactElement {
  const [link, setLink] = useState<IncomingLink | null>(null);
  useEffect(() => {
    void Linking.getInitialURL().then(url => url && setLink(laterLink => laterLink ?? { url }));
    const subscription = Linking.addEventListener('url', ({ url }) => setLink({ url }));
    return () => subscription.remove();
  }, []);
  return <IncomingLinkContext value={link}>{children}</IncomingLinkContext>;
}

/** Calls `onLink` for the latest link that arrived before mounting, and for each later one. */
export function useIncomingLink(onLink: (url: string) => void): void {
  const link = useContext(IncomingLinkContext);
  const onLinkRef = useLatest(onLink);
  useEffect(() => {
    if (link) onLinkRef.current(link.url);
  }, [link, onLinkRef]);
}
