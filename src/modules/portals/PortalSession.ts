import { z } from 'zod';

import { AppError } from '@/domain/AppError';
import { findPortalByUrl, PORTAL_URLS, type PortalId } from '@/domain/portals/portalList';
import { getHttpsOrigin } from '@contracts/portalScripts/origins';
import type { PortalScript, ScriptCall, ScriptMessage } from '@contracts/portalScripts/protocol';

import {
  createCallSource,
  createCancelSource,
  createProbeSource,
  createResidentCallSource,
} from './scriptSources';

const messageSchema: z.ZodType<ScriptMessage> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('result'), callId: z.string(), value: z.unknown().optional() }),
  z.object({ type: z.literal('event'), callId: z.string(), value: z.unknown().optional() }),
  z.object({ type: z.literal('error'), callId: z.string(), message: z.string() }),
  z.object({ type: z.literal('unload'), callId: z.string() }),
  z.object({ type: z.literal('missing'), callId: z.string() }),
  z.object({ type: z.literal('pageEvent'), value: z.unknown().optional() }),
]);

function parseMessage(data: string): ScriptMessage | undefined {
  try {
    return messageSchema.parse(JSON.parse(data));
  } catch {
    return undefined;
  }
}

export interface SessionHost {
  inject(source: string): void;
  /** Has the web view evaluate `source` at the start of every later document. */
  setDocumentStartScript(source: string): void;
  loadPortalScript(name: string): Promise<string>;
  createUuid(): string;
}

export interface RunOptions<Event> {
  /** The script runs only on this portal's origin. Defaults to the session's portal. */
  portalId?: PortalId;
  signal?: AbortSignal;
  /** Counts from the call, so it includes the wait for the page to load. */
  timeoutMs?: number;
  onEvent?(event: Event): void;
}

interface PendingCall {
  origin: string | null;
  /** Null once it has been injected. */
  source: string | null;
  /** The whole script, while only a call to its resident copy has been sent. */
  fallbackSource: string | null;
  resolve(value: unknown): void;
  reject(error: Error): void;
  emit(value: unknown): void;
}

/** Runs typed scripts in one web view. Its owner forwards the web view's events to `handle…`. */
export class PortalSession {
  private origin: string | null = null;
  private isListedOrigin = false;
  private isLoaded = false;
  private readonly bundles = new Map<string, string>();
  /** The resident scripts that have been sent since the last load event. */
  private readonly residentNames = new Set<string>();
  private readonly calls = new Map<string, PendingCall>();
  private readonly pageEventListeners = new Set<(value: unknown) => void>();

  constructor(
    private readonly portalId: PortalId,
    private readonly host: SessionHost,
  ) {}

  /**
   * Waits for the page to load, then runs the script. Fails with an `AppError` of kind
   * `portalPageChanged` (the document was replaced or has another origin), `portalUnavailable`
   * (load failure or timeout), `portalScriptFailed` or `cancelled`.
   */
  async run<Input, Output, Event = never>(
    script: PortalScript<Input, Output, Event>,
    input: NoInfer<Input>,
    { portalId = this.portalId, signal, timeoutMs, onEvent }: RunOptions<Event> = {},
  ): Promise<Output> {
    const bundle = await this.loadBundle(script.name);
    const origin = getHttpsOrigin(PORTAL_URLS[portalId]);
    const callId = this.host.createUuid();
    const call: ScriptCall = { callId, origin: String(origin), input: script.input.parse(input) };
    const handleAbort = (): void =>
      this.cancelCall(callId, new AppError('cancelled', `Script ${script.name} was cancelled.`));
    const handleTimeout = (): void =>
      this.cancelCall(
        callId,
        new AppError('portalUnavailable', `Script ${script.name} exceeded ${timeoutMs} ms.`),
      );
    const timer = timeoutMs === undefined ? undefined : setTimeout(handleTimeout, timeoutMs);
    signal?.addEventListener('abort', handleAbort);
    try {
      const value = await new Promise((resolve, reject) => {
        const emit = (event: unknown): void => {
          const parsedEvent = script.event?.safeParse(event);
          if (parsedEvent?.success) onEvent?.(parsedEvent.data);
        };
        this.calls.set(callId, {
          origin,
          ...this.createSources(script, bundle, call),
          resolve,
          reject,
          emit,
        });
        if (signal?.aborted) handleAbort();
        this.injectWaitingCalls();
      });
      const output = script.output.safeParse(value);
      if (output.success) return output.data;
      throw new AppError('portalScriptFailed', `Script ${script.name} returned an invalid output.`);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', handleAbort);
      this.calls.delete(callId);
    }
  }

