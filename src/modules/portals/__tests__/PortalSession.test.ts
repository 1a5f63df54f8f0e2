import { setImmediate } from 'node:timers/promises';
import { createContext, runInContext } from 'node:vm';

import { readCellScript } from '@contracts/portalScripts/lookups';

import { PortalSession } from '../PortalSession';

const PORTAL_URL = 'https://upbhulekh.gov.in/#/home';
const LOOK_ALIKE_URL = 'https://upbhulekh.gov.in.example.test/';

function createResult(value: unknown) {
  return JSON.stringify({ type: 'result', callId: 'call', value });
}

async function startCall(loadedUrl?: string, options = {}) {
  const inject = jest.fn();
  const session = new PortalSession('bhulekh', {
    inject,
    loadPortalScript: async () => '',
    createUuid: () => 'call',
  });
  if (loadedUrl) session.handleLoad(loadedUrl);
  const outcome = session.run(readCellScript, { labels: [] }, options).catch(error => error.kind);
  await setImmediate();
  return { session, inject, outcome };
}

it('injects a script only after the page has loaded', async () => {
  const { session, inject } = await startCall();
  expect(inject).not.toHaveBeenCalled();

  session.handleLoad(PORTAL_URL);

  expect(inject).toHaveBeenCalledTimes(1);
});

it('injects nothing into a look-alike host', async () => {
  const { inject, outcome } = await startCall(LOOK_ALIKE_URL);

  expect(await outcome).toBe('portalPageChanged');
  expect(inject).not.toHaveBeenCalled();
});

it.each([LOOK_ALIKE_URL, 'https://bor.up.gov.in'])('ignores a result from %s', async senderUrl => {
  const { session, outcome } = await startCall(PORTAL_URL);

  session.handleMessage(createResult('forged'), senderUrl);
  session.handleMessage(createResult('genuine'), 'https://upbhulekh.gov.in');

  expect(await outcome).toBe('genuine');
});

it('ignores a message that is not JSON', async () => {
  const { session, outcome } = await startCall(PORTAL_URL);

  session.handleMessage('{', PORTAL_URL);
  session.handleMessage(createResult('genuine'), PORTAL_URL);

  expect(await outcome).toBe('genuine');
});

it('fails a result of the wrong type', async () => {
  const { session, outcome } = await startCall(PORTAL_URL);

  session.handleMessage(createResult(7), PORTAL_URL);

  expect(await outcome).toBe('portalScriptFailed');
});

it('fails a running call when the page moves to another origin', async () => {
  const { session, outcome } = await startCall(PORTAL_URL);

  session.handleNavigation(LOOK_ALIKE_URL);

  expect(await outcome).toBe('portalPageChanged');
});

it('fails a call whose page never loads after timeoutMs', async () => {
  const { outcome } = await startCall(undefined, { timeoutMs: 1 });

  expect(await outcome).toBe('portalUnavailable');
});

describe('with a page that evaluates its sources', () => {
  const residentScript = { ...readCellScript, isResident: true };

  /** `replaceDocument` forgets everything, and reports nothing to the session. */
  function openPage(bundle: string) {
    const createDocument = () =>
      createContext({
        window: {},
        location: new URL(PORTAL_URL),
        ReactNativeWebView: { postMessage: data => session.handleMessage(data, PORTAL_URL) },
      });
    let document = createDocument();
    const inject = jest.fn(source => runInContext(source, document));
    const session = new PortalSession('bhulekh', {
      inject,
      loadPortalScript: async () => bundle,
      createUuid: () => 'call',
    });
    session.handleLoad(PORTAL_URL);
    return { session, inject, replaceDocument: () => (document = createDocument()) };
  }
  const answeringBundle = `ReactNativeWebView.postMessage(${JSON.stringify(createResult('answer'))})`;

  it('fails a call that the newly loaded document never received', async () => {
    const { session } = openPage('');
    const outcome = session.run(readCellScript, { labels: [] }).catch(error => error.kind);
    await setImmediate();

    session.handleLoad(PORTAL_URL);

    expect(await outcome).toBe('portalPageChanged');
  });

  it('sends a resident script to a document only once', async () => {
    const { session, inject } = openPage(answeringBundle);

    await session.run(residentScript, { labels: [] });
    await session.run(residentScript, { labels: [] });

    expect(inject.mock.calls.map(([source]) => source.includes(answeringBundle))).toEqual([
      true,
      false,
    ]);
  });

  it('sends a resident script again to a document that lacks it', async () => {
    const { session, replaceDocument } = openPage(answeringBundle);
    await session.run(residentScript, { labels: [] });

    replaceDocument();

    expect(await session.run(residentScript, { labels: [] })).toBe('answer');
  });
});
