import { AppError } from '@/domain/AppError';

import { DocumentWorkerClient, IDLE_TIMEOUT_MS } from '../client/DocumentWorkerClient';
import { CANCEL_TIMEOUT_MS, START_TIMEOUT_MS } from '../client/WorkerSession';

const CANCELLED = { type: 'failure', error: { kind: 'cancelled', message: '', details: {} } };

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** A client whose pages record what they receive and answer only when the test says so. */
function createClient({ hasWebAssembly = true, canLoad = true, inputBytes = 0 } = {}) {
  const pages = [];
  const files = {
    appendBase64: jest.fn(async () => {}),
    remove: jest.fn(async () => {}),
    getSize: async () => inputBytes,
    getUri: String,
  };
  const connect = async listener => {
    if (!canLoad) await new Promise(() => {});
    const page = {
      received: [],
      isClosed: false,
      crash: listener.onCrash,
      reply: async message => {
        listener.onMessage(JSON.stringify(message));
        await flushPromises();
      },
      send: json => {
        const message = JSON.parse(json);
        if (message.type === 'probe')
          listener.onMessage(JSON.stringify({ type: 'ready', hasWebAssembly }));
        else page.received.push(message);
      },
      close: () => void (page.isClosed = true),
    };
    pages.push(page);
    return page;
  };
  const client = new DocumentWorkerClient(connect, {
    files,
    appendBase64: files.appendBase64,
    createUuid: () => 'job',
  });
  return {
    pages,
    files,
    /** Resolves, once the job is queued, to an object that will hold its output or error kind. */
    async startJob(path: string, options = {}, operation = 'read-info') {
      const outcome = {};
      client.run(operation, { path }, options).then(
        output => Object.assign(outcome, { output }),
        error => Object.assign(outcome, { errorKind: error.kind }),
      );
      await flushPromises();
      return outcome;
    },
    listStartedPaths: () =>
      pages.flatMap(page =>
        page.received.filter(({ type }) => type === 'start').map(({ input }) => input.path),
      ),
  };
}

