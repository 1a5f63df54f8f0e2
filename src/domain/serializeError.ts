import type { SerializedError } from '@contracts/documentWorker/messages';

import { AppError } from './AppError';

/** Prepares an error for the JSON bridge between the app and the document worker. */
export function serializeError(error: unknown): SerializedError {
  return error instanceof AppError
    ? { kind: error.kind, message: error.message, details: error.details }
    : { kind: 'documentFailed', message: String(error), details: {} };
}

export function deserializeError({ kind, message, details }: SerializedError): AppError {
  return new AppError(kind, message, details);
}
