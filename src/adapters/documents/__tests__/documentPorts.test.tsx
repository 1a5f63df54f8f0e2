import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { copyFile, mkdir } from 'react-native-fs';

import { addCleanup, createTestPlatform } from '@test/harness/createTestServices';

import { createDocumentPorts } from '..';
import { prepareWorkerPage } from '../prepareWorkerPage';

const mockPostMessage = jest.fn();
const mockBundle = { version: 'first' };

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
    return <View {...props} />;
  }
  return { WebView };
});
jest.mock('../../specs/NativePlatformSupport', () => ({}));
jest.mock('react-native-quick-base64', () => require('base64-js'));
jest.mock('react-native-fs', () => ({
  mkdir: jest.fn(async () => {}),
  DocumentDirectoryPath: '/Documents',
  MainBundlePath: '/Sihadda.app',
  copyFile: jest.fn(async () => {}),
  readFile: async () => mockBundle.version,
}));

const HIDDEN = { includeHiddenElements: true };
const findWebView = () => screen.findByTestId('document-worker', HIDDEN);
const emitMessage = (webView, message) =>
  webView.props.onMessage({ nativeEvent: { data: JSON.stringify(message) } });

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.restoreAllMocks());

  function mountHost() {
    const { documentWorker, DocumentWorkerHost } = createDocumentPorts(createTestPlatform());
    render(<DocumentWorkerHost />);
    addCleanup(() => act(() => documentWorker.close()));
    return () => documentWorker.run('read-info', { path: 'a.pdf' }).catch(error => error.kind);
  }

  async function loadPage() {
    const webView = await findWebView();
    await act(async () => webView.props.onLoad());
    emitMessage(webView, { type: 'ready', hasWebAssembly: true });
    return webView;
  }

  test('mounts no web view before the first job', () => {
    mountHost();
    expect(screen.queryByTestId('document-worker', HIDDEN)).not.toBeOnTheScreen();
  });

  test('loads the page from the assets, with access to files and to nothing else', async () => {
    void mountHost()();
    expect((await loadPage()).props).toMatchObject({
      source: { uri: 'file:///android_asset/document-worker/index.html' },
      originWhitelist: ['file://*'],
      allowFileAccess: true,
      allowFileAccessFromFileURLs: true,
    });
  });

  test('posts the job to the web view once the page is ready', async () => {
    void mountHost()();
    await loadPage();
    expect(mockPostMessage.mock.calls.map(([json]) => JSON.parse(json))).toEqual([
      { type: 'probe' },
      { type: 'start', operation: 'read-info', input: { path: 'a.pdf' } },
    ]);
  });

  test.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])(
    'replaces the web view after %s',
    async eventName => {
      const runJob = mountHost();
      const jobs = [runJob(), runJob()];
      const crashedWebView = await loadPage();
      await act(async () => crashedWebView.props[eventName]());
      emitMessage(await loadPage(), { type: 'result', output: 'done' });
      expect(await Promise.all(jobs)).toEqual(['workerCrashed', 'done']);
    },
  );

  test('unmounts a web view that fails to load', async () => {
    const job = mountHost()();
    const webView = await findWebView();
    await act(async () => webView.props.onError());
    await job;
    expect(screen.queryByTestId('document-worker', HIDDEN)).not.toBeOnTheScreen();
  });
});

describe('on iOS', () => {
  test('loads a copy of the page from under the one readable root', async () => {
    const { files } = createTestPlatform();
    expect(await prepareWorkerPage(files)).toEqual({
      uri: files.getUri('document-worker/index.html'),
      readAccessUri: files.getUri(''),
    });
  });

  test('creates the data root, which a fresh install lacks', async () => {
    await prepareWorkerPage(createTestPlatform().files);
    expect(mkdir).toHaveBeenCalledWith('/Documents/data');
  });

  test('copies the page once per version', async () => {
    const { files } = createTestPlatform();
    for (const version of ['first', 'first', 'second']) {
      mockBundle.version = version;
      await prepareWorkerPage(files);
    }
    const copy = ['/Sihadda.app/document-worker', '/Documents/data/document-worker'];
    expect(jest.mocked(copyFile).mock.calls).toEqual([copy, copy]);
  });
});
