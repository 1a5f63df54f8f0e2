import {
  CALL_IDS_PROPERTY,
  CANCEL_EVENT_NAME,
  type ScriptCall,
  type ScriptMessage,
} from '@contracts/portalScripts/protocol';

// Every value enters a source as JSON. Each source ends in `true`, a result that iOS can return.

function getResidentReference(scriptName: string): string {
  return `window[${JSON.stringify(`sihaddaScript:${scriptName}`)}]`;
}

function createPostExpression(message: ScriptMessage): string {
  return `ReactNativeWebView.postMessage(${JSON.stringify(JSON.stringify(message))})`;
}

/** With `residentName`, the document keeps the script for `createResidentCallSource`. */
export function createCallSource(bundle: string, call: ScriptCall, residentName?: string): string {
  const assignment = residentName ? `${getResidentReference(residentName)}=` : '';
  return `(${assignment}function(scriptCall){${bundle}\n})(${JSON.stringify(call)});true;`;
}

export function createResidentCallSource(scriptName: string, call: ScriptCall): string {
  const script = getResidentReference(scriptName);
  const isPresent = `location.origin===${JSON.stringify(call.origin)}&&${script}`;
  const report = createPostExpression({ type: 'missing', callId: call.callId });
  return `${isPresent}?${script}(${JSON.stringify(call)}):${report};true;`;
}

/** Reports the call as unloaded if the document has never received it. */
export function createProbeSource(callId: string): string {
  const isKnown = `(window.${CALL_IDS_PROPERTY}||{})[${JSON.stringify(callId)}]`;
  return `${isKnown}||${createPostExpression({ type: 'unload', callId })};true;`;
}

export function createCancelSource(callId: string): string {
  const eventInit = JSON.stringify({ detail: callId });
  return `dispatchEvent(new CustomEvent('${CANCEL_EVENT_NAME}',${eventInit}));true;`;
}
