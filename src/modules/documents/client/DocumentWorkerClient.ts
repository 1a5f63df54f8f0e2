import { AppError } from '@/domain/AppError';
import type { DocumentWorker, JobOptions } from '@/ports/documents';
import type { FileSystem } from '@/ports/files';
import type { FileRange, HostRequest } from '@contracts/documentWorker/messages';
import type {
  OperationInput,
  OperationName,
  OperationOutput,
} from '@contracts/documentWorker/operations';
import { BYTES_PER_MB } from '@contracts/limits';

import type { ConnectWorker } from './transport';
import { WorkerSession } from './WorkerSession';

/** WebAssembly memory never shrinks, so an unused page is closed to give it back. */
export const IDLE_TIMEOUT_MS = 120_000;
/** A job that read more than this leaves the page large, so the next job gets a new one. */
const LARGE_INPUT_BYTES = 25 * BYTES_PER_MB;
/** These come in series, and keep their document open from one job to the next. */
const PAGE_OPERATIONS: OperationName[] = ['read-info', 'render-page', 'recognize-page'];

export interface ClientPorts {
  files: Pick<FileSystem, 'remove' | 'getSize' | 'getUri'>;
  /** Like `FileSystem.append`. A phone writes base64 natively, without decoding it in JavaScript. */
  appendBase64(path: string, base64: string): Promise<void>;
  /** Appends parts of other files, in order. A phone copies them natively. */
  appendRanges(path: string, ranges: FileRange[]): Promise<void>;
  createUuid(): string;
}

interface Job {
  operation: OperationName;
  input: unknown;
  options: JobOptions;
  inputBytes: number;
  state: 'active' | 'interrupted' | 'cancelled';
  resolve(output: unknown): void;
  reject(error: unknown): void;
}

/** Schedules jobs on a worker page that is loaded on demand, over any transport. */
export class DocumentWorkerClient implements DocumentWorker {
  private queue: Job[] = [];
  private runningJob?: Job;
  private session?: WorkerSession;
  private idleTimeout?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly connect: ConnectWorker,
    private readonly ports: ClientPorts,
  ) {}

  async run<Name extends OperationName>(
    operation: Name,
    input: OperationInput<Name>,
    options: JobOptions = {},
  ): Promise<OperationOutput<Name>> {
    const { signal } = options;
    if (signal?.aborted) throw new AppError('cancelled', `Job "${operation}" was cancelled.`);
    let cancelJob = () => {};
    try {
      const output = await new Promise((resolve, reject) => {
        const job: Job = {
          operation,
          input,
          options,
          inputBytes: 0,
          state: 'active',
          resolve,
          reject,
        };
        cancelJob = () => this.cancelJob(job);
        signal?.addEventListener('abort', cancelJob);
        this.enqueueJob(job);
      });
      return output as OperationOutput<Name>;
    } finally {
      signal?.removeEventListener('abort', cancelJob);
    }
  }

  /** Cancels every job and unloads the page. A later job loads it again. */
  close(): void {
    this.queue.forEach(job => this.cancelJob(job));
    if (this.runningJob) this.cancelJob(this.runningJob);
    clearTimeout(this.idleTimeout);
    this.session?.close();
  }

  private enqueueJob(job: Job): void {
    this.queue.push(job);
    const { runningJob } = this;
    if (!runningJob) {
      void this.drainQueue();
    } else if (
      runningJob.options.isBackground &&
      runningJob.state === 'active' &&
      !job.options.isBackground
    ) {
      runningJob.state = 'interrupted';
      this.session?.cancelJob();
    }
  }

  private cancelJob(job: Job): void {
    job.state = 'cancelled';
    job.reject(new AppError('cancelled', `Job "${job.operation}" was cancelled.`));
    this.queue = this.queue.filter(queuedJob => queuedJob !== job);
    if (job === this.runningJob) this.session?.cancelJob();
  }

  private takeNextJob(): Job | undefined {
    const nextJob = this.queue.find(job => !job.options.isBackground) ?? this.queue[0];
    this.queue = this.queue.filter(job => job !== nextJob);
    return nextJob;
  }

  private async drainQueue(): Promise<void> {
    clearTimeout(this.idleTimeout);
    while ((this.runningJob = this.takeNextJob())) {
      const job = this.runningJob;
      await this.executeJob(job);
      if (job.inputBytes > LARGE_INPUT_BYTES && !PAGE_OPERATIONS.includes(job.operation)) {
        this.session?.close();
      }
    }
    if (this.session?.isClosed === false) {
      this.idleTimeout = setTimeout(() => this.close(), IDLE_TIMEOUT_MS);
    }
  }

  private async executeJob(job: Job): Promise<void> {
    if (!this.session || this.session.isClosed) this.session = new WorkerSession(this.connect);
    const outputDirectory = `tmp/documents/${this.ports.createUuid()}`;
    try {
      const output = await this.session.runJob(job.operation, job.input, {
        onProgress: fraction => job.state === 'active' && job.options.onProgress?.(fraction),
        onRequest: request => this.handleRequest(job, request, outputDirectory),
      });
      if (job.state === 'cancelled') await this.removeOutputs(outputDirectory);
      else job.resolve(output);
    } catch (error) {
      await this.removeOutputs(outputDirectory);
      if (job.state === 'interrupted') {
        job.state = 'active';
        this.queue.unshift(job);
      } else {
        job.reject(error);
      }
    }
  }

  private async handleRequest(
    job: Job,
    request: HostRequest,
    outputDirectory: string,
  ): Promise<unknown> {
    const { files, appendBase64, appendRanges } = this.ports;
    if (request.action === 'locateFile') {
      const sizeBytes = await files.getSize(request.path);
      job.inputBytes += sizeBytes;
      return { uri: files.getUri(request.path), sizeBytes };
    }
    const path = `${outputDirectory}/${request.fileName}`;
    if (request.action === 'appendChunk') await appendBase64(path, request.base64);
    else await appendRanges(path, request.ranges);
    return path;
  }

  private async removeOutputs(outputDirectory: string): Promise<void> {
    // A failure must not stop the queue. Whatever remains is swept at the next launch.
    await this.ports.files.remove(outputDirectory).catch(() => undefined);
  }
}