const CHUNK_REQUEST = {
  type: 'request',
  requestId: 7,
  request: { action: 'appendChunk', fileName: 'a.pdf', base64: 'AQI=' },
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('loads no page before the first job', () => {
  expect(createClient().pages).toEqual([]);
});

test('starts a job only when the one before it has ended', async () => {
  const { startJob, listStartedPaths } = createClient();
  await startJob('first');
  await startJob('second');
  expect(listStartedPaths()).toEqual(['first']);
});

test('passes progress on', async () => {
  const { startJob, pages } = createClient();
  const onProgress = jest.fn();
  await startJob('a', { onProgress });
  await pages[0].reply({ type: 'progress', fraction: 0.5 });
  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('acknowledges a chunk only after it is written', async () => {
  const { startJob, pages, files } = createClient();
  files.appendBase64.mockReturnValue(new Promise(() => {}));
  await startJob('a');
  await pages[0].reply(CHUNK_REQUEST);
  expect(pages[0].received.map(({ type }) => type)).toEqual(['start']);
});

test('writes a chunk only after the one before it', async () => {
  const { startJob, pages, files } = createClient();
  files.appendBase64.mockReturnValue(new Promise(() => {}));
  await startJob('a');
  await pages[0].reply(CHUNK_REQUEST);
  await pages[0].reply({ ...CHUNK_REQUEST, requestId: 8 });
  expect(files.appendBase64).toHaveBeenCalledTimes(1);
});

test('writes a chunk under tmp/', async () => {
  const { startJob, pages, files } = createClient();
  await startJob('a');
  await pages[0].reply(CHUNK_REQUEST);
  expect(files.appendBase64.mock.calls).toEqual([['tmp/documents/job/a.pdf', 'AQI=']]);
});

test('tells the worker when the storage is full', async () => {
  const { startJob, pages, files } = createClient();
  files.appendBase64.mockRejectedValue(new AppError('storageFull', 'No space.'));
  await startJob('a');
  await pages[0].reply(CHUNK_REQUEST);
  expect(pages[0].received.at(-1)).toMatchObject({
    type: 'rejection',
    requestId: 7,
    error: { kind: 'storageFull' },
  });
});

test('interrupts a background job for a user job, and runs it again afterwards', async () => {
  const { startJob, pages, listStartedPaths } = createClient();
  await startJob('background', { isBackground: true });
  await startJob('user');
  await pages[0].reply(CANCELLED);
  await pages[0].reply({ type: 'result', output: 1 });
  expect(listStartedPaths()).toEqual(['background', 'user', 'background']);
});

test('keeps the result of a background job that finished while being interrupted', async () => {
  const { startJob, pages } = createClient();
  const outcome = await startJob('background', { isBackground: true });
  await startJob('user');
  await pages[0].reply({ type: 'result', output: 1 });
  expect(outcome).toEqual({ output: 1 });
});

describe('cancelling', () => {
  async function startAndCancel() {
    const client = createClient();
    const controller = new AbortController();
    const outcome = await client.startJob('cancelled', { signal: controller.signal });
    controller.abort();
    await flushPromises();
    return { ...client, outcome };
  }

  test('rejects at once', async () => {
    expect((await startAndCancel()).outcome).toEqual({ errorKind: 'cancelled' });
  });

  test('removes the outputs of a job that finished anyway', async () => {
    const { pages, files } = await startAndCancel();
    await pages[0].reply({ type: 'result', output: 1 });
    expect(files.remove.mock.calls).toEqual([['tmp/documents/job']]);
  });

  test('replaces a page that does not stop', async () => {
    const { pages, startJob } = await startAndCancel();
    await startJob('next');
    await jest.advanceTimersByTimeAsync(CANCEL_TIMEOUT_MS);
    expect(pages.map(page => page.isClosed)).toEqual([true, false]);
  });

  test('never starts a job that was still queued', async () => {
    const { startJob, pages, listStartedPaths } = createClient();
    const controller = new AbortController();
    await startJob('first');
    await startJob('cancelled', { signal: controller.signal });
    controller.abort();
    await pages[0].reply({ type: 'result', output: 1 });
    expect(listStartedPaths()).toEqual(['first']);
  });
});

test('fails the running job when the renderer crashes, and runs the next on a new page', async () => {
  const { startJob, pages } = createClient();
  const outcomes = [await startJob('first'), await startJob('second')];
  pages[0].crash();
  await flushPromises();
  await pages[1].reply({ type: 'result', output: 2 });
  expect(outcomes).toEqual([{ errorKind: 'workerCrashed' }, { output: 2 }]);
});

test('asks for a web view update when WebAssembly is missing', async () => {
  expect(await createClient({ hasWebAssembly: false }).startJob('a')).toEqual({
    errorKind: 'webViewOutdated',
  });
});

test('fails a job whose page never loads', async () => {
  const outcome = await createClient({ canLoad: false }).startJob('a');
  await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);
  expect(outcome).toEqual({ errorKind: 'workerUnavailable' });
});

test('closes an idle page', async () => {
  const { startJob, pages } = createClient();
  await startJob('a');
  await pages[0].reply({ type: 'result', output: 1 });
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);
  expect(pages[0].isClosed).toBe(true);
});

test.each([
  ['merge', 25_000_001, true],
  ['merge', 25_000_000, false],
  ['render-page', 25_000_001, false],
])('after %s read %i bytes, closes the page: %s', async (operation, inputBytes, isClosed) => {
  const { startJob, pages } = createClient({ inputBytes });
  await startJob('a', {}, operation);
  await pages[0].reply({ ...CHUNK_REQUEST, request: { action: 'locateFile', path: 'a' } });
  await pages[0].reply({ type: 'result' });
  expect(pages[0].isClosed).toBe(isClosed);
});
