import type { ZodType } from 'zod';

/** The contract of `portal-scripts/entries/<name>.ts`. The app validates all that a page sends. */
export interface PortalScript<Input, Output, Event = never> {
  name: string;
  input: ZodType<Input>;
  output: ZodType<Output>;
  event?: ZodType<Event>;
  /** For a script that runs often: the document keeps it, and later calls send only their input. */
  isResident?: boolean;
}

export interface ScriptCall {
  callId: string;
  /** The script does nothing in a document of another origin. */
  origin: string;
  input: unknown;
}

export type ScriptMessage =
  | { type: 'result'; callId: string; value?: unknown }
  | { type: 'event'; callId: string; value?: unknown }
  | { type: 'error'; callId: string; message: string }
  | { type: 'unload'; callId: string }
  /** The document does not have the resident script. */
  | { type: 'missing'; callId: string }
  /** Sent by hooks that outlive the call that installed them. */
  | { type: 'pageEvent'; value?: unknown };

/** Dispatched on `window`, with the call's id as its detail. */
export const CANCEL_EVENT_NAME = 'sihadda-cancel';

/** The `window` property that holds the ids of the calls that its document has received. */
export const CALL_IDS_PROPERTY = 'sihaddaCallIds';

/** The name of a script's bundle among the app's web assets. */
export function getScriptFileName(name: string): string {
  return `portal-script-${name}.js`;
}
