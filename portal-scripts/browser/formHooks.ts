import type { FormMode } from '@contracts/portalScripts/browser';
import { getHttpsOrigin } from '@contracts/portalScripts/origins';

import { downloadFile } from './downloadFile';
import { getPageState, postPageEvent } from './pageState';

function createBody(form: HTMLFormElement, submitter: HTMLElement | null): BodyInit {
  const fields = new FormData(form);
  const { name, value } = (submitter ?? {}) as Partial<HTMLButtonElement>;
  if (name) fields.append(name, value ?? '');
  if (form.enctype === 'multipart/form-data') return fields;
  return new URLSearchParams(Array.from(fields) as [string, string][]);
}

/** Sends the POST once, then downloads a file or displays a page, whichever it answers with. */
async function submitByFetch(url: string, body: BodyInit, onRewrite: () => void): Promise<void> {
  const response = fetch(url, { method: 'POST', body });
  const answer = await response.catch(() => undefined);
  if (!answer?.headers.get('Content-Type')?.startsWith('text/html')) {
    return downloadFile(url, response);
  }
  const html = await answer.text();
  // Opening the document removes every listener from it and from its window.
  document.open();
  document.write(html);
  document.close();
  onRewrite();
}

/** A web view reports a download by its URL alone. Returns the listener for `submit` events. */
export function hookForms(formMode: FormMode, onRewrite: () => void): (event: SubmitEvent) => void {
  function interceptSubmission(form: HTMLFormElement, submitter: HTMLElement | null): boolean {
    if (form.target === '_blank') form.target = '_self';
    const isSameOrigin = getHttpsOrigin(String(form.action)) === getHttpsOrigin(location.href);
    if (formMode === 'ignore' || form.method !== 'post' || !isSameOrigin) return false;
    // A login answers with no file, and its fields must not be read.
    if (form.querySelector('[type=password]')) return false;
    const post = { url: form.action, body: createBody(form, submitter) };
    if (formMode === 'fetch') void submitByFetch(post.url, post.body, onRewrite);
    else getPageState().lastPost = post;
    return formMode === 'fetch';
  }

  const { submit } = HTMLFormElement.prototype;
  HTMLFormElement.prototype.submit = function () {
    if (!interceptSubmission(this, null)) submit.call(this);
  };
  return event => {
    if (event.defaultPrevented || !(event.target instanceof HTMLFormElement)) return;
    if (interceptSubmission(event.target, event.submitter)) event.preventDefault();
  };
}

/** The app offers its own items as well as the phone's files. */
export function handleFileInputClick(event: MouseEvent): void {
  if (!(event.target instanceof HTMLInputElement) || event.target.type !== 'file') return;
  event.preventDefault();
  getPageState().fileInput = event.target;
  postPageEvent({ type: 'upload' });
}
