import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';

import { type Services, ServicesContext } from '@/modules/services';
import { usePorts } from '@/ports/PortsContext';

import { FailureScreen } from './FailureScreen';

interface StartupGateProps {
  getServices: () => Promise<Services>;
  children: ReactNode;
}

/** Renders its children once the database is open, inside the app's error boundary. */
export function StartupGate(props: StartupGateProps): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={FailureScreen}>
      <ServicesProvider {...props} />
    </ErrorBoundary>
  );
}

function ServicesProvider({ getServices, children }: StartupGateProps): ReactElement | null {
  const { hideSplash } = usePorts();
  const { showBoundary } = useErrorBoundary();
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => {
    void getServices().then(setServices, showBoundary).then(hideSplash);
  }, [getServices, hideSplash, showBoundary]);
  return services && <ServicesContext value={services}>{children}</ServicesContext>;
}
