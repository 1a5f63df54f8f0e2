import { useEffect, useImperativeHandle, useRef } from 'react';

import type { PortalFailure, PortalWebViewProps } from '@/ports/portals';
import type { PortalScript, ScriptCall, ScriptMessage } from '@contracts/portalScripts/protocol';

type Responder<Input, Output, Event> = (
  input: Input,
  emit: (event: Event) => void,
) => Output | Promise<Output>;

interface FakeView {
  url: string;
  props: PortalWebViewProps;
}

/** Web views with no pages: a test answers each script. A script with no responder stays pending. */
export class FakePortalWeb {
  readonly calls: { name: string; input: unknown }[] = [];
  readonly loadedUrls: string[] = [];
  /** While set, every load fails in this way. */
  failure: PortalFailure | null = null;
  private readonly views: FakeView[] = [];
  private readonly responders = new Map<string, Responder<never, unknown, unknown>>();

  respond<Input, Output, Event = never>(
    script: PortalScript<Input, Output, Event>,
    responder: Responder<NoInfer<Input>, NoInfer<Output>, NoInfer<Event>>,
  ): void {
    this.responders.set(script.name, responder);
  }

  /** The most recently mounted web view. */
  get view(): FakeView {
    return this.views.at(-1)!;
  }

  /** Follows a link, if the app allows it. */
  followLink(url: string): void {
    if (this.view.props.shouldNavigate(url)) this.load(url);
  }

  /** Loads a document without asking the app, like a POST on Android. */
  load(url: string, view = this.view): void {
    if (this.failure) return view.props.onFailure(this.failure);
    view.url = url;
    this.loadedUrls.push(url);
    view.props.onLoad({ url, canGoBack: url !== view.props.initialUrl });
  }

  postMessage(message: ScriptMessage, view = this.view): void {
    view.props.onMessage(JSON.stringify(message), view.url);
  }

  readonly loadPortalScript = async (name: string): Promise<string> =>
    `answerCall(${JSON.stringify(name)}, scriptCall)`;

  readonly PortalWebView = createFakeWebView(this);

  mount(view: FakeView): () => void {
    this.views.push(view);
    void Promise.resolve().then(() => this.load(view.url, view));
    return () => void this.views.splice(this.views.indexOf(view), 1);
  }

  evaluate(source: string, view: FakeView): void {
    if (!/answerCall|sihaddaScript:/.test(source)) return;
    const answerCall = async (name: string, { callId, input }: ScriptCall): Promise<void> => {
      this.calls.push({ name, input });
      const responder = this.responders.get(name);
      if (!responder) return;
      try {
        const emit = (value: unknown) => this.postMessage({ type: 'event', callId, value }, view);
        const value = await responder(input as never, emit);
        this.postMessage({ type: 'result', callId, value }, view);
      } catch (error) {
        this.postMessage({ type: 'error', callId, message: String(error) }, view);
      }
    };
    // Each evaluation has a new window, so the app has to send a resident script again.
    const bridge = { postMessage: (data: string) => view.props.onMessage(data, view.url) };
    const evaluate = new Function('answerCall', 'window', 'location', 'ReactNativeWebView', source);
    evaluate(answerCall, {}, {}, bridge);
  }
}

function createFakeWebView(web: FakePortalWeb) {
  return function FakeWebView(props: PortalWebViewProps): null {
    const view = useRef<FakeView>({ url: props.initialUrl, props }).current;
    view.props = props;
    useImperativeHandle(props.ref, () => ({
      inject: source => web.evaluate(source, view),
      goBack: () => web.load(props.initialUrl, view),
      reload: () => web.load(view.url, view),
      stopLoading: () => undefined,
    }));
    useEffect(() => web.mount(view), [view]);
    return null;
  };
}
