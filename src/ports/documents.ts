import type { ComponentType } from 'react';

import type {
  OperationInput,
  OperationName,
  OperationOutput,
} from '@contracts/documentWorker/operations';

export interface JobOptions {
  /** Aborting rejects the job with an `AppError` of kind `cancelled` and removes its outputs. */
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** A background job yields to any other job, then starts again from its beginning. */
  isBackground?: boolean;
}

export interface DocumentWorker {
  /** Queues one job. Jobs run one at a time and fail with an `AppError`. */
  run<Name extends OperationName>(
    operation: Name,
    input: OperationInput<Name>,
    options?: JobOptions,
  ): Promise<OperationOutput<Name>>;
}

export interface DocumentPorts {
  documentWorker: DocumentWorker;
  /** Mounted once, at the root. It holds the worker's hidden view while jobs need it. */
  DocumentWorkerHost: ComponentType;
}
