import { AppError } from '@/domain/AppError';
import { BYTES_PER_MB, MAX_PDF_BYTES } from '@contracts/limits';

/** The app could not open a larger result. */
export function checkOutputSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_PDF_BYTES) return;
  throw new AppError(
    'pdfOutputTooLarge',
    `The output of ${sizeBytes} bytes exceeds ${MAX_PDF_BYTES}.`,
    {
      maxMegabytes: MAX_PDF_BYTES / BYTES_PER_MB,
    },
  );
}
