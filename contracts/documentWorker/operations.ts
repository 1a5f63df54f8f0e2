import type { CoreOperations } from './coreOperations';
import type { GeoOperations } from './geoOperations';
import type { PdfToolOperations } from './pdfToolOperations';
import type { QrOperations } from './qrOperations';
import type { ScanOperations } from './scanOperations';

/** Every operation by name, with its JSON input and output. */
export type DocumentOperations = CoreOperations &
  GeoOperations &
  PdfToolOperations &
  QrOperations &
  ScanOperations;

export type OperationName = keyof DocumentOperations;
export type OperationInput<Name extends OperationName> = DocumentOperations[Name]['input'];
export type OperationOutput<Name extends OperationName> = DocumentOperations[Name]['output'];
