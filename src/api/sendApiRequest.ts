import { strFromU8, strToU8 } from 'fflate';

import { AppError } from '@/domain/AppError';
import type { BackendPorts, HttpRequest, HttpResponse } from '@/ports/backend';
import { type Endpoint, errorBodySchema } from '@contracts/api/endpoint';

export const CALL_TIMEOUT_MS = 15_000;

export type ApiPorts = Pick<BackendPorts, 'backend' | 'sendHttpRequest'>;

export interface CallOptions {
  /** Sends no ID token, and so needs no session. */
  isPublic?: boolean;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

interface ApiRequest extends CallOptions, Pick<HttpRequest, 'method' | 'body'> {
  path: string;
  timeoutMs: number;
  /** Restarts the timeout whenever bytes move, so that only a stalled transfer fails. */
  isStallTimeout?: boolean;
}

export function requireBackend({ backend }: ApiPorts): NonNullable<ApiPorts['backend']> {
  if (!backend) throw new AppError('backendNotConfigured', 'buildConfig.backend is null.');
  return backend;
}

/** Rejects with `timeout` or `cancelled`, and aborts the operation's signal. */
export function runWithTimeout<Result>(
  operation: (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>,
  timeoutMs = CALL_TIMEOUT_MS,
  cancelSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout>;
  let cancel: () => void;
  return new Promise<Result>((resolve, reject) => {
    const abort = (kind: string, message: string): void => {
      reject(new AppError(kind, message));
      controller.abort();
    };
    const restartTimeout = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => abort('timeout', `No answer within ${timeoutMs} ms.`), timeoutMs);
    };
    cancel = () => abort('cancelled', 'The request was cancelled.');
    if (cancelSignal?.aborted) return cancel();
    cancelSignal?.addEventListener('abort', cancel);
    restartTimeout();
    operation(controller.signal, restartTimeout).then(resolve, reject);
  }).finally(() => {
    clearTimeout(timer);
    cancelSignal?.removeEventListener('abort', cancel);
  });
}

/** A proxy or a captive portal answers with HTML, which becomes undefined. */
function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    return undefined;
  }
}

function createRefusalError({ status, body }: HttpResponse): AppError {
  const refusal = errorBodySchema.safeParse(parseJson(body)).data?.error;
  return refusal
    ? new AppError(refusal.kind, refusal.message, refusal.details)
    : new AppError('serverUnavailable', `The server answered with status ${status}.`);
}

/** Resolves to the body of a successful response. Nothing is retried or queued. */
export async function sendApiRequest(ports: ApiPorts, request: ApiRequest): Promise<Uint8Array> {
  const { apiUrl, auth } = requireBackend(ports);
  const { method, path, body, isPublic, isStallTimeout } = request;

  async function send(signal: AbortSignal, restartTimeout: () => void): Promise<HttpResponse> {
    const headers = { ...request.headers };
    if (!isPublic) {
      const idToken = await auth.getIdToken();
      if (!idToken) throw new AppError('signInRequired', 'No user is signed in.');
      headers.Authorization = `Bearer ${idToken}`;
    }
    const onActivity = (): void => (isStallTimeout ? restartTimeout() : undefined);
    return ports
      .sendHttpRequest({ method, url: `${apiUrl}/${path}`, headers, body, signal, onActivity })
      .catch(error => {
        throw new AppError('offline', `${method} ${path} failed: ${error}`);
      });
  }

  const response = await runWithTimeout(send, request.timeoutMs, request.signal);
  if (response.status >= 300) throw createRefusalError(response);
  return response.body;
}

export async function callApi<Request, Response>(
  ports: ApiPorts,
  endpoint: Endpoint<Request, Response>,
  body: NoInfer<Request>,
  options: CallOptions = {},
): Promise<Response> {
  const responseBody = await sendApiRequest(ports, {
    ...options,
    method: 'POST',
    path: endpoint.name,
    headers: { ...options.headers, 'Content-Type': 'application/json' },
    body: strToU8(JSON.stringify(body)),
    timeoutMs: CALL_TIMEOUT_MS,
  });
  const parsed = endpoint.response.safeParse(parseJson(responseBody));
  if (!parsed.success)
    throw new AppError('serverUnavailable', `${endpoint.name} returned an invalid body.`);
  return parsed.data;
}
