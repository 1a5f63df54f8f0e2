import { type ComponentType, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { createStore, useStore } from 'zustand';

import type { ConnectWorker, WorkerListener } from '@/modules/documents/client/transport';

import type { WorkerPage } from './prepareWorkerPage';

interface PageInstance {
  /** A web view whose renderer died cannot be reused, so each instance has its own key. */
  key: number;
  page: WorkerPage;
  listener: WorkerListener;
  onLoad(send: (message: string) => void): void;
}

const styles = StyleSheet.create({
  // A view with no area, or outside the window, may have its JavaScript suspended.
  hidden: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, opacity: 0 },
});

function WorkerWebView({ instance: { page, listener, onLoad } }: { instance: PageInstance }) {
  const webViewRef = useRef<WebView>(null);
  return (
    <View style={styles.hidden} pointerEvents="none" aria-hidden>
      <WebView
        ref={webViewRef}
        testID="document-worker"
        source={{ uri: page.uri }}
        originWhitelist={['file://*']}
        allowFileAccess
        allowFileAccessFromFileURLs
        allowingReadAccessToURL={page.readAccessUri}
        setSupportMultipleWindows={false}
        onLoad={() => onLoad(message => webViewRef.current?.postMessage(message))}
        onMessage={event => listener.onMessage(event.nativeEvent.data)}
        onError={listener.onCrash}
        onRenderProcessGone={listener.onCrash}
        onContentProcessDidTerminate={listener.onCrash}
      />
    </View>
  );
}

/** `connect` mounts a hidden web view inside `Host`, and closing the connection unmounts it. */
export function createWebViewTransport(preparePage: () => Promise<WorkerPage>): {
  connect: ConnectWorker;
  Host: ComponentType;
} {
  const store = createStore<{ instance?: PageInstance }>(() => ({}));
  let instanceCount = 0;

  function unmountInstance(key: number): void {
    if (store.getState().instance?.key === key) store.setState({ instance: undefined });
  }

  const connect: ConnectWorker = async listener => {
    const page = await preparePage();
    const key = ++instanceCount;
    const close = () => unmountInstance(key);
    const onCrash = () => {
      close();
      listener.onCrash();
    };
    return new Promise(resolve => {
      const onLoad: PageInstance['onLoad'] = send => resolve({ send, close });
      store.setState({ instance: { key, page, listener: { ...listener, onCrash }, onLoad } });
    });
  };

  function Host() {
    const instance = useStore(store, state => state.instance);
    return instance ? <WorkerWebView key={instance.key} instance={instance} /> : null;
  }

  return { connect, Host };
}
