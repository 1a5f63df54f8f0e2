import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmContext, type ConfirmOptions } from '@/hooks/useConfirm';
import { useIsContentCovered } from '@/hooks/useIsContentCovered';
import { usePorts } from '@/ports/PortsContext';
import { useTheme } from '@/theme';

interface ConfirmRequest extends ConfirmOptions {
  isOpen: boolean;
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmHost({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { ConfirmDialog } = usePorts();
  const { colors } = useTheme();
  const isContentCovered = useIsContentCovered();
  // A closed request is kept, so that its text stays in the dialog while that fades out.
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const requestConfirmation = useCallback(
    (options: ConfirmOptions) =>
      new Promise<boolean>(resolve => setRequest({ ...options, isOpen: true, resolve })),
    [],
  );
  const closeRequest = (openRequest: ConfirmRequest, isConfirmed: boolean): void => {
    setRequest({ ...openRequest, isOpen: false });
    openRequest.resolve(isConfirmed);
  };

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <ConfirmDialog
          isVisible={request.isOpen && !isContentCovered}
          title={request.title}
          message={request.message}
          confirmLabel={request.confirmLabel}
          cancelLabel={request.cancelLabel ?? t('cancel')}
          isDestructive={request.isDestructive ?? false}
          colors={colors}
          onConfirm={() => closeRequest(request, true)}
          onCancel={() => closeRequest(request, false)}
        />
      )}
    </ConfirmContext>
  );
}
