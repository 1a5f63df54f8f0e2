import { AppError } from '@/domain/AppError';
import { deserializeError, serializeError } from '@/domain/serializeError';
import type {
  HostMessage,
  HostRequest,
  HostResponses,
  WorkerMessage,
} from '@contracts/documentWorker/messages';
import type { DocumentOperations, OperationName } from '@contracts/documentWorker/operations';

import type { HandlerLoaders, JobContext } from './JobContext';
import { type AskHost, JobFiles } from './JobFiles';
import { ResourceCache } from './ResourceCache';

const MIN_PROGRESS_STEP = 0.01;
/** Each report crosses the bridge and renders a screen, and each pause costs a task. */
const MIN_REPORT_INTERVAL_MS = 50;
/** The magic number and version of an empty module. */
const EMPTY_WASM_MODULE = new Uint8Array([0x00, 0x61, 0x73, 0x6d, 0x01, 0x00, 0x00, 0x00]);

type AnyHandler = (input: unknown, context: JobContext) => Promise<unknown>;

function canRunWebAssembly(): boolean {
  return typeof WebAssembly === 'object' && WebAssembly.validate(EMPTY_WASM_MODULE);
}

/** Uses a message channel because timers are throttled in a hidden view. */
function yieldToEventLoop(): Promise<unknown> {
  return new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}

function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError('cancelled', 'The job was cancelled.');
}

/** The worker's side of the protocol. */
export class JobRunner {
  private readonly resources = new ResourceCache();
  private readonly pendingRequests = new Map<
    number,
    { resolve(value: unknown): void; reject(error: AppError): void }
  >();
  private requestCount = 0;
  private controller?: AbortController;

  constructor(
    private readonly handlerLoaders: HandlerLoaders<DocumentOperations>,
    private readonly send: (message: WorkerMessage) => void,
  ) {}

  receive(message: HostMessage): void {
    switch (message.type) {
      case 'probe':
        return this.send({ type: 'ready', hasWebAssembly: canRunWebAssembly() });
      case 'start':
        return void this.runJob(message.operation, message.input);
      case 'cancel':
        return this.controller?.abort();
      case 'response':
        return this.pendingRequests.get(message.requestId)?.resolve(message.value);
      case 'rejection':
        return this.pendingRequests.get(message.requestId)?.reject(deserializeError(message.error));
    }
  }

  private async runJob(operation: OperationName, input: unknown): Promise<void> {
    const controller = new AbortController();
    this.controller = controller;
    this.resources.cancelRelease();
    try {
      const handler = (await this.handlerLoaders[operation]()) as AnyHandler;
      const output = await handler(input, this.createContext(controller.signal));
      this.send({ type: 'result', output });
    } catch (error) {
      this.send({ type: 'failure', error: serializeError(error) });
    }
    // Stops the job's threads, and any concurrent step of a failed job.
    controller.abort();
    this.resources.scheduleRelease();
  }

  private createContext(signal: AbortSignal): JobContext {
    let reportedFraction = 0;
    let nextReportMs = 0;
    const askHost: AskHost = request => this.askHost(request, signal);
    const files = new JobFiles(askHost);
    return {
      signal,
      locateFile: path => files.locateFile(path),
      readFile: path => files.readFile(path),
      writeOutput: (fileName, content) => files.writeOutput(fileName, [content].flat()),
      getResource: resource => this.resources.getResource(resource),
      reportProgress: async fraction => {
        throwIfAborted(signal);
        if (performance.now() < nextReportMs) return;
        if (fraction >= reportedFraction + MIN_PROGRESS_STEP) {
          reportedFraction = fraction;
          this.send({ type: 'progress', fraction });
        }
        await yieldToEventLoop();
        // The first fraction above zero is never held back.
        if (reportedFraction > 0) nextReportMs = performance.now() + MIN_REPORT_INTERVAL_MS;
        throwIfAborted(signal);
      },
    };
  }

  private async askHost<Request extends HostRequest>(
    request: Request,
    signal: AbortSignal,
  ): Promise<HostResponses[Request['action']]> {
    throwIfAborted(signal);
    const requestId = ++this.requestCount;
    try {
      const value = await new Promise((resolve, reject) => {
        this.pendingRequests.set(requestId, { resolve, reject });
        this.send({ type: 'request', requestId, request });
      });
      return value as HostResponses[Request['action']];
    } finally {
      this.pendingRequests.delete(requestId);
    }
  }
}
