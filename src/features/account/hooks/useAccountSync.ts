import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToast } from '@/hooks/useToast';
import { isSessionEnded, useAccount, useAccountRefresh } from '@/modules/account';

/** Renews the cached account at launch, on reconnecting and on return to the app. */
export function useAccountSync(): void {
  const isSignedIn = Boolean(useAccount().data);
  const isOnline = useIsOnline();
  const { mutate: refresh, error } = useAccountRefresh();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  useEffect(() => {
    if (!isSignedIn || !isOnline) return;
    refresh();
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && refresh(),
    );
    return () => subscription.remove();
  }, [isSignedIn, isOnline, refresh]);

  // Any other failure leaves the cached account in use, so it needs no message.
  useEffect(() => {
    if (isSessionEnded(error)) showToast({ message: getErrorMessage(error), isError: true });
  }, [error, getErrorMessage, showToast]);
}
