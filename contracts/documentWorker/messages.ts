import type { OperationName } from './operations';

export interface SerializedError {
  kind: string;
  message: string;
  details: Record<string, string | number>;
}

export interface FileLocation {
  uri: string;
  sizeBytes: number;
}

export interface FileRange {
  path: string;
  offset: number;
  byteCount: number;
}

/** What a running job asks of the host. Only a few wait at a time, which limits memory in flight. */
export type HostRequest =
  | { action: 'locateFile'; path: string }
  | { action: 'appendChunk'; fileName: string; base64: string }
  | { action: 'appendRanges'; fileName: string; ranges: FileRange[] };

export interface HostResponses {
  locateFile: FileLocation;
  /** The path of the output file. */
  appendChunk: string;
  appendRanges: string;
}

/** App to worker. Only one job runs at a time, so no message carries a job identifier. */
export type HostMessage =
  | { type: 'probe' }
  | { type: 'start'; operation: OperationName; input: unknown }
  | { type: 'cancel' }
  | { type: 'response'; requestId: number; value: unknown }
  | { type: 'rejection'; requestId: number; error: SerializedError };

/** Worker to app. Every `start` is answered by exactly one `result` or `failure`. */
export type WorkerMessage =
  | { type: 'ready'; hasWebAssembly: boolean }
  | { type: 'progress'; fraction: number }
  | { type: 'request'; requestId: number; request: HostRequest }
  | { type: 'result'; output: unknown }
  | { type: 'failure'; error: SerializedError };