  /** Runs the script now, and at the start of every later document on the portal's origin. */
  async runInEveryDocument(script: PortalScript<null, null>): Promise<void> {
    const origin = String(getHttpsOrigin(PORTAL_URLS[this.portalId]));
    const call: ScriptCall = { callId: script.name, origin, input: null };
    const source = createCallSource(await this.loadBundle(script.name), call);
    this.host.setDocumentStartScript(source);
    if (this.origin === origin) this.host.inject(source);
  }

  /** Returns the unsubscribe. */
  subscribeToPageEvents(listener: (value: unknown) => void): () => void {
    this.pageEventListeners.add(listener);
    return () => void this.pageEventListeners.delete(listener);
  }

  /** Call it before a reload or a remount: later calls then wait for the new document. */
  handleUnload(): void {
    this.isLoaded = false;
    this.calls.forEach(call => {
      if (call.source === null) call.reject(createPageChangedError());
    });
  }

  handleNavigation(url: string): void {
    const origin = getHttpsOrigin(url);
    if (origin !== this.origin) this.handleUnload();
    this.origin = origin;
    this.isListedOrigin = findPortalByUrl(url) !== undefined;
  }

  handleLoad(url: string): void {
    this.handleNavigation(url);
    this.isLoaded = true;
    this.residentNames.clear();
    this.detectLostCalls();
    this.injectWaitingCalls();
  }

  handleFailure(): void {
    this.isLoaded = false;
    const error = new AppError('portalUnavailable', `Portal ${this.portalId} failed to load.`);
    this.calls.forEach(call => call.reject(error));
  }

  handleMessage(data: string, senderUrl: string): void {
    const senderOrigin = getHttpsOrigin(senderUrl);
    if (!this.isListedOrigin || senderOrigin !== this.origin) return;
    const message = parseMessage(data);
    if (!message) return;
    if (message.type === 'pageEvent') {
      this.pageEventListeners.forEach(listener => listener(message.value));
      return;
    }
    const call = this.calls.get(message.callId);
    if (call?.origin !== senderOrigin) return;
    switch (message.type) {
      case 'result':
        return call.resolve(message.value);
      case 'event':
        return call.emit(message.value);
      case 'error':
        return call.reject(new AppError('portalScriptFailed', message.message));
      case 'missing':
        Object.assign(call, { source: call.fallbackSource, fallbackSource: null });
        return this.injectWaitingCalls();
      case 'unload':
        return call.reject(createPageChangedError());
    }
  }

  private async loadBundle(name: string): Promise<string> {
    const bundle = this.bundles.get(name) ?? (await this.host.loadPortalScript(name));
    this.bundles.set(name, bundle);
    return bundle;
  }

  private createSources(
    { name, isResident }: { name: string; isResident?: boolean },
    bundle: string,
    call: ScriptCall,
  ): Pick<PendingCall, 'source' | 'fallbackSource'> {
    const source = createCallSource(bundle, call, isResident ? name : undefined);
    if (this.residentNames.has(name)) {
      return { source: createResidentCallSource(name, call), fallbackSource: source };
    }
    if (isResident) this.residentNames.add(name);
    return { source, fallbackSource: null };
  }

  /**
   * A call that is injected while the document is being replaced never runs, and a load event does
   * not say whether the document is new. The page reports each call that it does not know.
   */
  private detectLostCalls(): void {
    this.calls.forEach((call, callId) => {
      if (call.source === null) this.host.inject(createProbeSource(callId));
    });
  }

  private injectWaitingCalls(): void {
    if (!this.isLoaded) return;
    this.calls.forEach(call => {
      const { source } = call;
      if (source === null) return;
      call.source = null;
      if (call.origin === this.origin) this.host.inject(source);
      else call.reject(createPageChangedError());
    });
  }

  private cancelCall(callId: string, error: AppError): void {
    const call = this.calls.get(callId);
    if (!call) return;
    this.calls.delete(callId);
    if (call.source === null && call.origin === this.origin) {
      this.host.inject(createCancelSource(callId));
    }
    call.reject(error);
  }
}

function createPageChangedError(): AppError {
  return new AppError('portalPageChanged', 'The document was replaced or has another origin.');
}
