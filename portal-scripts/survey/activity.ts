import { getSurveyState, reportProgress, REQUEST_EVENT_NAME } from './surveyState';

/** A longer timer is a toast's lifetime or a keep-alive, not part of a reaction. */
const MAX_REACTION_DELAY_MS = 1000;
/** Requests that stay open or that nothing waits for: push channels and analytics. */
const BACKGROUND_URL = /signalr|socket\.io|sockjs|long-?poll|analytics|doubleclick|clarity\.ms/i;
const UNREACHABLE_STATUSES = [0, 408, 502, 503, 504];
const MIN_SERVER_ERROR_STATUS = 500;

/** Returns the function that ends the activity. */
function startActivity(): () => void {
  const { activities } = getSurveyState();
  const token = {};
  activities.add(token);
  return () => {
    activities.delete(token);
    reportProgress();
  };
}

/** Keeps the page busy for two more tasks, in which frameworks render and chain their requests. */
export function trackReaction(): void {
  const state = getSurveyState();
  const endActivity = startActivity();
  state.reactionCount++;
  state.setTimeout(() =>
    state.setTimeout(() => {
      state.reactionCount--;
      endActivity();
    }),
  );
}

/** Returns the function to call with the response's status, or with 0 after a network error. */
function trackRequest(): (status: number) => void {
  window.dispatchEvent(new Event(REQUEST_EVENT_NAME));
  const endActivity = startActivity();
  return status => {
    const state = getSurveyState();
    if (UNREACHABLE_STATUSES.includes(status)) state.requestFailure = 'unreachable';
    else if (status >= MIN_SERVER_ERROR_STATUS) state.requestFailure ??= 'serverError';
    trackReaction();
    endActivity();
  };
}

function trackBodyReading(response: Response): void {
  for (const method of ['json', 'text'] as const) {
    const readBody = response[method].bind(response);
    response[method] = () => {
      const endActivity = startActivity();
      return readBody().finally(() => {
        trackReaction();
        endActivity();
      });
    };
  }
}

function hookFetch(): void {
  const { fetch } = window;
  window.fetch = (...parameters) => {
    const [resource] = parameters;
    if (BACKGROUND_URL.test(resource instanceof Request ? resource.url : String(resource))) {
      return fetch(...parameters);
    }
    const endRequest = trackRequest();
    const response = fetch(...parameters);
    response
      .then(async answer => {
        trackBodyReading(answer);
        // The body arrives after the promise resolves, and a clone's end shows when it has.
        await answer.clone().arrayBuffer();
        return answer.status;
      })
      .then(endRequest, () => endRequest(0));
    return response;
  };
}

function hookXmlHttpRequests(): void {
  const backgroundRequests = new WeakSet<XMLHttpRequest>();
  const { open, send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.open = function (...parameters: unknown[]) {
    if (BACKGROUND_URL.test(String(parameters[1]))) backgroundRequests.add(this);
    Reflect.apply(open, this, parameters);
  };
  XMLHttpRequest.prototype.send = function (body) {
    if (backgroundRequests.has(this)) return send.call(this, body);
    const endRequest = trackRequest();
    this.addEventListener('load', trackReaction, { capture: true, once: true });
    this.addEventListener('loadend', () => endRequest(this.status), { once: true });
    send.call(this, body);
  };
}

function hookTimers(): void {
  const state = getSurveyState();
  const { setTimeout } = window as Window;
  (window as Window).setTimeout = (handler, delayMs = 0, ...parameters) => {
    const timerId = setTimeout(handler, delayMs, ...parameters);
    if (state.reactionCount > 0 && delayMs <= MAX_REACTION_DELAY_MS) {
      state.setTimeout(startActivity(), delayMs);
    }
    return timerId;
  };
}

function hookNavigation(): void {
  const state = getSurveyState();
  const handleUnloadStart = (): void => {
    state.isUnloading = true;
    window.dispatchEvent(new Event(REQUEST_EVENT_NAME));
  };
  window.addEventListener('beforeunload', handleUnloadStart);
  window.addEventListener('pagehide', () => (state.isUnloading = true));
  window.addEventListener('pageshow', () => (state.isUnloading = false));
  // iOS has no beforeunload event.
  window.addEventListener('submit', event => {
    if (!event.defaultPrevented && (event.target as HTMLFormElement).method !== 'dialog') {
      handleUnloadStart();
    }
  });
  const { submit } = HTMLFormElement.prototype;
  HTMLFormElement.prototype.submit = function () {
    handleUnloadStart();
    submit.call(this);
  };
}

/** Tracks what the page is waiting for, so that a run waits for the same and no longer. */
export function hookActivity(): void {
  hookFetch();
  hookXmlHttpRequests();
  hookTimers();
  hookNavigation();
}

export function hasActivity(): boolean {
  const { activities, isUnloading } = getSurveyState();
  return activities.size > 0 || isUnloading || document.readyState === 'loading';
}
