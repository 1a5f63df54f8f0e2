import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/i18n/getErrorMessage';

/** Returns a function that explains any thrown value in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { i18n } = useTranslation();
  return useCallback(error => getErrorMessage(i18n, error), [i18n]);
}
