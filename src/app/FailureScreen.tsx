import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView } from '@/components/ErrorView';
import { Screen } from '@/components/ui';

interface FailureScreenProps {
  error: unknown;
  resetErrorBoundary: () => void;
}

/** Shown in place of the whole app when start-up or rendering fails. */
export function FailureScreen({ error, resetErrorBoundary }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')}>
      <ErrorView error={error} onRetry={resetErrorBoundary} />
    </Screen>
  );
}
