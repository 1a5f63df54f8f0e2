import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AppError } from '@/domain/AppError';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { usePorts } from '@/ports/PortsContext';

import { readRemainingLockoutMs, verifyPin } from '../services/pinService';

const COUNTDOWN_INTERVAL_MS = 1000;

export interface PinVerification {
  submitPin: (pin: string) => void;
  /** Asks for the phone's screen lock in place of a forgotten PIN. */
  confirmScreenLock: () => void;
  isBusy: boolean;
  isLockedOut: boolean;
  errorMessage: string | undefined;
}

interface Callbacks {
  onVerified: () => void;
  onScreenLockConfirmed: () => void;
}

export function usePinVerification({
  onVerified,
  onScreenLockConfirmed,
}: Callbacks): PinVerification {
  const { t } = useTranslation('lock');
  const ports = usePorts();
  const getErrorMessage = useErrorMessage();

  const lockout = useQuery({
    queryKey: ['pinLockout'],
    queryFn: () => readRemainingLockoutMs(ports),
    refetchInterval: query => (query.state.data ? COUNTDOWN_INTERVAL_MS : false),
  });
  const verification = useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: (pin: string) => verifyPin(ports, pin),
    onSuccess: async ({ status }) => {
      if (status === 'correct') return onVerified();
      ports.haptics.trigger('warning');
      await lockout.refetch();
    },
  });
  const screenLockPrompt = useMutation({
    mutationFn: async () => {
      if (!(await ports.screenLock.isEnabled())) {
        throw new AppError('screenLockMissing', 'screenLock.isEnabled() resolved to false.');
      }
      if (await ports.screenLock.authenticate(t('resetReason'))) onScreenLockConfirmed();
    },
  });

  const remainingSeconds = Math.ceil((lockout.data ?? 0) / 1000);
  function describeError(): string | undefined {
    const error = verification.error ?? lockout.error;
    if (error) return getErrorMessage(error);
    if (remainingSeconds > 0) return t('wait', { count: remainingSeconds });
    const result = verification.data;
    return result?.status === 'wrong'
      ? t('wrongPin', { count: result.remainingAttemptCount })
      : undefined;
  }

  return {
    submitPin: verification.mutate,
    confirmScreenLock: screenLockPrompt.mutate,
    isBusy: verification.isPending,
    isLockedOut: remainingSeconds > 0,
    errorMessage: describeError(),
  };
}
