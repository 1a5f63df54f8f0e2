import {
  CALL_IDS_PROPERTY,
  CANCEL_EVENT_NAME,
  type PortalScript,
  type ScriptCall,
  type ScriptMessage,
} from '@contracts/portalScripts/protocol';

declare const ReactNativeWebView: { postMessage(data: string): void };

export interface ScriptContext<Event = never> {
  /** Aborted when the app cancels the call. */
  signal: AbortSignal;
  emit(event: Event): void;
}

/** The type of an entry's `handleCall`, as in `ScriptHandler<typeof requestScript>`. */
export type ScriptHandler<Script> =
  Script extends PortalScript<infer Input, infer Output, infer Event>
    ? (input: Input, context: ScriptContext<Event>) => Promise<Output>
    : never;

export function postToApp(message: ScriptMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

export async function runScript(
  handleCall: (input: unknown, context: ScriptContext<unknown>) => Promise<unknown>,
  { callId, origin, input }: ScriptCall,
): Promise<void> {
  // The page can navigate between the app's own check and this evaluation. It cannot forge `location`.
  if (location.protocol !== 'https:' || location.origin !== origin) return;

  const owner = window as { [CALL_IDS_PROPERTY]?: Record<string, true> };
  (owner[CALL_IDS_PROPERTY] ??= {})[callId] = true;

  const controller = new AbortController();
  const handleCancel = (event: Event): void => {
    if ((event as CustomEvent<string>).detail === callId) controller.abort();
  };
  const handleUnload = (): void => {
    controller.abort();
    postToApp({ type: 'unload', callId });
  };
  window.addEventListener(CANCEL_EVENT_NAME, handleCancel);
  window.addEventListener('pagehide', handleUnload);
  try {
    const emit = (value: unknown): void => postToApp({ type: 'event', callId, value });
    const value = await handleCall(input, { signal: controller.signal, emit });
    postToApp({ type: 'result', callId, value });
  } catch (error) {
    postToApp({ type: 'error', callId, message: String(error) });
  } finally {
    window.removeEventListener(CANCEL_EVENT_NAME, handleCancel);
    window.removeEventListener('pagehide', handleUnload);
  }
}
