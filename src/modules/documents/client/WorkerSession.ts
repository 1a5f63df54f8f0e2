import { AppError } from '@/domain/AppError';
import { deserializeError, serializeError } from '@/domain/serializeError';
import type { HostMessage, HostRequest, WorkerMessage } from '@contracts/documentWorker/messages';
import type { OperationName } from '@contracts/documentWorker/operations';

import type { ConnectWorker, WorkerConnection } from './transport';

export const START_TIMEOUT_MS = 45_000;
export const CANCEL_TIMEOUT_MS = 2_000;

export interface JobHandlers {
  onProgress(fraction: number): void;
  onRequest(request: HostRequest): Promise<unknown>;
}

interface ActiveJob extends JobHandlers {
  start: HostMessage;
  resolve(output: unknown): void;
  reject(error: AppError): void;
}

/** One instance of the worker page, from loading until it is closed or crashes. */
export class WorkerSession {
  private state: 'starting' | 'ready' | 'closed' = 'starting';
  private connection?: WorkerConnection;
  private job?: ActiveJob;
  private lastAnswer = Promise.resolve();
  private timeout?: ReturnType<typeof setTimeout>;

  constructor(connect: ConnectWorker) {
    this.closeAfter(
      START_TIMEOUT_MS,
      new AppError('workerUnavailable', `The worker did not start within ${START_TIMEOUT_MS} ms.`),
    );
    connect({
      onMessage: message => this.receive(JSON.parse(message) as WorkerMessage),
      onCrash: () => this.close(new AppError('workerCrashed', 'The worker page terminated.')),
    }).then(
      connection => this.attach(connection),
      error => this.close(new AppError('workerUnavailable', `The worker did not load: ${error}`)),
    );
  }

  get isClosed(): boolean {
    return this.state === 'closed';
  }

  /** The previous job must have settled. */
  runJob(operation: OperationName, input: unknown, handlers: JobHandlers): Promise<unknown> {
    return new Promise((resolve, reject) => {
      this.job = { ...handlers, start: { type: 'start', operation, input }, resolve, reject };
      if (this.state === 'ready') this.send(this.job.start);
    });
  }

  /** A job inside a long synchronous call cannot stop by itself, so its page is closed. */
  cancelJob(): void {
    if (!this.job) return;
    const error = new AppError('cancelled', 'The job was cancelled.');
    if (this.state === 'ready') {
      this.send({ type: 'cancel' });
      this.closeAfter(CANCEL_TIMEOUT_MS, error);
    } else {
      this.takeJob()?.reject(error);
    }
  }

  close(error: AppError = new AppError('cancelled', 'The worker was closed.')): void {
    if (this.isClosed) return;
    this.state = 'closed';
    clearTimeout(this.timeout);
    this.connection?.close();
    this.takeJob()?.reject(error);
  }

  private attach(connection: WorkerConnection): void {
    this.connection = connection;
    if (this.isClosed) connection.close();
    else this.send({ type: 'probe' });
  }

  private receive(message: WorkerMessage): void {
    if (this.isClosed) return;
    switch (message.type) {
      case 'ready':
        return this.handleReady(message.hasWebAssembly);
      case 'progress':
        return this.job?.onProgress(message.fraction);
      case 'request':
        return this.answerRequest(message.requestId, message.request);
      case 'result':
        clearTimeout(this.timeout);
        return this.takeJob()?.resolve(message.output);
      case 'failure':
        clearTimeout(this.timeout);
        return this.takeJob()?.reject(deserializeError(message.error));
    }
  }

  private handleReady(hasWebAssembly: boolean): void {
    if (!hasWebAssembly) {
      this.close(new AppError('webViewOutdated', 'The web view cannot run WebAssembly.'));
      return;
    }
    clearTimeout(this.timeout);
    this.state = 'ready';
    if (this.job) this.send(this.job.start);
  }

  /** Requests are answered one after another, so that chunks are appended in order. */
  private answerRequest(requestId: number, request: HostRequest): void {
    const { job } = this;
    this.lastAnswer = this.lastAnswer.then(async () => {
      if (!job || job !== this.job) return;
      try {
        this.send({ type: 'response', requestId, value: await job.onRequest(request) });
      } catch (error) {
        this.send({ type: 'rejection', requestId, error: serializeError(error) });
      }
    });
  }

  private takeJob(): ActiveJob | undefined {
    const { job } = this;
    this.job = undefined;
    return job;
  }

  private closeAfter(delayMs: number, error: AppError): void {
    clearTimeout(this.timeout);
    this.timeout = setTimeout(() => this.close(error), delayMs);
  }

  private send(message: HostMessage): void {
    if (!this.isClosed) this.connection?.send(JSON.stringify(message));
  }
}
