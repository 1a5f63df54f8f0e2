/** What the separately bundled survey scripts of one document share. */
interface SurveyState {
  hasHooks: boolean;
  /** The browser's own, which the activity hooks do not see. */
  setTimeout: Window['setTimeout'];
  /** One token for each request or short timer that is pending. */
  activities: Set<object>;
  /** While positive, the page is reacting to an action or a response, and its timers count. */
  reactionCount: number;
  isUnloading: boolean;
  /** How a request since the last action has failed, if one has. */
  requestFailure: 'unreachable' | 'serverError' | null;
  /** A field that the user or the run has edited shows the input, not what the portal stored. */
  editedFields: WeakSet<Element>;
  /** A field stays secret when "show password" changes its type. */
  passwordFields: WeakSet<Element>;
  /** The messages on display at the last action, by their first text node. */
  staleMessages: WeakMap<Node, string>;
}

/** Dispatched on `window` when an activity ends or a native dialog is logged. */
export const PROGRESS_EVENT_NAME = 'sihadda-progress';

/** Dispatched on `window` when a request or a navigation starts. */
export const REQUEST_EVENT_NAME = 'sihadda-request';

export function getSurveyState(): SurveyState {
  const owner = window as { sihaddaSurveyState?: SurveyState };
  owner.sihaddaSurveyState ??= {
    hasHooks: false,
    setTimeout: window.setTimeout.bind(window),
    activities: new Set(),
    reactionCount: 0,
    isUnloading: false,
    requestFailure: null,
    editedFields: new WeakSet(),
    passwordFields: new WeakSet(),
    staleMessages: new WeakMap(),
  };
  return owner.sihaddaSurveyState;
}

export function reportProgress(): void {
  window.dispatchEvent(new Event(PROGRESS_EVENT_NAME));
}
