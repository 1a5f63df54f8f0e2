import type { RecordedAction, surveyRecordScript } from '@contracts/portalScripts/survey';

import type { ScriptHandler } from '../runtime/runScript';
import { ACTION_EVENT_TYPES, ActionListener } from '../survey/ActionListener';
import { installSurveyHooks } from '../survey/installSurveyHooks';
import { listPageMessages } from '../survey/messages';
import { takeRecordedDialogs } from '../survey/nativeDialogs';
import { getPagePath } from '../survey/readPage';
import { findSecret, type Secret } from '../survey/secrets';
import { getSurveyState, PROGRESS_EVENT_NAME, REQUEST_EVENT_NAME } from '../survey/surveyState';

export const handleCall: ScriptHandler<typeof surveyRecordScript> = async (
  { rowCandidates },
  { signal, emit },
) => {
  installSurveyHooks();
  let reportedSecret: Secret | null | undefined;
  // The app calls again as soon as a document unloads, and may reach that same document.
  let reportedTexts = getSurveyState().isUnloading
    ? listPageMessages().map(({ text }) => text)
    : [];

  /** Returns false while the page asks for a secret. Nothing on such a page is read. */
  function reportPage(): boolean {
    const secret = document.body ? findSecret() : null;
    if (secret !== reportedSecret) emit({ type: 'page', secret });
    reportedSecret = secret;
    const dialogs = takeRecordedDialogs();
    if (secret || !document.body) return false;
    const texts = listPageMessages().map(({ text }) => text);
    const newTexts = texts.filter(text => !reportedTexts.includes(text));
    reportedTexts = texts;
    for (const message of [...dialogs, ...newTexts.map(text => ({ text, answer: null }))]) {
      emit({ type: 'message', message });
    }
    return true;
  }

  const listener = new ActionListener(rowCandidates, (action: RecordedAction) => {
    if (!findSecret()) emit({ type: 'action', action, path: getPagePath() });
  });
  const handleEvent = (event: Event): void => {
    if (reportPage()) listener.handleEvent(event);
  };
  const reportRequest = (): void => emit({ type: 'request' });
  const observer = new MutationObserver(reportPage);

  observer.observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  window.addEventListener(PROGRESS_EVENT_NAME, reportPage);
  window.addEventListener(REQUEST_EVENT_NAME, reportRequest);
  for (const type of ACTION_EVENT_TYPES) window.addEventListener(type, handleEvent, true);
  reportRequest();
  reportPage();

  await new Promise(resolve => signal.addEventListener('abort', resolve));
  observer.disconnect();
  window.removeEventListener(PROGRESS_EVENT_NAME, reportPage);
  window.removeEventListener(REQUEST_EVENT_NAME, reportRequest);
  for (const type of ACTION_EVENT_TYPES) window.removeEventListener(type, handleEvent, true);
  return null;
};
