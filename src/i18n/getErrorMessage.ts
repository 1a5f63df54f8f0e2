import type { i18n } from 'i18next';

import { AppError } from '@/domain/AppError';
import { MediaStoreError } from '@contracts/mediaStore';

import * as en from './en';

const SQLITE_FULL_MESSAGE = 'database or disk is full';

/** drizzle wraps the driver's error, so a full disk is found along the chain of causes. */
function isDatabaseFull(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    error.message.includes(SQLITE_FULL_MESSAGE) ||
    isDatabaseFull((error as { cause?: unknown }).cause)
  );
}

/** Looks `AppError.kind` up in the `errors` object of every namespace. */
export function getErrorMessage(instance: i18n, error: unknown): string {
  if (error instanceof MediaStoreError) return getErrorMessage(instance, error.cause);
  if (isDatabaseFull(error)) return instance.t('errors.storageFull');
  const fallback = instance.t('errors.unknown');
  if (!(error instanceof AppError)) return fallback;
  const keys = Object.keys(en).map(namespace => `${namespace}:errors.${error.kind}`);
  return instance.t(keys as never, { replace: error.details, defaultValue: fallback });
}
