import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ProgressBar, Sheet } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import type { FileImport } from '../hooks/useFileImport';

/** Shows an import's progress, then each file that failed with its cause. */
export function ImportSheet({ fileImport }: { fileImport: FileImport }): ReactElement {
  const { t } = useTranslation(['work', 'common']);
  const getErrorMessage = useErrorMessage();
  const { progress, failures, close } = fileImport;
  const title = progress ? t('imports.running', progress) : t('imports.failedTitle');
  return (
    <Sheet
      isVisible={progress !== null || failures.length > 0}
      title={title}
      onClose={close}
      isPersistent
    >
      {progress && (
        <ProgressBar label={title} fraction={(progress.current - 0.5) / progress.total} />
      )}
      {failures.map(({ fileName, error }, failureIndex) => (
        <Banner
          key={failureIndex}
          tone="danger"
          title={fileName}
          message={getErrorMessage(error)}
        />
      ))}
      <Button
        variant="secondary"
        label={t(progress ? 'common:cancel' : 'common:done')}
        onPress={close}
      />
    </Sheet>
  );
}
