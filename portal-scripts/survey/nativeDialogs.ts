import { maskNumbers } from '@/domain/portals/shownValues';
import type { PortalMessage } from '@contracts/survey/macro';

import { reportProgress } from './surveyState';
import { clipText } from './text';

const STORAGE_KEY = 'sihadda-dialogs';
/** If the app cannot release the dialogs, the user gets them back after this long. */
const REPLAY_LIFETIME_MS = 120_000;
const RENEWAL_INTERVAL_MS = 10_000;

/** It is kept in `sessionStorage`, because a postback raises its alert in the next document. */
type DialogPolicy = { log: PortalMessage[] } & (
  { mode: 'record' } | { mode: 'replay'; confirms: PortalMessage[]; expiresAt: number }
);

function readPolicy(): DialogPolicy | null {
  const policy = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null') as DialogPolicy | null;
  return policy?.mode === 'replay' && policy.expiresAt < Date.now() ? null : policy;
}

function writePolicy(policy: DialogPolicy): void {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(policy));
}

function logDialog(text: unknown, answer: boolean | null): void {
  const policy = readPolicy();
  if (!policy) return;
  writePolicy({ ...policy, log: [...policy.log, { text: clipText(String(text)), answer }] });
  reportProgress();
}

export function hookNativeDialogs(): void {
  const { alert, confirm, prompt } = window;
  window.alert = (text = '') => {
    logDialog(text, null);
    if (readPolicy()?.mode !== 'replay') alert(text);
  };
  window.confirm = (text = '') => {
    const policy = readPolicy();
    if (policy?.mode !== 'replay') {
      const answer = confirm(text);
      logDialog(text, answer);
      return answer;
    }
    const recorded = policy.confirms.find(
      message => maskNumbers(message.text) === maskNumbers(clipText(String(text))),
    );
    if (!recorded) logDialog(text, false);
    return recorded?.answer === true;
  };
  // A prompt can ask for an OTP, so its answer is never recorded and a run declines it.
  window.prompt = (text = '', defaultValue) => {
    if (readPolicy()?.mode !== 'replay') return prompt(text, defaultValue);
    logDialog(text, false);
    return null;
  };
}

/** In a replay: every alert, and each question that was declined because it was not recorded. */
export function listNativeDialogs(): PortalMessage[] {
  return readPolicy()?.log ?? [];
}

/** Logs the dialogs that the user answers. Returns those logged since the last call. */
export function takeRecordedDialogs(): PortalMessage[] {
  const policy = readPolicy();
  if (policy?.mode !== 'record' || policy.log.length > 0) writePolicy({ mode: 'record', log: [] });
  return policy?.mode === 'record' ? policy.log : [];
}

/** Answers dialogs without showing them, and empties the log. */
export function replayNativeDialogs(confirms: PortalMessage[]): void {
  const policy = readPolicy();
  // Most steps change nothing here, and each write crosses to another process.
  const isCurrent =
    policy?.mode === 'replay' &&
    policy.log.length + policy.confirms.length + confirms.length === 0 &&
    policy.expiresAt > Date.now() + REPLAY_LIFETIME_MS - RENEWAL_INTERVAL_MS;
  if (isCurrent) return;
  writePolicy({ mode: 'replay', confirms, expiresAt: Date.now() + REPLAY_LIFETIME_MS, log: [] });
}

export function releaseNativeDialogs(): void {
  sessionStorage.removeItem(STORAGE_KEY);
}
