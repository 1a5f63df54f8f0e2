import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorKind } from '@/domain/AppError';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { StateView } from './ui';

interface ErrorViewProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorView({ error, onRetry }: ErrorViewProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (hasErrorKind(error, 'itemMissing')) {
    return <StateView icon={Trash} title={getErrorMessage(error)} />;
  }
  return (
    <StateView
      icon={CircleAlert}
      tone="danger"
      title={t('errorTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
