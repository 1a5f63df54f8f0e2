import type { OutputFile } from '@contracts/documentWorker/files';
import type { FileLocation } from '@contracts/documentWorker/messages';

/** Something costly that jobs share, such as a WebAssembly instance. */
export interface Resource<Value> {
  load(): Promise<Value>;
  /** If defined, it is called once no job has run for a while, and the next use loads again. */
  release?(value: Value): unknown;
}

/** The only way in which an operation reaches the outside. */
export interface JobContext {
  /** Aborted when the job is cancelled, is interrupted or has ended. */
  signal: AbortSignal;
  locateFile(path: string): Promise<FileLocation>;
  /** Do not change the bytes: an output that holds a view of them takes it from the file. */
  readFile(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /** `fileName` must be unique within the job. `content` may come in consecutive segments. */
  writeOutput(fileName: string, content: Uint8Array | Uint8Array[]): Promise<OutputFile>;
  /** Reports a fraction from 0 to 1, lets messages arrive, and throws if the job was cancelled. */
  reportProgress(fraction: number): Promise<void>;
  getResource<Value>(resource: Resource<Value>): Promise<Value>;
}

export type Handler<Operation> = Operation extends { input: infer Input; output: infer Output }
  ? (input: Input, context: JobContext) => Promise<Output>
  : never;

/** Each loader uses `import()`, so that a library is evaluated only when a job needs it. */
export type HandlerLoaders<Operations> = {
  [Name in keyof Operations]: () => Promise<Handler<Operations[Name]>>;
};
