import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView } from '@/components/ErrorView';
import { StateView } from '@/components/ui';
import { hasErrorKind } from '@/domain/AppError';
import { useErrorMessage } from '@/hooks/useErrorMessage';

/** Faults of the file itself, which no retry can change. */
const FILE_ERROR_KINDS = [
  'pdfEmpty',
  'pdfWrongFormat',
  'pdfTruncated',
  'pdfDamaged',
  'pdfTooLarge',
  'pdfTooManyPages',
];

interface PdfErrorViewProps {
  error: unknown;
  onRetry: () => void;
}

export function PdfErrorView({ error, onRetry }: PdfErrorViewProps): ReactElement {
  const { t } = useTranslation('documents');
  const getErrorMessage = useErrorMessage();
  return FILE_ERROR_KINDS.some(kind => hasErrorKind(error, kind)) ? (
    <StateView
      icon={FileX}
      tone="danger"
      title={t('unreadable')}
      message={getErrorMessage(error)}
    />
  ) : (
    <ErrorView error={error} onRetry={onRetry} />
  );
}
