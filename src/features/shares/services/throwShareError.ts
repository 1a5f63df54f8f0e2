import { AppError } from '@/domain/AppError';

/** The archive's own messages speak of ZIP files, which the recipient of a share never sees. */
export function throwShareError(error: unknown): never {
  if (!(error instanceof AppError) || !error.kind.startsWith('archive')) throw error;
  throw new AppError(
    error.kind === 'archiveTooNew' ? 'shareTooNew' : 'shareInvalid',
    error.message,
  );
}
